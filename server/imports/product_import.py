from uuid import UUID

from catalog.models import PriceRecord, Product
from catalog.services import build_price_record
from imports.attributes import select_values, update_record
from imports.errors import JobError, JobErrorCode, RowError, RowErrorCode
from imports.fields import Field
from imports.indexes import ProductIndex, normalize_name
from imports.limits import MAX_RECORD_COUNT
from imports.models import ImportJob
from imports.progress import set_progress
from imports.report import Report, RowEffect
from imports.rows import RowParser, RowValues, check_consistent, require_fields
from imports.table import unpack_rows
from sync.versioning import publish_changes

BATCH_SIZE = 1000
PRODUCT_ATTRIBUTES = {
    Field.PRICE: "price",
    Field.COST: "cost",
    Field.CASE_SIZE: "case_size",
    Field.BARCODE: "barcode",
}


class ProductImport:
    """One run over a file with one row a product."""

    def __init__(self, job: ImportJob, *, should_save: bool) -> None:
        self.job = job
        self.should_save = should_save
        self.parser = RowParser(job)
        self.report = Report(self.parser)
        products = Product.objects.filter(organization_id=job.organization_id).order_by("id")
        self.products = ProductIndex(
            products.select_for_update(no_key=True) if should_save else products
        )
        self.file_values: dict[UUID, RowValues] = {}
        self.file_names: dict[UUID, str] = {}
        self.changed_products: set[Product] = set()
        self.repriced_products: set[Product] = set()

    def process_rows(self) -> Report:
        if self.job.row_count > MAX_RECORD_COUNT:
            raise JobError(JobErrorCode.TOO_MANY_RECORDS)
        for index, row in enumerate(unpack_rows(self.job.packed_rows)):
            if index % BATCH_SIZE == 0:
                set_progress(self.job, index, self.job.row_count)
            label = self.parser.get_text(row, Field.PRODUCT)
            self.report.process_row(row, label, self._merge_values)
        self.report.totals.added_product_count = len(self.products.added_records)
        if self.should_save:
            self._save_products()
        return self.report

    def _merge_values(self, values: RowValues) -> RowEffect:
        product = self.products.find_product(values)
        is_added = product is None
        if product is None:
            values = {Field.PRICE: self.job.default_price} | values
            require_fields(values, Field.PRODUCT, Field.PRICE)
            product = Product(organization_id=self.job.organization_id, name=values[Field.PRODUCT])
            self.products.add_record(product)
        name = normalize_name(values.get(Field.PRODUCT, ""))
        if name and self.file_names.setdefault(product.id, name) != name:
            raise RowError(RowErrorCode.DUPLICATE_BARCODE, Field.BARCODE)

        values = select_values(values, PRODUCT_ATTRIBUTES)
        if product.barcode is not None:
            # The row's barcode can differ only in leading zeros, which a spreadsheet may have lost.
            values.pop(Field.BARCODE, None)
        earlier_values = self.file_values.setdefault(product.id, {})
        check_consistent(values, earlier_values)
        earlier_values.update(values)

        changes = update_record(product, values, PRODUCT_ATTRIBUTES)
        for change in changes:
            self.changed_products.add(product)
            if change.field == Field.BARCODE:
                self.products.index_barcode(product)
            elif change.field in (Field.PRICE, Field.COST):
                self.repriced_products.add(product)
        return RowEffect(is_added, changes)

    def _save_products(self) -> None:
        Product.objects.bulk_create(
            self.changed_products,
            batch_size=BATCH_SIZE,
            update_conflicts=True,
            unique_fields=["id"],
            update_fields=list(PRODUCT_ATTRIBUTES.values()),
        )
        PriceRecord.objects.bulk_create(
            map(build_price_record, self.repriced_products), batch_size=BATCH_SIZE
        )
        changed_ids = [product.id for product in self.changed_products]
        publish_changes(self.job.organization_id, Product.objects.filter(id__in=changed_ids))
