"""Merges rows into one machine's slots and prices, in memory."""

from decimal import Decimal
from uuid import UUID

from django.utils import timezone

from catalog.models import PriceRecord, Product
from imports.errors import RowError, RowErrorCode
from imports.fields import Field
from imports.indexes import ProductIndex
from imports.models import ImportJob
from imports.report import Change, RowEffect, list_changes
from imports.rows import RowValues, require_fields
from machines.models import MAX_SLOT_COUNT, CapacityChange, Machine, Slot
from machines.slot_codes import normalize_slot_code
from machines.slot_edits import SlotFields, build_slot, edit_slot

SLOT_ROW_FIELDS = {Field.SLOT, Field.PRODUCT, Field.BARCODE}


class SlotsDraft:
    def __init__(
        self,
        job: ImportJob,
        machine: Machine,
        products: ProductIndex,
        stored_slots: list[Slot],
        price_overrides: dict[UUID, Decimal | None],
    ) -> None:
        self.job = job
        self.machine = machine
        self.products = products
        self.slots_by_code = {normalize_slot_code(slot.code): slot for slot in stored_slots}
        self.price_overrides = price_overrides
        self.merged_codes: set[str] = set()
        self.file_prices: dict[UUID, Decimal] = {}
        self.kept_product_count = 0
        self.added_slots: list[Slot] = []
        self.edited_slots: list[Slot] = []
        self.capacity_changes: list[CapacityChange] = []
        self.price_records: list[PriceRecord] = []

    def merge_values(self, values: RowValues) -> RowEffect:
        require_fields(values, Field.SLOT)
        code = normalize_slot_code(values[Field.SLOT])
        if code in self.merged_codes:
            raise RowError(RowErrorCode.DUPLICATE_SLOT, Field.SLOT)

        slot = self.slots_by_code.get(code)
        product = self._resolve_product(values)
        is_product_kept = bool(
            slot and product and slot.has_visits and slot.product_id != product.id
        )
        if is_product_kept:
            product = None
        fields = self._build_fields(values, slot, product)
        price = values.get(Field.PRICE)
        if product and price is not None and self.file_prices.get(product.id, price) != price:
            raise RowError(RowErrorCode.CONFLICTING_ROWS, Field.PRICE)

        self.merged_codes.add(code)
        self.kept_product_count += is_product_kept
        is_product_added = product is not None and self.products.add_record(product)
        changes = self._edit_slot(slot, fields) if slot else self._add_slot(code, fields)
        if product and is_product_added:
            changes.append(Change(Field.PRICE, None, product.price))
        if product and price is not None:
            changes += self._set_price(product, price)
        return RowEffect(slot is None, changes)

    def _resolve_product(self, values: RowValues) -> Product | None:
        """Return the row's product. An unknown one with a name and a price is returned unsaved."""
        if Field.PRODUCT not in values and Field.BARCODE not in values:
            return None
        if product := self.products.find_product(values):
            return product
        price = values.get(Field.PRICE, self.job.default_price)
        if Field.PRODUCT not in values or price is None:
            field = Field.PRODUCT if Field.PRODUCT in values else Field.BARCODE
            raise RowError(RowErrorCode.UNKNOWN_PRODUCT, field)
        return Product(
            organization_id=self.job.organization_id,
            name=values[Field.PRODUCT],
            barcode=values.get(Field.BARCODE),
            price=price,
        )

    def _build_fields(
        self, values: RowValues, slot: Slot | None, product: Product | None
    ) -> SlotFields:
        values = {Field.CAPACITY: slot.capacity if slot else self.job.default_capacity} | values
        require_fields(values, Field.CAPACITY)
        fields = SlotFields(capacity=values[Field.CAPACITY])
        for field in (Field.PAR, Field.LEVEL):
            if values.get(field, 0) > fields["capacity"]:
                raise RowError(RowErrorCode.EXCEEDS_CAPACITY, field)
        if Field.PAR in values:
            fields["par"] = values[Field.PAR]
        # Assigning a slot its own product would cancel its planned swap.
        if product and (slot is None or slot.product_id != product.id):
            fields["product_id"] = product.id
        if slot is None:
            if len(self.slots_by_code) >= MAX_SLOT_COUNT:
                raise RowError(RowErrorCode.TOO_MANY_SLOTS)
            fields["code"] = values[Field.SLOT]
            fields["level"] = values.get(Field.LEVEL, 0)
        return fields

    def _get_slot_values(self, slot: Slot) -> RowValues:
        product = self.products.products_by_id.get(slot.product_id)
        return {Field.PRODUCT: product, Field.CAPACITY: slot.capacity, Field.PAR: slot.par}

    def _add_slot(self, code: str, fields: SlotFields) -> list[Change]:
        slot = self.slots_by_code[code] = build_slot(machine=self.machine, fields=fields)
        self.added_slots.append(slot)
        given_values = {Field.PAR: fields.get("par"), Field.LEVEL: slot.level or None}
        return list_changes({}, self._get_slot_values(slot) | given_values)

    def _edit_slot(self, slot: Slot, fields: SlotFields) -> list[Change]:
        old_values = self._get_slot_values(slot)
        if capacity_change := edit_slot(slot=slot, fields=fields):
            self.capacity_changes.append(capacity_change)
        changes = list_changes(old_values, self._get_slot_values(slot))
        if changes:
            self.edited_slots.append(slot)
        return changes

    def _set_price(self, product: Product, price: Decimal) -> list[Change]:
        """Make price the product's price in this machine, leaving other machines as they are."""
        stored_price = self.price_overrides.get(product.id, product.price)
        old_price = self.file_prices.get(product.id, stored_price)
        self.file_prices[product.id] = price
        if price == old_price:
            return []
        self.price_records.append(
            PriceRecord(
                product_id=product.id,
                machine_id=self.machine.id,
                effective_at=timezone.now(),
                price=None if price == product.price else price,
            )
        )
        return [Change(Field.PRICE, old_price, price)]
