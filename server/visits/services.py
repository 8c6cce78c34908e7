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
from notifications.services import notify_visit_recorded
from routes.access import can_upload_for_machine
from sync.versioning import publish_changes
from visits.history import apply_visit
from visits.lines import build_lines
from visits.models import Visit, VisitKind
from visits.totals import update_daily_sales


def hash_request(body: object) -> str:
    return hashlib.sha256(json.dumps(body, sort_keys=True).encode()).hexdigest()


def lock_machine(machine_id: UUID) -> Machine:
    return Machine.objects.select_for_update(no_key=True).get(id=machine_id)


def record_visit(
    *, member: Member, visit_id: UUID, fields: dict[str, Any], request_hash: str
) -> bool:
    """Store the visit once per visit_id. Return False for a repeat of a stored upload."""
    if _is_repeat(member, visit_id, request_hash):
        return False
    if not can_upload_for_machine(member=member, machine_id=fields["machine_id"]):
        raise ValidationError(
            {"machine_id": f"Machine {fields['machine_id']} is not assigned to the member."},
            code="unknown_machine",
        )
    try:
        _create_visit(_build_visit(member, visit_id, fields, request_hash), fields["lines"])
    except IntegrityError:
        # A concurrent request inserted visit_id after the first check.
        if _is_repeat(member, visit_id, request_hash):
            return False
        raise
    return True


def _is_repeat(member: Member, visit_id: UUID, request_hash: str) -> bool:
    """Return whether visit_id holds this upload. Raise a conflict if it holds another."""
    stored = Visit.objects.filter(id=visit_id).values_list("driver_id", "request_hash").first()
    if stored is None:
        return False
    if stored != (member.id, request_hash):
        raise ConflictError(f"Visit {visit_id} is stored with other content.", "visit_conflict")
    return True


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
def _create_visit(visit: Visit, line_inputs: list[dict[str, Any]]) -> None:
    machine = visit.machine = lock_machine(visit.machine_id)
    visit.save(force_insert=True)
    slots = list(machine.slots.all())
    lines = build_lines(visit=visit, line_inputs=line_inputs, slots=slots)
    deltas = apply_visit(visit=visit, lines=lines)

    is_latest = machine.last_visit_at is None or machine.last_visit_at < visit.completed_at
    if visit.kind == VisitKind.SERVICE and is_latest:
        machine.last_visit_at = visit.completed_at
        machine.save(update_fields=["last_visit_at"])
    refresh_forecast(machine=machine, slots=slots)
    notify_visit_recorded(visit=visit, filled_units=sum(line.filled for line in lines))
    update_daily_sales(organization_id=visit.organization_id, deltas=deltas)
    publish_changes(visit.organization_id, Machine.objects.filter(id=machine.id))
