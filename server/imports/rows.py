"""Turns a row's cells into typed values, by a job's column assignments."""

import re
from collections.abc import Callable
from functools import lru_cache, partial
from typing import Any

from catalog.models import MAX_CASE_SIZE
from core.models import NAME_MAX_LENGTH
from imports import cells
from imports.errors import RowError, RowErrorCode
from imports.fields import NAME_FIELD_BY_KIND, Field
from imports.header import NumberedRow
from imports.models import ImportJob
from machines.models import (
    ACCESS_NOTES_MAX_LENGTH,
    LOCATION_MAX_LENGTH,
    MAX_CAPACITY,
    MAX_SERVICE_INTERVAL_DAYS,
    SLOT_CODE_MAX_LENGTH,
)

# A row's parsed cells, each of its parser's type. A blank cell has no entry.
RowValues = dict[Field, Any]

BLANK_CELLS = {"", "-", "\N{EN DASH}", "\N{EM DASH}", "n/a", "N/A", "NULL"}
FORMULA_ERROR = re.compile(r"#(N/A|[A-Z/0]+[!?]|##+)")
TOTALS_LABEL = re.compile(r"((grand |sub)?totals?|sum):?", re.IGNORECASE)
# One row a slot repeats most cells many times.
PARSER_CACHE_SIZE = 4096

PARSER_BY_FIELD: dict[Field, Callable[[str], Any]] = {
    Field.PRODUCT: partial(cells.parse_text, max_length=NAME_MAX_LENGTH),
    Field.BARCODE: cells.parse_barcode,
    Field.CASE_SIZE: partial(cells.parse_integer, minimum=1, maximum=MAX_CASE_SIZE),
    Field.MACHINE: partial(cells.parse_text, max_length=NAME_MAX_LENGTH),
    Field.LOCATION: partial(cells.parse_text, max_length=LOCATION_MAX_LENGTH),
    Field.ACCESS_NOTES: partial(cells.parse_text, max_length=ACCESS_NOTES_MAX_LENGTH),
    Field.WAREHOUSE: partial(cells.parse_text, max_length=NAME_MAX_LENGTH),
    Field.SERVICE_INTERVAL: partial(
        cells.parse_integer, minimum=1, maximum=MAX_SERVICE_INTERVAL_DAYS, unit_pattern="days?|d"
    ),
    Field.COORDINATES: cells.parse_coordinates,
    Field.LATITUDE: partial(cells.parse_degrees, limit=90),
    Field.LONGITUDE: partial(cells.parse_degrees, limit=180),
    Field.SLOT: partial(cells.parse_code, max_length=SLOT_CODE_MAX_LENGTH),
    Field.CAPACITY: partial(cells.parse_integer, minimum=1, maximum=MAX_CAPACITY),
    Field.PAR: partial(cells.parse_integer, minimum=0, maximum=MAX_CAPACITY),
    Field.LEVEL: partial(cells.parse_integer, minimum=0, maximum=MAX_CAPACITY),
}


class RowParser:
    def __init__(self, job: ImportJob) -> None:
        self.name_field = NAME_FIELD_BY_KIND[job.kind]
        self.column_count = len(job.columns)
        self.column_indexes = {
            Field(assignment["field"]): assignment["column_indexes"]
            for assignment in job.assignments
        }
        parse_money = partial(
            cells.parse_money,
            currency=job.organization.currency,
            decimal_separator=job.decimal_separator,
        )
        self.parsers = PARSER_BY_FIELD | {Field.PRICE: parse_money, Field.COST: parse_money}
        self.parse_text = lru_cache(PARSER_CACHE_SIZE)(self._parse_text)

    def get_text(self, row: NumberedRow, field: Field) -> str:
        texts = []
        for index in self.column_indexes.get(field, ()):
            if index < len(row.cells) and row.cells[index] not in BLANK_CELLS:
                texts.append(row.cells[index])
        return " ".join(texts)

    def parse_row(self, row: NumberedRow) -> RowValues:
        # An unquoted "1,50" shifts the later cells, even if the one that overflows is blank.
        if len(row.cells) > self.column_count:
            raise RowError(RowErrorCode.EXTRA_CELLS)
        if TOTALS_LABEL.fullmatch(self.get_text(row, self.name_field)):
            raise RowError(RowErrorCode.TOTALS_ROW)
        return {
            field: value
            for field in self.column_indexes
            if (value := self.parse_text(self.get_text(row, field), field)) != ""
        }

    def _parse_text(self, text: str, field: Field) -> Any:
        if not text:
            return ""
        if FORMULA_ERROR.fullmatch(text):
            raise RowError(RowErrorCode.FORMULA_ERROR, field)
        try:
            return self.parsers[field](text)
        except RowError as error:
            raise RowError(error.code, field) from None


def require_fields(values: RowValues, *fields: Field) -> None:
    for field in fields:
        if values.get(field) is None:
            raise RowError(RowErrorCode.MISSING_VALUE, field)


def check_consistent(values: RowValues, earlier_values: RowValues) -> None:
    """Refuse values that contradict those of an earlier row about the same record."""
    for field, value in values.items():
        if earlier_values.get(field, value) != value:
            raise RowError(RowErrorCode.CONFLICTING_ROWS, field)
