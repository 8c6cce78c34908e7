"""Reads a CSV or XLSX file once into compressed rows of clean text, which each run unpacks."""

import gzip
import json
import re
import unicodedata
from collections import Counter
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from itertools import islice, zip_longest
from typing import TypedDict

from imports import limits
from imports.csv_reader import open_csv_sheets
from imports.errors import JobError, JobErrorCode
from imports.fields import NAME_FIELD_BY_KIND
from imports.header import NumberedRow, find_header, score_header
from imports.progress import ProgressCallback
from imports.sheets import Sheet
from imports.xlsx_reader import ZIP_SIGNATURE, open_xlsx_sheets

# The header must be among this many non-empty rows.
LEADING_ROW_COUNT = 30
PROGRESS_INTERVAL_ROWS = 2000
MAX_COLUMN_TEXT_LENGTH = 80
WORD_CHARACTER = re.compile(r"[^\W_]")
CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f-\x9f\u200b\ud800-\udfff\ufeff]")


class Column(TypedDict):
    title: str
    example: str


@dataclass(frozen=True)
class Table:
    sheet_name: str
    columns: list[Column]
    packed_rows: bytes
    row_count: int


def read_table(content: bytes, kind: str, report_progress: ProgressCallback) -> Table:
    open_sheets = open_xlsx_sheets if content.startswith(ZIP_SIGNATURE) else open_csv_sheets
    sheet = max(open_sheets(content), key=lambda sheet: _score_sheet(sheet, kind), default=None)
    leading_rows = list(islice(_iterate_clean_rows(sheet), LEADING_ROW_COUNT)) if sheet else []
    if not sheet or not leading_rows:
        raise JobError(JobErrorCode.NO_ROWS)
    header = find_header(leading_rows, kind)
    if sheet.estimated_row_count - header.number > limits.MAX_ROW_COUNT:
        raise JobError(JobErrorCode.TOO_MANY_ROWS)

    packed_rows, row_count = _pack_rows(sheet, header, report_progress)
    if row_count == 0:
        raise JobError(JobErrorCode.NO_ROWS)
    return Table(sheet.name, _describe_columns(header, packed_rows), packed_rows, row_count)


def unpack_rows(packed_rows: bytes | memoryview) -> Iterator[NumberedRow]:
    with gzip.open(BytesIO(packed_rows), "rt", encoding="ascii") as lines:
        for line in lines:
            yield NumberedRow(*json.loads(line))


def clean_text(text: str) -> str:
    """Compose accents, and reduce each run of spaces and control characters to one space."""
    return " ".join(CONTROL_CHARACTERS.sub(" ", unicodedata.normalize("NFC", text)).split())


def _iterate_clean_rows(sheet: Sheet) -> Iterator[NumberedRow]:
    for number, raw_cells in enumerate(sheet.iterate_rows(), start=1):
        cells = [clean_text(cell) for cell in raw_cells[: limits.MAX_COLUMN_COUNT]]
        # A row without a letter or a digit is empty, or a divider such as "-----".
        if any(map(WORD_CHARACTER.search, cells)):
            yield NumberedRow(number, cells)


def _score_sheet(sheet: Sheet, kind: str) -> tuple[int, ...]:
    """Prefer a sheet named after the kind, then known titles, then the most rows of one width."""
    rows = []
    # The wrong delimiter makes quotes look unbalanced. The right one raises again when it is read.
    with suppress(JobError):
        for row in islice(_iterate_clean_rows(sheet), LEADING_ROW_COUNT):
            rows.append(row)
    if not rows:
        return ()
    is_named_after_kind = NAME_FIELD_BY_KIND[kind] in sheet.name.casefold()
    known_title_count, *header_score = max(score_header(row, kind) for row in rows)
    row_counts_by_width = Counter(len(row.cells) for row in rows if len(row.cells) > 1)
    aligned_row_count = max(row_counts_by_width.values(), default=0)
    return (is_named_after_kind, known_title_count, aligned_row_count, *header_score)


def _pack_rows(
    sheet: Sheet, header: NumberedRow, report_progress: ProgressCallback
) -> tuple[bytes, int]:
    """Return the rows below header as compressed JSON lines, and their count."""
    buffer = BytesIO()
    row_count = cell_count = character_count = 0
    with gzip.open(buffer, "wt", compresslevel=1, encoding="ascii") as lines:
        for number, cells in _iterate_clean_rows(sheet):
            if number <= header.number or cells == header.cells:
                continue
            if not sheet.is_delimited:
                cells = cells[: len(header.cells)]
            row_count += 1
            cell_count += len(cells)
            character_count += sum(map(len, cells))
            if row_count > limits.MAX_ROW_COUNT:
                raise JobError(JobErrorCode.TOO_MANY_ROWS)
            if cell_count > limits.MAX_CELL_COUNT or character_count > limits.MAX_CHARACTER_COUNT:
                raise JobError(JobErrorCode.FILE_TOO_LARGE)
            lines.write(json.dumps([number, cells]) + "\n")
            if row_count % PROGRESS_INTERVAL_ROWS == 0:
                report_progress(row_count, sheet.estimated_row_count)
    return buffer.getvalue(), row_count


def _describe_columns(header: NumberedRow, packed_rows: bytes) -> list[Column]:
    sample_rows = [row.cells for row in islice(unpack_rows(packed_rows), LEADING_ROW_COUNT)]
    cells_by_column = list(zip_longest(header.cells, *sample_rows, fillvalue=""))
    return [
        Column(
            title=title[:MAX_COLUMN_TEXT_LENGTH],
            example=next(filter(None, cells), "")[:MAX_COLUMN_TEXT_LENGTH],
        )
        for title, *cells in cells_by_column[: len(header.cells)]
    ]
