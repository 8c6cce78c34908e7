from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import QuerySet
from rest_framework.exceptions import ValidationError

from accounts.models import Member
from core.client_ids import is_repeated_create
from machines.models import Machine
from routes.models import EndedAssignment, Route, RouteStop
from sync.versioning import publish_changes


@dataclass(frozen=True)
class Assignment:
    """The member whose phone holds a route, and the machines that it holds for that route."""

    driver_id: UUID | None
    machine_ids: frozenset[UUID]


@transaction.atomic
def create_route(*, organization_id: UUID, name: str, weekdays: list[int], **fields: Any) -> Route:
    client_id = fields.pop("id", None)
    if is_repeated_create(Route, organization_id=organization_id, client_id=client_id):
        route = Route.objects.get(id=client_id)
    else:
        route = Route.objects.create(
            id=client_id or uuid4(), organization_id=organization_id, name=name, weekdays=weekdays
        )
    return update_route(route=route, name=name, weekdays=weekdays, **fields)


@transaction.atomic
def update_route(*, route: Route, machine_ids: list[UUID] | None = None, **fields: Any) -> Route:
    """Save the route, and force a full sync for each driver who gains or loses machines."""
    # Members are locked before routes, the order in which a deactivation locks them.
    drivers = _get_drivers(route.driver_id, fields.get("driver_id"))
    list(drivers.select_for_update(no_key=True).order_by("id"))
    route = Route.objects.select_for_update(no_key=True).get(id=route.id)
    previous = _get_assignment(route)

    for name, value in fields.items():
        setattr(route, name, value)
    _validate_driver(route)
    route.save()
    if machine_ids is not None:
        _replace_stops(route, machine_ids)

    current = _get_assignment(route)
    _record_ended_assignment(route, previous, current)
    affected_driver_ids = [] if current == previous else [previous.driver_id, current.driver_id]
    publish_changes(
        route.organization_id,
        Route.objects.filter(id=route.id),
        _get_drivers(*affected_driver_ids),
    )
    return route


def unassign_driver(*, member: Member) -> None:
    """Leave the member's routes without a driver.

    Runs in the caller's transaction, which has locked the member and ends with publish_changes.
    """
    for route in member.routes.select_for_update(no_key=True).order_by("id"):
        _record_ended_assignment(route, _get_assignment(route), Assignment(None, frozenset()))
    member.routes.update(driver=None)


def _get_drivers(*driver_ids: UUID | None) -> QuerySet[Member]:
    return Member.objects.filter(id__in=[driver_id for driver_id in driver_ids if driver_id])


def _get_assignment(route: Route) -> Assignment:
    return Assignment(
        driver_id=None if route.archived else route.driver_id,
        machine_ids=frozenset(route.stops.values_list("machine_id", flat=True)),
    )


def _validate_driver(route: Route) -> None:
    active_members = Member.objects.filter(organization_id=route.organization_id, active=True)
    if route.driver_id and not active_members.filter(id=route.driver_id).exists():
        message = f"driverUid = {route.driver_id} is not an active member of the organization."
        raise ValidationError({"driver_uid": message}, code="does_not_exist")


def _replace_stops(route: Route, machine_ids: list[UUID]) -> None:
    machines = Machine.objects.filter(organization_id=route.organization_id, id__in=machine_ids)
    if unknown_ids := set(machine_ids) - set(machines.values_list("id", flat=True)):
        message = f"No machine has id = {min(unknown_ids)}."
        raise ValidationError({"machine_ids": message}, code="does_not_exist")
    route.stops.all().delete()
    RouteStop.objects.bulk_create(
        RouteStop(route=route, machine_id=machine_id, index=index)
        for index, machine_id in enumerate(machine_ids)
    )


def _record_ended_assignment(route: Route, previous: Assignment, current: Assignment) -> None:
    keeps_access = (
        previous.driver_id == current.driver_id and previous.machine_ids <= current.machine_ids
    )
    if previous.driver_id and not keeps_access:
        EndedAssignment.objects.create(
            driver_id=previous.driver_id, route=route, machine_ids=list(previous.machine_ids)
        )
