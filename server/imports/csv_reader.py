import csv
import io
from collections.abc import Iterator
from functools import partial

import charset_normalizer

from imports.errors import JobError, JobErrorCode
from imports.sheets import Sheet

# The first wins a tie. A comma is last, because it is also a decimal separator.
DELIMITERS = ";\t|,"
# A price list has too little prose to tell more code pages apart: "Reese's" with a curly
# apostrophe would be read as Baltic, and a pound sign as Japanese.
ENCODINGS = ["utf_8", "utf_16", "cp1252", "cp1251"]


def open_csv_sheets(content: bytes) -> list[Sheet]:
    match = charset_normalizer.from_bytes(content, cp_isolation=ENCODINGS).best()
    if match is None:
        raise JobError(JobErrorCode.UNREADABLE_FILE)
    utf8_content = str(match).encode()
    line_count = max(utf8_content.count(b"\n"), utf8_content.count(b"\r"))
    return [
        Sheet("", partial(_iterate_rows, utf8_content, delimiter), line_count, is_delimited=True)
        for delimiter in DELIMITERS
    ]


def _iterate_rows(utf8_content: bytes, delimiter: str) -> Iterator[list[str]]:
    # StringIO would take 4 bytes a character.
    lines = io.TextIOWrapper(io.BytesIO(utf8_content), encoding="utf-8", newline="")
    row_number = 1
    try:
        # Without strict, an unclosed quote silently joins all later rows into one cell.
        for cells in csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True):
            yield cells
            row_number += 1
    except csv.Error as error:
        raise JobError(JobErrorCode.UNBALANCED_QUOTE, row_number) from error
