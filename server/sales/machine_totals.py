"""A period's figures by machine: the running totals at its end less those before its start."""

from datetime import date
from decimal import Decimal
from typing import Any, cast

from django.db.models import (
    Case,
    Expression,
    ExpressionWrapper,
    F,
    Field,
    Max,
    Q,
    QuerySet,
    Sum,
    When,
)
from django.db.models.lookups import GreaterThan

from sales.filters import SalesFilter
from visits.models import Visit


def select_machine_totals(sales_filter: SalesFilter) -> QuerySet[Any, Any]:
    start_date = sales_filter.start_date
    groups = sales_filter.select_boundary_visits().values(record_id=F("machine_id"))
    # A machine has at most one visit on each side of start_date, and Max is faster than Sum.
    rows: QuerySet[Any, Any] = groups.annotate(
        revenue=_build_difference(Max, "running_revenue", start_date),
        units_sold=_build_difference(Max, "running_units_sold", start_date),
        cash_collected=_build_cash_difference(Max, start_date),
    )
    return rows


def sum_cash(sales_filter: SalesFilter) -> Decimal | None:
    totals: dict[str, Decimal | None] = sales_filter.select_boundary_visits().aggregate(
        cash=_build_cash_difference(Sum, sales_filter.start_date)
    )
    return totals["cash"]


def _build_cash_difference(aggregate: type[Max | Sum], start_date: date) -> Expression:
    """Return the cash collected, which is null if no visit of the period recorded an amount."""
    cash_count = _build_difference(aggregate, "running_cash_count", start_date)
    cash = _build_difference(aggregate, "running_cash_collected", start_date)
    return Case(When(GreaterThan(cash_count, 0), then=cash))


def _build_difference(aggregate: type[Max | Sum], field: str, start_date: date) -> Expression:
    # Every selected machine has a visit in the period, but may have none before it.
    end_total = aggregate(field, filter=Q(local_date__gte=start_date))
    start_total = aggregate(field, filter=Q(local_date__lt=start_date), default=0)
    return ExpressionWrapper(
        end_total - start_total, cast("Field[Any, Any]", Visit._meta.get_field(field))
    )
