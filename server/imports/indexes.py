"""Finds the record that a row refers to, among stored records and those that the file adds."""

from collections import defaultdict
from collections.abc import Iterable
from functools import lru_cache
from typing import Generic, TypeVar
from uuid import UUID

from catalog.barcodes import pad_barcode
from catalog.models import Product, Warehouse
from imports.errors import JobError, JobErrorCode, RowError, RowErrorCode
from imports.fields import Field
from imports.limits import MAX_RECORD_COUNT
from imports.rows import PARSER_CACHE_SIZE, RowValues
from imports.table import clean_text
from machines.models import Machine

RecordT = TypeVar("RecordT", Product, Warehouse, Machine)


@lru_cache(PARSER_CACHE_SIZE)
def normalize_name(name: str) -> str:
    return clean_text(name).casefold()


class NameIndex(Generic[RecordT]):
    def __init__(self, records: Iterable[RecordT], name_field: Field) -> None:
        self.name_field = name_field
        self.added_records: list[RecordT] = []
        self.records_by_name: defaultdict[str, list[RecordT]] = defaultdict(list)
        for record in records:
            self._index_record(record)

    def find_by_name(self, name: str) -> RecordT | None:
        return self._select_match(self.records_by_name.get(normalize_name(name), []))

    def add_record(self, record: RecordT) -> bool:
        """Add an unsaved record, so that later rows find it. Return False if it is indexed."""
        if record in self.records_by_name[normalize_name(record.name)]:
            return False
        if len(self.added_records) >= MAX_RECORD_COUNT:
            raise JobError(JobErrorCode.TOO_MANY_RECORDS)
        self.added_records.append(record)
        self._index_record(record)
        return True

    def _index_record(self, record: RecordT) -> None:
        self.records_by_name[normalize_name(record.name)].append(record)

    def _select_match(self, candidates: list[RecordT]) -> RecordT | None:
        active_records = [record for record in candidates if not record.archived]
        if len(active_records) > 1:
            raise RowError(RowErrorCode.AMBIGUOUS_NAME, self.name_field)
        if candidates and not active_records:
            raise RowError(RowErrorCode.ARCHIVED_RECORD, self.name_field)
        return active_records[0] if active_records else None


class ProductIndex(NameIndex[Product]):
    def __init__(self, products: Iterable[Product]) -> None:
        self.products_by_id: dict[UUID | None, Product] = {}
        self.products_by_barcode: defaultdict[str, list[Product]] = defaultdict(list)
        super().__init__(products, Field.PRODUCT)

    def find_product(self, values: RowValues) -> Product | None:
        """Match by barcode, or else by name. A product with another barcode is another product."""
        name = values.get(Field.PRODUCT, "")
        if Field.BARCODE not in values:
            return self.find_by_name(name)
        if candidates := self.products_by_barcode.get(pad_barcode(values[Field.BARCODE])):
            return self._select_match(candidates)
        candidates = self.records_by_name.get(normalize_name(name), [])
        return self._select_match([product for product in candidates if product.barcode is None])

    def index_barcode(self, product: Product) -> None:
        if product.barcode is not None:
            self.products_by_barcode[pad_barcode(product.barcode)].append(product)

    def _index_record(self, record: Product) -> None:
        super()._index_record(record)
        self.products_by_id[record.id] = record
        self.index_barcode(record)
