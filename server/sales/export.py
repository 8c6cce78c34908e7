"""Sales as CSV, one row for each visit line."""

import csv
import io
from collections import defaultdict
from collections.abc import Iterable, Iterator
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import F, OuterRef, Q, Subquery

from core.serializers import format_money
from machines.models import Slot
from sales.filters import SalesFilter
from visits.models import VisitLine

VISITS_PER_CHUNK = 100
# Excel reads a CSV file as UTF-8 only after this mark.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n")

VISIT_COLUMNS = ["Date", "Time", "Machine", "Driver", "Visit type"]
LINE_COLUMNS = [
    "Slot",
    "Product",
    "Units sold",
    "Unit price",
    "Revenue",
    "Unit cost",
    "Gross profit",
    "Counted",
    "Removed",
    "Filled",
    "Swapped to",
    "Waste reason",
    "Waste units",
    "Waste cost",
]
HEADER = [*VISIT_COLUMNS, *LINE_COLUMNS, "Cash collected", "Currency", "Visit ID"]

Cells = list[object]
# A row of values_list(named=True). Django creates its class at run time.
NamedRow = Any


def generate_csv_chunks(sales_filter: SalesFilter) -> Iterator[str]:
    """Yield the file in time order. No cursor or transaction stays open between two chunks."""
    yield BYTE_ORDER_MARK + _format_csv([HEADER])
    for visits in _generate_visit_batches(sales_filter):
        line_cells = _load_line_cells(sales_filter, visits)
        yield _format_csv(
            row
            for visit in visits
            for row in _generate_visit_rows(sales_filter, visit, line_cells[visit.id])
        )


def _generate_visit_batches(sales_filter: SalesFilter) -> Iterator[list[NamedRow]]:
    sort_key = ["local_date", "completed_at", "id"]
    visits = (
        sales_filter.select_visits()
        .annotate(machine_name=F("machine__name"), driver_name=F("driver__display_name"))
        .order_by(*sort_key)
        .values_list(*sort_key, "machine_name", "driver_name", "kind", "cash_collected", named=True)
    )
    remaining_visits = visits
    while batch := list(remaining_visits[:VISITS_PER_CHUNK]):
        yield batch
        last = batch[-1]
        remaining_visits = visits.filter(
            Q(local_date__gt=last.local_date)
            | Q(completed_at__gt=last.completed_at)
            | Q(completed_at=last.completed_at, id__gt=last.id),
            local_date__gte=last.local_date,
        )


def _load_line_cells(sales_filter: SalesFilter, visits: list[NamedRow]) -> dict[UUID, list[Cells]]:
    visit_ids = [visit.id for visit in visits]
    # For a join, PostgreSQL would hash all slots of the fleet again in every chunk.
    slot_code = Subquery(Slot.objects.filter(id=OuterRef("slot_id")).values("code"))
    lines = VisitLine.objects.filter(visit_id__in=visit_ids).annotate(code=slot_code)
    if sales_filter.product:
        # Without the dates, every chunk would read the product's whole index.
        dates = (visits[0].local_date, visits[-1].local_date)
        lines = lines.filter(sold_product=sales_filter.product, local_date__range=dates)
    # Tuples load several times faster than model instances.
    line_tuples = lines.order_by("id").values_list(
        *["visit_id", "code", "sold_product__name", "product__name", "is_swap"],
        *["units_sold", "unit_price", "revenue", "unit_cost", "cost_of_sales"],
        *["counted", "removed", "filled", "removal_reason", "waste_units", "waste_cost"],
        named=True,
    )
    cells_by_visit_id = defaultdict(list)
    for line in line_tuples:
        cells_by_visit_id[line.visit_id].append(_build_line_cells(line))
    return cells_by_visit_id


def _build_line_cells(line: NamedRow) -> Cells:
    has_cost = line.unit_cost is not None
    return [
        _escape_formula(line.code),
        _escape_formula(line.sold_product__name),
        line.units_sold,
        format_money(line.unit_price),
        format_money(line.revenue),
        format_money(line.unit_cost) if has_cost else "",
        format_money(line.revenue - line.cost_of_sales) if has_cost else "",
        line.counted,
        line.removed,
        line.filled,
        _escape_formula(line.product__name) if line.is_swap else "",
        line.removal_reason,
        line.waste_units,
        format_money(line.waste_cost) if has_cost else "",
    ]


def _generate_visit_rows(
    sales_filter: SalesFilter, visit: NamedRow, line_cells: list[Cells]
) -> Iterator[Cells]:
    """Yield the visit's rows. Only the first has its cash, so that the column can be summed."""
    organization = sales_filter.member.organization
    visit_cells = [
        visit.local_date.isoformat(),
        f"{visit.completed_at.astimezone(ZoneInfo(organization.time_zone)):%H:%M}",
        _escape_formula(visit.machine_name),
        _escape_formula(visit.driver_name or ""),
        visit.kind,
    ]
    has_cash = visit.cash_collected is not None and sales_filter.product is None
    cash = format_money(visit.cash_collected) if has_cash else ""
    if has_cash and not line_cells:
        line_cells = [[""] * len(LINE_COLUMNS)]
    visit_id = str(visit.id)
    for index, cells in enumerate(line_cells):
        yield [*visit_cells, *cells, cash if index == 0 else "", organization.currency, visit_id]


def _escape_formula(text: str) -> str:
    """Prefix an apostrophe to text that a spreadsheet would evaluate."""
    return f"'{text}" if text.startswith(FORMULA_PREFIXES) else text


def _format_csv(rows: Iterable[Iterable[object]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()
