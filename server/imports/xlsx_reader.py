import re
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from io import BytesIO
from zipfile import ZipFile, ZipInfo

import openpyxl
from openpyxl.utils.escape import unescape
from openpyxl.worksheet._read_only import ReadOnlyWorksheet

from imports import limits
from imports.cells import AMBIGUOUS_NUMBER
from imports.errors import JobError, JobErrorCode
from imports.sheets import Sheet

ZIP_SIGNATURE = b"PK\x03\x04"
# The last row that the XLSX format allows.
MAX_ROW_NUMBER = 1_048_576


@contextmanager
def _convert_parser_errors() -> Iterator[None]:
    """Refuse a damaged workbook, for which zipfile and openpyxl raise many unrelated errors."""
    try:
        yield
    except JobError:
        raise
    except Exception as error:
        raise JobError(JobErrorCode.UNREADABLE_FILE) from error


def open_xlsx_sheets(content: bytes) -> list[Sheet]:
    with _convert_parser_errors():
        archive = ZipFile(BytesIO(content))
        _check_expanded_size(archive)
        row_count = _estimate_row_count(archive)
        workbook = openpyxl.load_workbook(
            BytesIO(content), read_only=True, data_only=True, keep_links=False
        )
    return [
        Sheet(worksheet.title, partial(_iterate_rows, worksheet), row_count, is_delimited=False)
        for worksheet in workbook.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _is_overcompressed(part: ZipInfo) -> bool:
    return part.file_size > max(part.compress_size * limits.MAX_COMPRESSION_RATIO, limits.MEGABYTE)


def _check_expanded_size(archive: ZipFile) -> None:
    """Check the sizes that the archive declares. zipfile never expands a part beyond its own."""
    parts = [part for part in archive.infolist() if not part.filename.startswith("xl/media/")]
    total_bytes = sum(part.file_size for part in parts)
    worksheet_bytes = sum(
        part.file_size
        for part in parts
        if part.filename.startswith(("xl/worksheets/", "xl/calcChain"))
    )
    if (
        worksheet_bytes > limits.MAX_WORKSHEET_BYTES
        or total_bytes - worksheet_bytes > limits.MAX_SHARED_PART_BYTES
        or any(map(_is_overcompressed, parts))
    ):
        raise JobError(JobErrorCode.FILE_TOO_LARGE)


def _estimate_row_count(archive: ZipFile) -> int:
    """Count the rows of the largest part without parsing it, which would take 100 times longer."""
    largest_part = max(archive.infolist(), key=lambda part: part.file_size)
    with archive.open(largest_part) as stream:
        chunks = iter(partial(stream.read, limits.MEGABYTE), b"")
        return sum(chunk.count(b"</row>") for chunk in chunks)


def _iterate_rows(worksheet: ReadOnlyWorksheet) -> Iterator[list[str]]:
    with _convert_parser_errors():
        # Some programs declare a wrong size, which would cut off rows.
        worksheet.reset_dimensions()
        for cells in worksheet.iter_rows(max_row=MAX_ROW_NUMBER):
            yield [
                _format_number(cell.value, cell.number_format)
                if isinstance(cell.value, int | float)
                else unescape(str(cell.value or ""))
                for cell in cells[: limits.MAX_COLUMN_COUNT]
            ]


def _format_number(number: float, number_format: str) -> str:
    # Spreadsheets keep 15 digits, so a longer barcode is lost and comes out in scientific notation.
    text = f"{number:.15g}"
    if text.isdigit() and re.fullmatch("0+", number_format):
        return text.zfill(len(number_format))
    # A stored number has one reading. A fourth decimal preserves that in its text.
    return f"{text}0" if AMBIGUOUS_NUMBER.fullmatch(text) else text
