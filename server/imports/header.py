"""Finds a sheet's header row and assigns its columns to fields."""

import re
from collections.abc import Sequence
from typing import NamedTuple, TypedDict

from imports.fields import TITLES_BY_KIND

# A number, with a currency sign or a short unit: "$1.50", "3,50 zł", "12 pcs".
NUMERIC_CELL = re.compile(r"\W*\d[\d\W]*(\w{1,3}\.?)?")


class NumberedRow(NamedTuple):
    # Starts at 1, as in a spreadsheet.
    number: int
    cells: list[str]


class Assignment(TypedDict):
    field: str
    # The cells of several columns are joined with a space.
    column_indexes: list[int]


def _normalize_title(title: str) -> str:
    """Drop case, spacing, punctuation, and a currency in parentheses."""
    return re.sub(r"\(.{1,3}\)|[\W_]", "", title.casefold())


def assign_columns(titles: Sequence[str], kind: str) -> list[Assignment]:
    normalized_titles = [_normalize_title(title) for title in titles]
    assignments = []
    for field, usual_titles in TITLES_BY_KIND[kind].items():
        for title in map(_normalize_title, usual_titles.split(",")):
            if title in normalized_titles:
                column_indexes = [normalized_titles.index(title)]
                assignments.append(Assignment(field=field, column_indexes=column_indexes))
                break
    return assignments


def score_header(row: NumberedRow, kind: str) -> tuple[int, int, int]:
    """Return a sort key that is greater the more the row resembles a header.

    One known title is weak evidence, since a heading above the table can be "Product" too.
    """
    known_count = len(assign_columns(row.cells, kind))
    text_count = sum(1 for cell in row.cells if cell and not NUMERIC_CELL.fullmatch(cell))
    return (known_count if known_count > 1 else 0, text_count, known_count)


def find_header(leading_rows: Sequence[NumberedRow], kind: str) -> NumberedRow:
    """Return the header among a sheet's first rows, or a blank row 0 if they are all data."""
    header = max(leading_rows, key=lambda row: score_header(row, kind))
    has_number = any(NUMERIC_CELL.fullmatch(cell) for cell in header.cells)
    if has_number and not assign_columns(header.cells, kind):
        return NumberedRow(0, [""] * max(len(row.cells) for row in leading_rows))
    return header
