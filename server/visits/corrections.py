"""A manager's corrections of a stored visit. request_hash is kept, so a repeat undoes nothing."""

from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Max

from accounts.models import Member
from machines.forecast import refresh_forecast
from machines.models import Machine
from machines.queries import lock_machine
from sync.versioning import publish_changes
from visits.history import apply_visit
from visits.lines import validate_quantities
from visits.models import Correction, CorrectionKind, Visit, VisitKind, VisitLine
from visits.queries import check_not_voided, get_correctable_line
from visits.running_totals import update_running_totals
from visits.totals import update_daily_sales


@transaction.atomic
def correct_line(
    *,
    member: Member,
    visit: Visit,
    slot_id: UUID,
    counted: int | None = None,
    filled: int | None = None,
    removed: int | None = None,
) -> None:
    _lock_visit(visit)
    line = get_correctable_line(visit, slot_id)
    original = (line.counted, line.filled, line.removed)
    _set_quantities(line, counted=counted, filled=filled, removed=removed)
    if (line.counted, line.filled, line.removed) == original:
        return
    validate_quantities(line)
    original_counted, original_filled, original_removed = original
    Correction.objects.create(
        organization_id=visit.organization_id,
        kind=CorrectionKind.LINE,
        corrected_by=member,
        visit=visit,
        slot_id=slot_id,
        original_counted=original_counted,
        original_filled=original_filled,
        original_removed=original_removed,
        counted=line.counted,
        filled=line.filled,
        removed=line.removed,
    )
    _reapply_visit(visit, [line])


@transaction.atomic
def correct_cash(*, member: Member, visit: Visit, cash_collected: Decimal | None) -> None:
    _lock_visit(visit)
    check_not_voided(visit)
    if cash_collected == visit.cash_collected:
        return
    Correction.objects.create(
        organization_id=visit.organization_id,
        kind=CorrectionKind.CASH,
        corrected_by=member,
        visit=visit,
        original_cash_collected=visit.cash_collected,
        cash_collected=cash_collected,
    )
    visit.cash_collected = cash_collected
    visit.save(update_fields=["cash_collected"])
    update_running_totals(machine_ids=[visit.machine_id], since=visit.local_date)
    publish_changes(visit.organization_id)


@transaction.atomic
def void_visit(*, member: Member, visit: Visit) -> None:
    """Take the visit out of levels and Sales. It stays readable, with its quantities."""
    _lock_visit(visit)
    if visit.is_voided:
        return
    visit.is_voided = True
    visit.save(update_fields=["is_voided"])
    Correction.objects.create(
        organization_id=visit.organization_id,
        kind=CorrectionKind.VOID,
        corrected_by=member,
        visit=visit,
    )
    service_visits = visit.machine.visits.filter(kind=VisitKind.SERVICE, is_voided=False)
    visit.machine.last_visit_at = service_visits.aggregate(latest=Max("completed_at"))["latest"]
    visit.machine.save(update_fields=["last_visit_at"])
    _reapply_visit(visit, list(visit.lines.select_related("slot")))


def _lock_visit(visit: Visit) -> None:
    """Lock the visit's machine, and reload what a concurrent write may have changed."""
    machine = lock_machine(visit.machine_id)
    visit.refresh_from_db()
    visit.machine = machine


def _set_quantities(
    line: VisitLine, *, counted: int | None, filled: int | None, removed: int | None
) -> None:
    """Set the given quantities, and derive the omitted ones so that the fill-to level is kept."""
    fill_to_level = line.new_level
    was_emptied_by_swap = line.is_swap and line.removed == line.counted
    if counted is not None:
        line.counted = counted
    if removed is not None:
        line.removed = removed
    elif was_emptied_by_swap:
        line.removed = line.counted
    if filled is not None:
        line.filled = filled
    elif line.visit.kind == VisitKind.SERVICE:
        line.filled = max(fill_to_level - (line.counted - line.removed), 0)


def _reapply_visit(visit: Visit, lines: list[VisitLine]) -> None:
    deltas = apply_visit(visit=visit, lines=lines)
    refresh_forecast(machine=visit.machine, slots=visit.machine.slots.all())
    update_daily_sales(organization_id=visit.organization_id, deltas=deltas)
    publish_changes(visit.organization_id, Machine.objects.filter(id=visit.machine_id))
