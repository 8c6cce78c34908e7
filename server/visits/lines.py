"""Turns the lines of an upload into checked and priced VisitLine rows."""

from typing import Any
from uuid import UUID

from rest_framework.exceptions import ValidationError

from catalog.prices import UnitPrice, get_prices_at
from machines.models import CapacityChange, Slot
from machines.rules import validate_visit_line
from visits.models import Visit, VisitKind, VisitLine

PRODUCT_FIELDS = ["product_id", "swapped_from_product_id"]


def build_lines(
    *, visit: Visit, line_inputs: list[dict[str, Any]], slots: list[Slot]
) -> list[VisitLine]:
    """Return unsaved lines in the order of slots. A ValidationError names each refused index."""
    slots_by_id = {slot.id: slot for slot in slots}
    product_ids = {fields[name] for fields in line_inputs for name in PRODUCT_FIELDS}
    prices = get_prices_at(
        machine=visit.machine, product_ids=product_ids, timestamp=visit.completed_at
    )
    previous_capacities = _get_previous_capacities(visit)
    lines_by_slot_id = {}
    errors: dict[str, Any] = {}
    for index, fields in enumerate(line_inputs):
        try:
            _validate_ids(fields, slots_by_id, prices)
            line = _build_line(visit, fields, prices)
            line.slot = slots_by_id[line.slot_id]
            _set_labels(line, prices)
            line.capacity = previous_capacities.get(line.slot_id, line.slot.capacity)
            validate_quantities(line)
            lines_by_slot_id[line.slot_id] = line
        except ValidationError as error:
            errors[str(index)] = error.detail
    if errors:
        raise ValidationError({"lines": errors})
    return [lines_by_slot_id[slot.id] for slot in slots if slot.id in lines_by_slot_id]


def validate_quantities(line: VisitLine) -> None:
    if line.visit.kind == VisitKind.LEVELING:
        for name in ["filled", "removed", "is_swap"]:
            if getattr(line, name):
                raise ValidationError(
                    {name: "kind = leveling allows only a count."}, code="leveling_changes_stock"
                )
    error = validate_visit_line(
        counted=line.counted, removed=line.removed, filled=line.filled, capacity=line.capacity
    )
    if error:
        raise ValidationError({error.field: error.detail}, code=error.code)


def _validate_ids(
    fields: dict[str, Any], slots_by_id: dict[UUID, Slot], prices: dict[UUID, UnitPrice]
) -> None:
    if fields["slot_id"] not in slots_by_id:
        raise ValidationError(
            {"slot_id": f"The machine has no slot {fields['slot_id']}."}, code="unknown_slot"
        )
    for name in PRODUCT_FIELDS:
        if fields[name] is not None and fields[name] not in prices:
            raise ValidationError(
                {name: f"The organization has no product {fields[name]}."}, code="unknown_product"
            )


def _build_line(visit: Visit, fields: dict[str, Any], prices: dict[UUID, UnitPrice]) -> VisitLine:
    sold_product_id = fields["swapped_from_product_id"] or fields["product_id"]
    unit_price = prices[sold_product_id]
    return VisitLine(
        visit=visit,
        machine_id=visit.machine_id,
        local_date=visit.local_date,
        sold_product_id=sold_product_id,
        price_record_id=unit_price.record_id,
        unit_price=unit_price.price,
        unit_cost=unit_price.cost,
        **fields,
    )


def _set_labels(line: VisitLine, prices: dict[UUID, UnitPrice]) -> None:
    old_product_id = line.swapped_from_product_id
    line.slot_code = line.slot.code
    line.product_name = prices[line.product_id].product_name
    line.swapped_from_product_name = prices[old_product_id].product_name if old_product_id else None


def _get_previous_capacities(visit: Visit) -> dict[UUID, int]:
    """Return the capacity at completed_at of each slot whose capacity was edited after it."""
    changes = CapacityChange.objects.filter(
        slot__machine_id=visit.machine_id, changed_at__gt=visit.completed_at
    )
    # Newest first, so each slot keeps the value of its earliest change.
    return dict(changes.order_by("-changed_at", "-id").values_list("slot_id", "previous_capacity"))
