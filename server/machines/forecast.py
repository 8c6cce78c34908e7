"""Stores on each machine the first dates on which machines.rules gives it a service reason.

Estimates only fall between writes, so a reason that holds on a date holds until the next write.
Every write to a machine, its slots, or the organization's threshold or time zone must refresh them.
"""

from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from django.db import transaction

from accounts.models import Organization
from core.bulk import update_rows
from machines.models import Machine, Slot
from machines.queries import list_machine_id_batches, load_slot_stock, lock_machines
from machines.rules import SALES_ROUNDING_SCALE, SlotStock, estimate_level, get_min_stocked_level

FORECAST_FIELDS = ["overdue_on", "empty_on", "service_due_on"]
# A rate halves with each visit that finds no sales, so unbounded dates would exceed date.max.
MAX_FORECAST_DAYS = 36_500
BATCH_SIZE = 100


def find_date_below_level(slot: Slot | SlotStock, min_level: int, level_date: date) -> date | None:
    """Return the first local date on which the slot's estimate is below min_level, or None."""
    if estimate_level(slot, 0) < min_level:
        return date.min
    # The smallest sales that round to more than the units above min_level.
    required_sales = slot.level - min_level + 0.5 / SALES_ROUNDING_SCALE
    if slot.avg_daily_units * MAX_FORECAST_DAYS < required_sales:
        return None
    # Starts just before the exact day, so that estimate_level's own rounding decides.
    day_count = int(required_sales / slot.avg_daily_units)
    while estimate_level(slot, day_count) >= min_level:
        day_count += 1
    return level_date + timedelta(days=day_count)


def set_forecast(
    *, machine: Machine, slots: Iterable[Slot | SlotStock], organization: Organization
) -> None:
    """Set FORECAST_FIELDS in memory on a machine whose active slots are `slots`."""
    machine.overdue_on = date.min
    if machine.last_visit_at is not None:
        last_visit_date = organization.get_local_date(machine.last_visit_at)
        machine.overdue_on = last_visit_date + timedelta(days=machine.service_interval_days)

    empty_dates, low_dates = [], []
    for slot in slots:
        if slot.product_id is not None:
            min_level = get_min_stocked_level(slot.capacity, organization.restock_threshold_pct)
            level_date = organization.get_local_date(slot.level_at)
            empty_dates.append(find_date_below_level(slot, 1, level_date))
            low_dates.append(find_date_below_level(slot, min_level, level_date))
    machine.empty_on = min(filter(None, empty_dates), default=None)
    machine.service_due_on = min([machine.overdue_on, *filter(None, low_dates)])


def refresh_forecast(
    *, machine: Machine, slots: Iterable[Slot], changed_fields: Iterable[str] = ()
) -> None:
    """Save a locked machine's forecast and changed_fields. slots must include every active slot."""
    # Read under the machine's lock: the threshold or zone may have changed since authentication.
    organization = Organization.objects.get(id=machine.organization_id)
    active_slots = [slot for slot in slots if not slot.archived]
    set_forecast(machine=machine, slots=active_slots, organization=organization)
    machine.save(update_fields=[*FORECAST_FIELDS, *changed_fields])


def refresh_forecasts(*, organization_id: UUID) -> None:
    """Save every machine's forecast, one transaction a batch, so that an upload waits for one."""
    for machine_ids in list_machine_id_batches(organization_id, BATCH_SIZE):
        _refresh_batch(organization_id, machine_ids)


@transaction.atomic(savepoint=False)
def _refresh_batch(organization_id: UUID, machine_ids: list[UUID]) -> None:
    machines = lock_machines(machine_ids)
    # Read under the locks, as in refresh_forecast.
    organization = Organization.objects.get(id=organization_id)
    slots_by_machine_id = load_slot_stock(machines)
    for machine in machines:
        slots = slots_by_machine_id[machine.id]
        set_forecast(machine=machine, slots=slots, organization=organization)
    update_rows(Machine, machines, FORECAST_FIELDS)
