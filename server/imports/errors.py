from django.db import models

from imports.fields import Field


class JobErrorCode(models.TextChoices):
    UNREADABLE_FILE = "unreadable_file"
    UNBALANCED_QUOTE = "unbalanced_quote"
    NO_ROWS = "no_rows"
    FILE_TOO_LARGE = "file_too_large"
    TOO_MANY_ROWS = "too_many_rows"
    TOO_MANY_RECORDS = "too_many_records"
    PREVIEW_OUTDATED = "preview_outdated"
    SERVER_ERROR = "server_error"


class RowErrorCode(models.TextChoices):
    MISSING_VALUE = "missing_value"
    TOO_LONG = "too_long"
    INVALID_NUMBER = "invalid_number"
    AMBIGUOUS_NUMBER = "ambiguous_number"
    OUT_OF_RANGE = "out_of_range"
    EXCEEDS_CAPACITY = "exceeds_capacity"
    INVALID_BARCODE = "invalid_barcode"
    SCIENTIFIC_NOTATION = "scientific_notation"
    FORMULA_ERROR = "formula_error"
    EXTRA_CELLS = "extra_cells"
    TOTALS_ROW = "totals_row"
    CONFLICTING_ROWS = "conflicting_rows"
    DUPLICATE_BARCODE = "duplicate_barcode"
    AMBIGUOUS_NAME = "ambiguous_name"
    ARCHIVED_RECORD = "archived_record"
    UNKNOWN_PRODUCT = "unknown_product"
    DUPLICATE_SLOT = "duplicate_slot"
    TOO_MANY_SLOTS = "too_many_slots"


class JobError(Exception):
    """The whole file is refused."""

    def __init__(self, code: JobErrorCode, row_number: int | None = None) -> None:
        super().__init__(code, row_number)
        self.code = code
        self.row_number = row_number


class RowError(Exception):
    """One row is refused. Raise it before the row changes any record."""

    def __init__(self, code: RowErrorCode, field: Field | None = None) -> None:
        super().__init__(code, field)
        self.code = code
        self.field = field
