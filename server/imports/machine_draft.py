"""Merges the rows about one machine into it, in memory."""

from catalog.models import Warehouse
from imports.attributes import select_values, update_record
from imports.fields import Field
from imports.indexes import NameIndex
from imports.report import RowEffect
from imports.rows import RowValues, check_consistent, require_fields
from imports.slot_draft import SLOT_ROW_FIELDS, SlotsDraft
from machines.models import Machine

DEFAULT_SERVICE_INTERVAL_DAYS = 7
MACHINE_ATTRIBUTES = {
    Field.LOCATION: "location_text",
    Field.WAREHOUSE: "warehouse",
    Field.SERVICE_INTERVAL: "service_interval_days",
    Field.LATITUDE: "lat",
    Field.LONGITUDE: "lng",
    Field.ACCESS_NOTES: "access_notes",
}


class MachineDraft:
    def __init__(
        self,
        machine: Machine,
        slots: SlotsDraft,
        warehouses: NameIndex[Warehouse],
        default_warehouse_name: str,
    ) -> None:
        self.machine = machine
        self.slots = slots
        self.warehouses = warehouses
        self.default_warehouse_name = default_warehouse_name
        self.is_new = machine.warehouse_id is None
        self.is_changed = False
        self.file_values: RowValues = {}

    def merge_values(self, values: RowValues) -> RowEffect:
        machine_values = self._resolve_values(values)
        check_consistent(machine_values, self.file_values)
        is_added = self.is_new and not self.is_changed
        defaults = self._get_defaults(machine_values) if is_added else {}
        has_slot = not SLOT_ROW_FIELDS.isdisjoint(values)
        slot_effect = self.slots.merge_values(values) if has_slot else RowEffect(False, [])

        self.file_values |= machine_values
        changes = update_record(self.machine, defaults | machine_values, MACHINE_ATTRIBUTES)
        if changes:
            self.warehouses.add_record(self.machine.warehouse)
        effect = RowEffect(is_added or slot_effect.is_added, slot_effect.changes + changes)
        self.is_changed |= bool(effect.changes)
        return effect

    def _resolve_values(self, values: RowValues) -> RowValues:
        machine_values = select_values(values, MACHINE_ATTRIBUTES)
        if Field.COORDINATES in values:
            latitude, longitude = values[Field.COORDINATES]
            machine_values |= {Field.LATITUDE: latitude, Field.LONGITUDE: longitude}
        if Field.LATITUDE in machine_values or Field.LONGITUDE in machine_values:
            require_fields(machine_values, Field.LATITUDE, Field.LONGITUDE)
        if Field.WAREHOUSE in values:
            machine_values[Field.WAREHOUSE] = self._resolve_warehouse(values[Field.WAREHOUSE])
        return machine_values

    def _get_defaults(self, machine_values: RowValues) -> RowValues:
        defaults: RowValues = {Field.SERVICE_INTERVAL: DEFAULT_SERVICE_INTERVAL_DAYS}
        if Field.WAREHOUSE not in machine_values:
            defaults[Field.WAREHOUSE] = self._resolve_warehouse(self.default_warehouse_name)
        return defaults

    def _resolve_warehouse(self, name: str) -> Warehouse:
        warehouse = self.warehouses.find_by_name(name)
        return warehouse or Warehouse(organization_id=self.machine.organization_id, name=name)
