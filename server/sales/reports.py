"""Sales reports. Each query sums the smallest table that can apply its filter and grouping."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.models import Exists, F, Q, QuerySet, Sum, Value

from accounts.models import Member, Organization
from catalog.models import Product
from core.models import create_money_field
from core.scoping import get_visible_rows
from machines.models import Machine
from sales.filters import SalesFilter
from sales.machine_totals import select_machine_totals, sum_cash
from visits.models import FIGURE_FIELDS, Correction, Visit, VisitKind

TOP_ROW_COUNT = 5
MAIN_FIGURE_FIELDS = ["revenue", "units_sold"]

# A row of values(), whose keys and value types depend on the query.
Row = dict[str, Any]


@dataclass(frozen=True, kw_only=True)
class SalesSummary:
    revenue: Decimal
    units_sold: int
    uncosted_revenue: Decimal
    cost_of_sales: Decimal
    waste_units: int
    waste_cost: Decimal
    cash_collected: Decimal | None
    previous_period: Row
    has_visits: bool
    is_repricing: bool
    daily_totals: list[Row]
    products: list[Row]
    machines: list[Row]

    @property
    def gross_profit(self) -> Decimal | None:
        """The profit of the sales whose cost is known, or None if there are none."""
        costed_revenue = self.revenue - self.uncosted_revenue
        return costed_revenue - self.cost_of_sales if costed_revenue or self.cost_of_sales else None

    @property
    def gross_margin_pct(self) -> int | None:
        costed_revenue = self.revenue - self.uncosted_revenue
        return round(100 - 100 * self.cost_of_sales / costed_revenue) if costed_revenue else None


def get_sales_summary(sales_filter: SalesFilter) -> SalesSummary:
    daily_totals = _list_daily_totals(sales_filter)
    totals: Row = {figure: sum(day[figure] for day in daily_totals) for figure in FIGURE_FIELDS}
    previous_rows = _select_total_rows(sales_filter.shift_to_previous_period())
    return SalesSummary(
        **totals,
        **_load_organization_flags(sales_filter.member),
        # No cash belongs to a product.
        cash_collected=None if sales_filter.product else sum_cash(sales_filter),
        previous_period=previous_rows.aggregate(**_build_sums(MAIN_FIGURE_FIELDS)),
        daily_totals=daily_totals,
        products=add_names(list(rank_products(sales_filter)[:TOP_ROW_COUNT]), Product),
        machines=add_names(list(rank_machines(sales_filter)[:TOP_ROW_COUNT]), Machine),
    )


def rank_products(sales_filter: SalesFilter) -> QuerySet[Any, Row]:
    """Return a row for each product with sales or waste, highest revenue first."""
    groups = (
        sales_filter.select_product_days().values(record_id=F("product_id"))
        if sales_filter.has_all_machines
        else sales_filter.select_lines().values(record_id=F("sold_product_id"))
    )
    rows = groups.annotate(**_build_sums([*MAIN_FIGURE_FIELDS, "waste_units"]))
    return _rank_rows(rows, "waste_units")


def rank_machines(sales_filter: SalesFilter) -> QuerySet[Any, Row]:
    """Return a row for each machine with sales or cash, highest revenue first."""
    if sales_filter.product is None:
        return _rank_rows(select_machine_totals(sales_filter), "cash_collected")
    groups = sales_filter.select_lines().values(record_id=F("machine_id"))
    rows = groups.annotate(
        **_build_sums(MAIN_FIGURE_FIELDS), cash_collected=Value(None, create_money_field())
    )
    return _rank_rows(rows, "cash_collected")


def add_names(rows: list[Row], model: type[Product | Machine]) -> list[Row]:
    """Name a page of ranked rows. A join in the ranking would run for every summed row."""
    records = model.objects.filter(id__in=[row["record_id"] for row in rows])
    name_by_id = dict(records.values_list("id", "name"))
    return [{**row, "name": name_by_id[row["record_id"]]} for row in rows]


def _rank_rows(rows: QuerySet[Any, Any], extra_field: str) -> QuerySet[Any, Row]:
    """Sort the rows that have sales or a positive extra_field, and omit the others."""
    is_listed = Q(units_sold__gt=0) | Q(**{f"{extra_field}__gt": 0})
    return rows.filter(is_listed).order_by("-revenue", "-units_sold", "record_id")


def _load_organization_flags(member: Member) -> Row:
    visits = get_visible_rows(Visit, member).exclude(kind=VisitKind.SKIPPED)
    corrections = get_visible_rows(Correction, member).filter(heartbeat_at__isnull=False)
    organization = Organization.objects.filter(id=member.organization_id)
    return dict(
        organization.values(has_visits=Exists(visits), is_repricing=Exists(corrections)).get()
    )


def _list_daily_totals(sales_filter: SalesFilter) -> list[Row]:
    groups = _select_total_rows(sales_filter).values("local_date")
    row_by_date = {row["local_date"]: row for row in groups.annotate(**_build_sums(FIGURE_FIELDS))}
    zero_figures = dict.fromkeys(FIGURE_FIELDS, 0)
    return [
        row_by_date.get(local_date, {"local_date": local_date, **zero_figures})
        for local_date in sales_filter.list_dates()
    ]


def _select_total_rows(sales_filter: SalesFilter) -> QuerySet[Any]:
    if sales_filter.has_all_machines:
        return sales_filter.select_product_days()
    return sales_filter.select_lines() if sales_filter.product else sales_filter.select_visits()


def _build_sums(figures: list[str]) -> dict[str, Sum]:
    return {figure: Sum(figure, default=0) for figure in figures}
