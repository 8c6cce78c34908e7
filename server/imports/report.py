"""What a run of an import did, or would do, with each row."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Any, NamedTuple

from django.db import models
from django.utils.text import Truncator

from catalog.models import Product, Warehouse
from core.serializers import format_money
from imports.errors import RowError
from imports.fields import Field
from imports.header import NumberedRow
from imports.limits import MAX_LISTED_ROW_COUNT
from imports.rows import RowParser, RowValues

MAX_TEXT_LENGTH = 140


class RowOutcome(models.TextChoices):
    ADDED = "added"
    CHANGED = "changed"
    UNCHANGED = "unchanged"
    REFUSED = "refused"


class Change(NamedTuple):
    field: Field
    old_value: object
    new_value: object


class RowEffect(NamedTuple):
    is_added: bool
    changes: list[Change]

    @property
    def outcome(self) -> RowOutcome:
        if self.is_added:
            return RowOutcome.ADDED
        return RowOutcome.CHANGED if self.changes else RowOutcome.UNCHANGED


@dataclass
class Totals:
    added_product_count: int = 0
    added_warehouse_count: int = 0
    added_machine_count: int = 0
    added_slot_count: int = 0
    # Visited slots whose row names another product, which an import never applies.
    kept_product_count: int = 0


def list_changes(old_values: RowValues, new_values: RowValues) -> list[Change]:
    return [
        Change(field, old_values.get(field), value)
        for field, value in new_values.items()
        if value != old_values.get(field)
    ]


def _format_value(value: object) -> str:
    if isinstance(value, Product | Warehouse):
        return value.name
    if isinstance(value, Decimal):
        return format_money(value)
    return "" if value is None else Truncator(str(value)).chars(MAX_TEXT_LENGTH)


def _format_change(change: Change) -> dict[str, str]:
    return {
        "field": change.field,
        "old_value": _format_value(change.old_value),
        "new_value": _format_value(change.new_value),
    }


class Report:
    def __init__(self, parser: RowParser) -> None:
        self.parser = parser
        self.totals = Totals()
        self.row_counts: Counter[str] = Counter()
        self.listed_rows: list[dict[str, Any]] = []
        # The stored machines that the file changes, which are the only ones that applying it locks.
        self.edited_machine_ids: list[str] = []

    def process_row(
        self, row: NumberedRow, label: str, merge_values: Callable[[RowValues], RowEffect]
    ) -> None:
        """Parse row, pass its values to merge_values, and record the effect or the refusal."""
        try:
            effect = merge_values(self.parser.parse_row(row))
        except RowError as error:
            self.add_refusal(row, label, error)
        else:
            self._add_row(row, label, effect.outcome, changes=effect.changes)

    def add_refusal(self, row: NumberedRow, label: str, error: RowError) -> None:
        text = self.parser.get_text(row, error.field) if error.field else ""
        cause = {"code": error.code, "field": error.field, "value": _format_value(text)}
        self._add_row(row, label, RowOutcome.REFUSED, cause=cause)

    def _add_row(
        self,
        row: NumberedRow,
        label: str,
        outcome: RowOutcome,
        changes: Sequence[Change] = (),
        cause: dict[str, Any] | None = None,
    ) -> None:
        self.row_counts[outcome] += 1
        if self.row_counts[outcome] <= MAX_LISTED_ROW_COUNT and outcome != RowOutcome.UNCHANGED:
            self.listed_rows.append(
                {
                    "number": row.number,
                    "outcome": outcome,
                    "name": _format_value(label),
                    "changes": [_format_change(change) for change in changes],
                    "cause": cause,
                }
            )

    def to_json(self) -> dict[str, Any]:
        return {
            "row_counts": {outcome: self.row_counts[outcome] for outcome in RowOutcome.values},
            "totals": vars(self.totals),
            "rows": sorted(self.listed_rows, key=lambda row: row["number"]),
            "edited_machine_ids": self.edited_machine_ids,
        }
