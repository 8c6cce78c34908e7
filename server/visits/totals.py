"""Keeps the stored totals, on visits and in DailyProductSales, equal to the sums of their lines."""

from collections import defaultdict
from datetime import date
from decimal import Decimal
from typing import TypeAlias
from uuid import UUID

from django.db.models import Q

from sales.models import DailyProductSales
from visits.models import FIGURE_FIELDS, SalesFigures

# Maps each name in FIGURE_FIELDS to a value, or to the change of a value.
Figures: TypeAlias = dict[str, int | Decimal]
# A local date, a product id, and the change of that product's figures on that date.
DailyDelta: TypeAlias = tuple[date, UUID, Figures]


def add_figures(row: SalesFigures, delta: Figures) -> None:
    for name, value in delta.items():
        setattr(row, name, getattr(row, name) + value)


def update_daily_sales(*, organization_id: UUID, deltas: list[DailyDelta]) -> None:
    """Add deltas to DailyProductSales. Call this late: every machine's uploads share these rows."""
    deltas = [(day, product_id, delta) for day, product_id, delta in deltas if any(delta.values())]
    if not deltas:
        return
    rows = _lock_daily_sales(organization_id, {(day, product_id) for day, product_id, _ in deltas})
    for day, product_id, delta in deltas:
        add_figures(rows[day, product_id], delta)
    DailyProductSales.objects.bulk_create(
        rows.values(), update_conflicts=True, unique_fields=["id"], update_fields=FIGURE_FIELDS
    )


def _lock_daily_sales(
    organization_id: UUID, keys: set[tuple[date, UUID]]
) -> dict[tuple[date, UUID], DailyProductSales]:
    """Create the missing rows and lock all. Both steps use key order, which prevents deadlocks."""
    DailyProductSales.objects.bulk_create(
        [
            DailyProductSales(
                organization_id=organization_id, local_date=day, product_id=product_id
            )
            for day, product_id in sorted(keys)
        ],
        ignore_conflicts=True,
    )
    product_ids_by_date = defaultdict(list)
    for day, product_id in keys:
        product_ids_by_date[day].append(product_id)
    is_requested = Q()
    for day, product_ids in product_ids_by_date.items():
        is_requested |= Q(local_date=day, product_id__in=product_ids)
    rows = (
        DailyProductSales.objects.filter(is_requested)
        .order_by("local_date", "product_id")
        .select_for_update(no_key=True)
    )
    return {(row.local_date, row.product_id): row for row in rows}
