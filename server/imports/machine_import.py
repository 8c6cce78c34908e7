import sys
from collections import defaultdict
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from django.db import connection

from catalog.models import PriceRecord, Product, Warehouse
from catalog.prices import filter_current_overrides
from catalog.services import build_price_record
from core.bulk import insert_rows, update_rows
from imports.errors import JobError, JobErrorCode, RowError, RowErrorCode
from imports.fields import Field
from imports.header import NumberedRow
from imports.indexes import NameIndex, ProductIndex, normalize_name
from imports.limits import MAX_RECORD_COUNT
from imports.machine_draft import MACHINE_ATTRIBUTES, MachineDraft
from imports.models import ImportJob
from imports.progress import set_progress
from imports.report import Report
from imports.rows import RowParser
from imports.slot_draft import SlotsDraft
from imports.table import unpack_rows
from machines.forecast import FORECAST_FIELDS, set_forecast
from machines.models import CapacityChange, Machine, Slot
from machines.queries import lock_machines
from machines.slot_edits import EDITABLE_SLOT_FIELDS
from sync.versioning import publish_changes

# Bounds the slots that are in memory at once.
MACHINES_PER_BATCH = 50


class MachineRows(NamedTuple):
    name: str
    rows: list[NumberedRow]


class MachineImport:
    """One run over a file with one row a machine, or one row a slot."""

    def __init__(self, job: ImportJob, *, should_save: bool) -> None:
        self.job = job
        self.should_save = should_save
        self.parser = RowParser(job)
        self.report = Report(self.parser)
        if should_save and job.report:
            # A run that edits any other machine differs from the preview, and is rolled back.
            lock_machines(job.report["edited_machine_ids"])
            # Forecasts need the threshold and the time zone as they are under the locks.
            job.organization.refresh_from_db()
        self.groups_by_name = self._group_rows()
        self.machines = NameIndex(self._load_named_machines(), Field.MACHINE)
        self.products = ProductIndex(job.organization.product_set.all())
        self.warehouses = NameIndex(job.organization.warehouse_set.all(), Field.WAREHOUSE)
        self.changed_machine_ids: list[UUID] = []

    def process_rows(self) -> Report:
        groups = list(self.groups_by_name.values())
        for start in range(0, len(groups), MACHINES_PER_BATCH):
            drafts = self._merge_batch(groups[start : start + MACHINES_PER_BATCH])
            if self.should_save:
                self._save_drafts([draft for draft in drafts if draft.is_changed])
            set_progress(self.job, self.report.row_counts.total(), self.job.row_count)
        self.report.totals.added_product_count = len(self.products.added_records)
        self.report.totals.added_warehouse_count = len(self.warehouses.added_records)
        if self.should_save:
            self._publish_records()
        return self.report

    def _group_rows(self) -> dict[str, MachineRows]:
        """Group by machine name. A slot's row without one continues the machine above it."""
        groups: dict[str, MachineRows] = {}
        name = ""
        for row in unpack_rows(self.job.packed_rows):
            inherited_name = name if self.parser.get_text(row, Field.SLOT) else ""
            name = self.parser.get_text(row, Field.MACHINE) or inherited_name
            group = groups.setdefault(normalize_name(name), MachineRows(name, []))
            # Most cells repeat, so interning them cuts the memory of a large file by two thirds.
            group.rows.append(NumberedRow(row.number, list(map(sys.intern, row.cells))))
            if len(groups) > MAX_RECORD_COUNT:
                raise JobError(JobErrorCode.TOO_MANY_RECORDS)
        return groups

    def _load_named_machines(self) -> list[Machine]:
        machines = self.job.organization.machine_set
        stored_names = machines.values_list("name", flat=True)
        names = [name for name in stored_names if normalize_name(name) in self.groups_by_name]
        return list(machines.filter(name__in=names).select_related("warehouse"))

    def _resolve_machine(self, name: str) -> Machine:
        if not name:
            raise RowError(RowErrorCode.MISSING_VALUE, Field.MACHINE)
        self.parser.parse_text(name, Field.MACHINE)
        machine = self.machines.find_by_name(name)
        return machine or Machine(organization_id=self.job.organization_id, name=name)

    def _merge_batch(self, groups: list[MachineRows]) -> list[MachineDraft]:
        groups_by_machine = {}
        for group in groups:
            try:
                groups_by_machine[self._resolve_machine(group.name)] = group
            except RowError as error:
                for row in group.rows:
                    self.report.add_refusal(row, self._get_label(group, row), error)

        drafts = self._load_drafts(list(groups_by_machine))
        totals = self.report.totals
        for draft, group in zip(drafts, groups_by_machine.values(), strict=True):
            for row in group.rows:
                self.report.process_row(row, self._get_label(group, row), draft.merge_values)
            totals.added_machine_count += draft.is_new and draft.is_changed
            totals.added_slot_count += len(draft.slots.added_slots)
            totals.kept_product_count += draft.slots.kept_product_count
            if draft.is_changed and not draft.is_new:
                self.report.edited_machine_ids.append(str(draft.machine.id))
        return drafts

    def _get_label(self, group: MachineRows, row: NumberedRow) -> str:
        return " · ".join(filter(None, [group.name, self.parser.get_text(row, Field.SLOT)]))

    def _load_drafts(self, machines: list[Machine]) -> list[MachineDraft]:
        machine_ids = [machine.id for machine in machines]
        slots: defaultdict[UUID, list[Slot]] = defaultdict(list)
        for slot in Slot.objects.filter(machine_id__in=machine_ids, archived=False):
            slots[slot.machine_id].append(slot)
        prices: defaultdict[UUID | None, dict[UUID, Decimal | None]] = defaultdict(dict)
        records = PriceRecord.objects.filter(machine_id__in=machine_ids)
        for record in filter_current_overrides(records):
            prices[record.machine_id][record.product_id] = record.price
        return [
            MachineDraft(
                machine,
                SlotsDraft(self.job, machine, self.products, slots[machine.id], prices[machine.id]),
                self.warehouses,
                self.job.default_warehouse_name,
            )
            for machine in machines
        ]

    def _save_drafts(self, drafts: list[MachineDraft]) -> None:
        for draft in drafts:
            slots = draft.slots.slots_by_code.values()
            set_forecast(machine=draft.machine, slots=slots, organization=self.job.organization)
            self.changed_machine_ids.append(draft.machine.id)
        Machine.objects.bulk_create(
            [draft.machine for draft in drafts],
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=[*MACHINE_ATTRIBUTES.values(), *FORECAST_FIELDS],
        )
        insert_rows(Slot, [slot for draft in drafts for slot in draft.slots.added_slots])
        edited_slots = [slot for draft in drafts for slot in draft.slots.edited_slots]
        update_rows(Slot, edited_slots, EDITABLE_SLOT_FIELDS)
        CapacityChange.objects.bulk_create(
            change for draft in drafts for change in draft.slots.capacity_changes
        )
        PriceRecord.objects.bulk_create(
            record for draft in drafts for record in draft.slots.price_records
        )

    def _publish_records(self) -> None:
        # Foreign keys are deferred, so these can follow the machines and slots that refer to them.
        warehouses = Warehouse.objects.bulk_create(self.warehouses.added_records)
        products = Product.objects.bulk_create(self.products.added_records)
        PriceRecord.objects.bulk_create(map(build_price_record, products))
        # Checking them takes seconds, and at the commit it would prolong the organization's lock.
        connection.check_constraints()
        publish_changes(
            self.job.organization_id,
            Warehouse.objects.filter(id__in=[warehouse.id for warehouse in warehouses]),
            Product.objects.filter(id__in=[product.id for product in products]),
            Machine.objects.filter(id__in=self.changed_machine_ids),
        )
