import hashlib
import json
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Member
from core.errors import ConflictError
from machines.forecast import refresh_forecast
from machines.models import Machine
from machines.queries import lock_machine
from machines.slot_codes import get_natural_order
from notifications.services import notify_visit_recorded
from routes.access import can_upload_for_machine, get_machine_driver_ids
from sync.versioning import publish_changes
from visits.history import apply_visit
from visits.lines import build_lines
from visits.models import Visit, VisitKind
from visits.totals import update_daily_sales


def hash_request(body: object) -> str:
    return hashlib.sha256(json.dumps(body, sort_keys=True).encode()).hexdigest()


def record_visit(
    *, member: Member, visit_id: UUID, fields: dict[str, Any], request_hash: str
) -> tuple[Visit, bool]:
    """Store the visit once per visit_id. Return it and whether this call created it."""
    if stored_visit := _find_stored_upload(member, visit_id, request_hash):
        return stored_visit, False
    machine_id = fields["machine_id"]
    driver_ids = get_machine_driver_ids(machine_id)
    is_assigned = member.id in driver_ids
    if not is_assigned and not can_upload_for_machine(member=member, machine_id=machine_id):
        raise ValidationError(
            {"machine_id": f"Machine {machine_id} is not assigned to the member."},
            code="unknown_machine",
        )
    visit = _build_visit(member, visit_id, fields, request_hash)
    try:
        _create_visit(visit, fields["lines"], driver_ids)
    except IntegrityError:
        # A concurrent request inserted visit_id after the first check.
        if stored_visit := _find_stored_upload(member, visit_id, request_hash):
            return stored_visit, False
        raise
    return visit, True


def _find_stored_upload(member: Member, visit_id: UUID, request_hash: str) -> Visit | None:
    """Return the visit with visit_id, if any. Raise a conflict if it is another upload."""
    stored_keys = list(Visit.objects.filter(id=visit_id).values_list("driver_id", "request_hash"))
    if not stored_keys:
        return None
    if stored_keys != [(member.id, request_hash)]:
        raise ConflictError(f"Visit {visit_id} is stored with other content.", "visit_conflict")
    return Visit.objects.select_related("machine", "driver").get(id=visit_id)


def _build_visit(
    member: Member, visit_id: UUID, fields: dict[str, Any], request_hash: str
) -> Visit:
    # A phone whose clock is ahead must not outrank the visits that really follow.
    completed_at = min(fields["completed_at"], timezone.now())
    return Visit(
        id=visit_id,
        organization=member.organization,
        machine_id=fields["machine_id"],
        driver=member,
        kind=fields["kind"],
        skip_reason=fields["skip_reason"],
        note=fields["note"],
        cash_collected=fields["cash_collected"],
        started_at=min(fields["started_at"], completed_at),
        completed_at=completed_at,
        local_date=member.organization.get_local_date(completed_at),
        request_hash=request_hash,
    )


@transaction.atomic
def _create_visit(visit: Visit, line_inputs: list[dict[str, Any]], driver_ids: set[UUID]) -> None:
    machine = visit.machine = lock_machine(visit.machine_id)
    slots = list(machine.slots.order_by(*get_natural_order()))
    lines = build_lines(visit=visit, line_inputs=line_inputs, slots=slots)
    deltas = apply_visit(visit=visit, lines=lines)
    # Spares the response three queries for what is already known.
    visit.line_list, visit.photo_list, visit.correction_list = lines, [], []

    is_latest = machine.last_visit_at is None or machine.last_visit_at < visit.completed_at
    if visit.kind == VisitKind.SERVICE and is_latest:
        machine.last_visit_at = visit.completed_at
    refresh_forecast(machine=machine, slots=slots, changed_fields=["last_visit_at"])
    notify_visit_recorded(visit=visit, filled_units=visit.units_filled)
    update_daily_sales(organization_id=visit.organization_id, deltas=deltas)
    publish_changes(
        visit.organization_id, Machine.objects.filter(id=machine.id), driver_ids=driver_ids
    )
