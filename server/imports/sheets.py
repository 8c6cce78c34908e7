"""What the readers of both file formats provide."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass


@dataclass(frozen=True)
class Sheet:
    """One way to read a file: a workbook's worksheet, or a CSV file with one of the delimiters."""

    name: str
    # Yields every row from the first, including empty ones, as cells of text.
    iterate_rows: Callable[[], Iterator[list[str]]]
    estimated_row_count: int
    # Whether a delimiter separates cells, so that an unquoted one shifts the cells after it.
    is_delimited: bool
