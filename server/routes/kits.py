"""Saving kits. Uploads can be repeated or delayed, so a started kit only moves forward."""

from datetime import date
from typing import TypedDict
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import NotFound, ValidationError

from accounts.models import Member
from catalog.models import Product
from core.errors import ConflictError
from core.scoping import get_visible_rows
from routes.access import can_upload_for_machines, can_upload_for_route
from routes.models import Kit, KitLine, KitStatus, KitStop, RouteStop, StopOutcome
from sync.versioning import publish_changes

STATUS_ORDER: list[str] = [KitStatus.DRAFT, KitStatus.LOCKED, KitStatus.DONE]
# A driver can return to a skipped stop and complete it.
OUTCOME_ORDER: list[str] = [StopOutcome.PENDING, StopOutcome.SKIPPED, StopOutcome.COMPLETED]


class KitStopUpload(TypedDict):
    machine_id: UUID
    outcome: str


class KitLineUpload(TypedDict):
    product_id: UUID
    qty: int
    needed_qty: int
    picked: bool


class KitUpload(TypedDict):
    route_id: UUID
    date: date
    status: str
    revision: int
    added_machine_ids: list[UUID]
    excluded_machine_ids: list[UUID]
    stops: list[KitStopUpload]
    lines: list[KitLineUpload]


@transaction.atomic
def save_kit(*, member: Member, kit_id: UUID, upload: KitUpload) -> tuple[Kit, bool]:
    """Apply upload to the member's kit. Return the kit and whether it was created.

    An upload replaces a draft. A started kit keeps its lines and takes only new stops, later
    outcomes and a later status.
    """
    kit, is_created = _lock_or_create_kit(member, kit_id, upload)
    if _is_stale_draft(kit, upload):
        return kit, False

    outcomes = {stop.machine_id: stop.outcome for stop in kit.stops.all()}
    _validate_new_machines(member, {stop["machine_id"] for stop in upload["stops"]} - set(outcomes))
    if kit.status == KitStatus.DRAFT:
        kit.date = upload["date"]
        kit.revision = upload["revision"]
        kit.added_machine_ids = upload["added_machine_ids"]
        kit.excluded_machine_ids = upload["excluded_machine_ids"]
        _replace_lines(member, kit, upload["lines"])
        outcomes = {}
    outcomes = _merge_outcomes(outcomes, upload["stops"])

    kit.status = max(kit.status, upload["status"], key=STATUS_ORDER.index)
    if kit.status == KitStatus.LOCKED and not _has_pending_stop_on_route(kit, outcomes):
        kit.status = KitStatus.DONE
    kit.save()
    _replace_stops(kit, outcomes)
    publish_changes(member.organization_id, Kit.objects.filter(id=kit.id), driver_ids=[member.id])
    return kit, is_created


def _lock_or_create_kit(member: Member, kit_id: UUID, upload: KitUpload) -> tuple[Kit, bool]:
    route_id = upload["route_id"]
    if not can_upload_for_route(member=member, route_id=route_id):
        message = f"routeId = {route_id} is not a route of the caller."
        raise ValidationError({"route_id": message}, code="does_not_exist")
    kit, is_created = Kit.objects.select_for_update(no_key=True).get_or_create(
        id=kit_id,
        defaults={
            "organization_id": member.organization_id,
            "route_id": route_id,
            "driver": member,
            "date": upload["date"],
            "status": KitStatus.DRAFT,
        },
    )
    if kit.driver_id != member.id:
        raise NotFound
    if kit.route_id != route_id:
        raise ConflictError(f"Kit {kit_id} belongs to routeId = {kit.route_id}.", "kit_conflict")
    return kit, is_created


def _is_stale_draft(kit: Kit, upload: KitUpload) -> bool:
    return upload["status"] == KitStatus.DRAFT and (
        kit.status != KitStatus.DRAFT or upload["revision"] < kit.revision
    )


def _validate_new_machines(member: Member, machine_ids: set[UUID]) -> None:
    if not can_upload_for_machines(member=member, machine_ids=machine_ids):
        message = "stops contains a machineId that is not on a route of the caller."
        raise ValidationError({"stops": message}, code="does_not_exist")


def _replace_lines(member: Member, kit: Kit, lines: list[KitLineUpload]) -> None:
    product_ids = {line["product_id"] for line in lines}
    products = get_visible_rows(Product, member).filter(id__in=product_ids)
    if unknown_ids := product_ids - set(products.values_list("id", flat=True)):
        message = f"No product has id = {min(unknown_ids)}."
        raise ValidationError({"lines": message}, code="does_not_exist")
    kit.lines.all().delete()
    KitLine.objects.bulk_create(KitLine(kit=kit, **line) for line in lines)


def _merge_outcomes(outcomes: dict[UUID, str], stops: list[KitStopUpload]) -> dict[UUID, str]:
    merged = dict(outcomes)
    for stop in stops:
        stored_outcome = merged.get(stop["machine_id"], StopOutcome.PENDING)
        merged[stop["machine_id"]] = max(stored_outcome, stop["outcome"], key=OUTCOME_ORDER.index)
    return merged


def _has_pending_stop_on_route(kit: Kit, outcomes: dict[UUID, str]) -> bool:
    pending_ids = [
        machine_id for machine_id, outcome in outcomes.items() if outcome == StopOutcome.PENDING
    ]
    return RouteStop.objects.filter(
        route_id=kit.route_id, machine_id__in=pending_ids, machine__archived=False
    ).exists()


def _replace_stops(kit: Kit, outcomes: dict[UUID, str]) -> None:
    kit.stops.all().delete()
    KitStop.objects.bulk_create(
        KitStop(kit=kit, machine_id=machine_id, index=index, outcome=outcome)
        for index, (machine_id, outcome) in enumerate(outcomes.items())
        if kit.status != KitStatus.DONE or outcome != StopOutcome.PENDING
    )
