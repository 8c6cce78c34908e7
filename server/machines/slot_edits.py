"""A manager's changes to one slot, applied in memory."""

from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from machines.models import CapacityChange, Machine, Slot

# The fields that edit_slot or archiving can change. Only visits change a slot's level and rate.
EDITABLE_SLOT_FIELDS = [
    "code",
    "capacity",
    "par",
    "archived",
    "product",
    "opening_product",
    "planned_product",
    "planned_at",
]


class SlotFields(TypedDict, total=False):
    id: UUID
    code: str
    product_id: UUID | None
    capacity: int
    par: int
    level: int
    level_at: datetime


def check_within_capacity(field: str, value: int, capacity: int) -> None:
    if value > capacity:
        detail = f"{field} = {value} exceeds capacity = {capacity}"
        raise ValidationError({field: detail}, code=f"{field}_exceeds_capacity")


def build_slot(*, machine: Machine, fields: SlotFields) -> Slot:
    """Return an unsaved slot in its opening state."""
    missing_fields = [field for field in ("code", "capacity") if field not in fields]
    if missing_fields:
        details = {field: f"A new slot requires {field}." for field in missing_fields}
        raise ValidationError(details, code="required")
    capacity = fields["capacity"]
    par = fields.get("par", capacity)
    level = fields.get("level", 0)
    check_within_capacity("par", par, capacity)
    check_within_capacity("level", level, capacity)
    now = timezone.now()
    level_at = min(fields.get("level_at", now), now)
    return Slot(
        organization_id=machine.organization_id,
        machine_id=machine.id,
        code=fields["code"],
        capacity=capacity,
        par=par,
        opening_product_id=fields.get("product_id"),
        opening_level=level,
        opening_level_at=level_at,
        product_id=fields.get("product_id"),
        level=level,
        level_at=level_at,
    )


def assign_product(slot: Slot, product_id: UUID | None) -> None:
    """Replace an unvisited slot's product. A visited slot holds old stock, so plan a swap."""
    if product_id == slot.product_id:
        slot.planned_product_id = slot.planned_at = None
    elif not slot.has_visits:
        slot.product_id = slot.opening_product_id = product_id
        slot.planned_product_id = slot.planned_at = None
    elif product_id is None:
        detail = f"productId cannot be null, because slot {slot.code} has visits."
        raise ValidationError({"product_id": detail}, code="visited_slot_needs_product")
    elif product_id != slot.planned_product_id:
        slot.planned_product_id = product_id
        slot.planned_at = timezone.now()


def edit_slot(*, slot: Slot, fields: SlotFields) -> CapacityChange | None:
    """Apply `fields`, except level and level_at. Return the unsaved record of a new capacity."""
    capacity = fields.get("capacity", slot.capacity)
    default_par = capacity if slot.par == slot.capacity else min(slot.par, capacity)
    par = fields.get("par", default_par)
    check_within_capacity("par", par, capacity)
    if "product_id" in fields:
        assign_product(slot, fields["product_id"])

    previous_capacity = slot.capacity
    slot.code = fields.get("code", slot.code)
    slot.capacity = capacity
    slot.par = par
    if capacity == previous_capacity:
        return None
    return CapacityChange(slot=slot, previous_capacity=previous_capacity, changed_at=timezone.now())
