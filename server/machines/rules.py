"""The rules that also run on the phone, in src/domain. rule-cases.json holds the two equal."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from typing import NamedTuple
from uuid import UUID

from django.db import models

from accounts.models import Organization
from machines.models import Machine, Slot

# Estimated sales are rounded to 6 decimals, so floating-point error never costs a unit.
SALES_ROUNDING_SCALE = 1_000_000


class ServiceReason(models.TextChoices):
    EMPTY_SLOT = "emptySlot"
    LOW_STOCK = "lowStock"
    OVERDUE = "overdue"


class SlotStock(NamedTuple):
    """The fields of an active Slot that the rules read. Loads several times faster than a Slot."""

    code: str
    product_id: UUID | None
    planned_product_id: UUID | None
    capacity: int
    level: int
    level_at: datetime
    avg_daily_units: float


@dataclass(frozen=True)
class MachineStatus:
    reasons: list[ServiceReason]
    # None if no slot has a product.
    fill_pct: int | None
    units_to_fill: int
    empty_slot_codes: list[str]


@dataclass(frozen=True)
class VisitLineError:
    field: str
    code: str
    detail: str


def estimate_level(slot: Slot | SlotStock, day_count: int) -> int:
    """Return the slot's level day_count calendar days after its level_at."""
    scaled_sales = math.floor(slot.avg_daily_units * day_count * SALES_ROUNDING_SCALE + 0.5)
    level = math.floor(slot.level - scaled_sales / SALES_ROUNDING_SCALE)
    return min(max(level, 0), slot.capacity)


def get_min_stocked_level(capacity: int, threshold_pct: int) -> int:
    """Return the lowest level at which a slot is neither low nor empty."""
    return max(math.ceil(capacity * threshold_pct / 100), 1)


def get_machine_status(
    *, machine: Machine, slots: Iterable[Slot | SlotStock], organization: Organization, today: date
) -> MachineStatus:
    """Return the status on the local date `today` of a machine whose active slots are `slots`."""

    def get_days_since(timestamp: datetime) -> int:
        return max((today - organization.get_local_date(timestamp)).days, 0)

    total_level = total_capacity = units_to_fill = 0
    empty_slot_codes = []
    has_low_slot = False
    for slot in slots:
        if slot.product_id is None:
            continue
        level = estimate_level(slot, get_days_since(slot.level_at))
        total_level += level
        total_capacity += slot.capacity
        units_to_fill += slot.capacity if slot.planned_product_id else slot.capacity - level
        if level == 0:
            empty_slot_codes.append(slot.code)
        elif level < get_min_stocked_level(slot.capacity, organization.restock_threshold_pct):
            has_low_slot = True

    conditions = {
        ServiceReason.EMPTY_SLOT: bool(empty_slot_codes),
        ServiceReason.LOW_STOCK: has_low_slot,
        ServiceReason.OVERDUE: machine.last_visit_at is None
        or get_days_since(machine.last_visit_at) >= machine.service_interval_days,
    }
    return MachineStatus(
        reasons=[
            reason for reason, is_met in conditions.items() if is_met and not machine.archived
        ],
        fill_pct=math.floor(100 * total_level / total_capacity + 0.5) if total_capacity else None,
        units_to_fill=units_to_fill,
        empty_slot_codes=empty_slot_codes,
    )


def validate_visit_line(
    *, counted: int, removed: int, filled: int, capacity: int
) -> VisitLineError | None:
    """Return the first rule that the quantities break, or None."""
    for field, value in {"counted": counted, "removed": removed, "filled": filled}.items():
        if not isinstance(value, int) or value < 0:
            detail = f"{field} = {value} is not a non-negative integer"
            return VisitLineError(field, "invalid_quantity", detail)
    if counted > capacity:
        detail = f"counted = {counted} exceeds capacity = {capacity}"
        return VisitLineError("counted", "counted_exceeds_capacity", detail)
    if removed > counted:
        detail = f"removed = {removed} exceeds counted = {counted}"
        return VisitLineError("removed", "removed_exceeds_counted", detail)
    new_level = counted - removed + filled
    if new_level > capacity:
        detail = f"counted - removed + filled = {new_level} exceeds capacity = {capacity}"
        return VisitLineError("filled", "capacity_exceeded", detail)
    return None
