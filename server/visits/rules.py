"""The arithmetic of a visit line. docs/calculations.md explains it with examples."""

from accounts.models import Organization
from machines.models import Slot
from visits.models import VisitKind, VisitLine
from visits.totals import Figures

SLOT_STATE_FIELDS = [
    "product",
    "level",
    "level_at",
    "avg_daily_units",
    "is_rate_measured",
    "planned_product",
    "planned_at",
]


def reset_slot(slot: Slot) -> None:
    slot.product_id = slot.opening_product_id
    slot.level = slot.opening_level
    slot.level_at = slot.opening_level_at
    slot.avg_daily_units = 0
    slot.is_rate_measured = False


def apply_line(line: VisitLine, slot: Slot, organization: Organization) -> int:
    """Advance slot past line and return previous level - counted, or 0 if it measures no sales."""
    is_first_load = slot.product_id is None or (line.is_swap and not line.swapped_from_product_id)
    level_difference = 0
    if line.visit.kind == VisitKind.SERVICE and not is_first_load:
        level_difference = slot.level - line.counted
        visit_date = organization.get_local_date(line.visit.completed_at)
        day_count = (visit_date - organization.get_local_date(slot.level_at)).days
        daily_units = max(level_difference, 0) / max(day_count, 1)
        slot.avg_daily_units = (slot.avg_daily_units + daily_units) / 2
        # A slot that had no stock could not sell, so its count says nothing about demand.
        slot.is_rate_measured |= slot.level > 0
    if line.is_swap or slot.product_id is None:
        slot.product_id = line.product_id
    slot.level = line.new_level
    slot.level_at = line.visit.completed_at
    return level_difference


def clear_fulfilled_plan(line: VisitLine, slot: Slot) -> None:
    """Drop the planned swap if line carried it out, or if the slot now holds that product."""
    is_planned_swap = (
        line.is_swap
        and line.product_id == slot.planned_product_id
        and not line.visit.is_voided
        and (slot.planned_at is None or slot.planned_at <= line.visit.completed_at)
    )
    if is_planned_swap or slot.product_id == slot.planned_product_id:
        slot.planned_product_id = None
        slot.planned_at = None


def calculate_figures(line: VisitLine, *, units_sold: int) -> Figures:
    revenue = units_sold * line.unit_price
    waste_units = line.removed if line.removal_reason else 0
    unit_cost = line.unit_cost or 0
    return {
        "units_sold": units_sold,
        "waste_units": waste_units,
        "revenue": revenue,
        "uncosted_revenue": revenue if line.unit_cost is None else 0,
        "cost_of_sales": units_sold * unit_cost,
        "waste_cost": waste_units * unit_cost,
    }
