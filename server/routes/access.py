"""Who may upload work. A reassignment must not strand work that was done offline."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from django.db.models import F, Func, Q, QuerySet, UUIDField
from django.utils import timezone

from accounts.models import Member
from core.scoping import get_assigned_machine_ids
from machines.models import Machine
from routes.models import EndedAssignment, Route, RouteStop

UPLOAD_GRACE_PERIOD = timedelta(days=30)


def can_upload_for_machine(*, member: Member, machine_id: UUID) -> bool:
    return can_upload_for_machines(member=member, machine_ids={machine_id})


def can_upload_for_machines(*, member: Member, machine_ids: Collection[UUID]) -> bool:
    """Return whether each machine is the member's now, or was within UPLOAD_GRACE_PERIOD."""
    machines = Machine.objects.filter(organization_id=member.organization_id, id__in=machine_ids)
    if not member.is_manager:
        recent_machine_ids = _get_recent_assignments(member).values_list(
            Func(F("machine_ids"), function="unnest", output_field=UUIDField())
        )
        machines = machines.filter(
            Q(id__in=get_assigned_machine_ids(member)) | Q(id__in=recent_machine_ids)
        )
    return machines.count() == len(machine_ids)


def can_upload_for_route(*, member: Member, route_id: UUID) -> bool:
    """Return whether the route is the member's now, or was within UPLOAD_GRACE_PERIOD."""
    routes = Route.objects.filter(organization_id=member.organization_id, id=route_id)
    if not member.is_manager:
        recent_route_ids = _get_recent_assignments(member).values("route_id")
        routes = routes.filter(Q(driver=member, archived=False) | Q(id__in=recent_route_ids))
    return routes.exists()


def get_machine_driver_ids(machine_id: UUID) -> set[UUID]:
    """Return the ids of the members who have the machine on one of their routes."""
    stops = RouteStop.objects.filter(
        machine_id=machine_id, route__archived=False, route__driver__isnull=False
    )
    return set(stops.values_list("route__driver_id", flat=True))


def _get_recent_assignments(member: Member) -> QuerySet[EndedAssignment]:
    return EndedAssignment.objects.filter(
        driver=member, ended_at__gte=timezone.now() - UPLOAD_GRACE_PERIOD
    )
