"""Keeps the stored totals, on visits and in DailyProductSales, equal to the sums of their lines."""

import json
from datetime import date
from decimal import Decimal
from typing import TypeAlias
from uuid import UUID

from django.db import connection

from core.locks import ADVISORY_LOCK_SQL
from sales.models import DailyProductSales
from visits.models import FIGURE_FIELDS, SalesFigures

# Maps names in FIGURE_FIELDS to a value, or to the change of a value.
Figures: TypeAlias = dict[str, int | Decimal]
# A local date, a product id, and the change of that product's figures on that date.
DailyDelta: TypeAlias = tuple[date, UUID, Figures]

DAILY_TABLE = DailyProductSales._meta.db_table
# The ORM's upsert can replace a value but not add to it. The advisory lock serializes an
# organization's writers. With row locks alone they could deadlock, would all wake at every commit,
# and would keep PostgreSQL from pruning the rows' old versions.
ADD_DELTAS_SQL = f"""
    {ADVISORY_LOCK_SQL};
    INSERT INTO {DAILY_TABLE} AS stored
        (organization_id, local_date, product_id, {", ".join(FIGURE_FIELDS)})
    SELECT %s, local_date, product_id,
        {", ".join(f"coalesce(sum({name}), 0)" for name in FIGURE_FIELDS)}
    FROM json_populate_recordset(NULL::{DAILY_TABLE}, %s)
    GROUP BY local_date, product_id
    ON CONFLICT (product_id, local_date) DO UPDATE
    SET {", ".join(f"{name} = stored.{name} + excluded.{name}" for name in FIGURE_FIELDS)}
"""


def add_figures(row: SalesFigures, delta: Figures) -> None:
    for name, value in delta.items():
        setattr(row, name, getattr(row, name) + value)


def update_daily_sales(*, organization_id: UUID, deltas: list[DailyDelta]) -> None:
    """Add deltas to DailyProductSales. Call this late: every machine's uploads share these rows."""
    rows = [
        {"local_date": local_date, "product_id": product_id, **delta}
        for local_date, product_id, delta in deltas
        if any(delta.values())
    ]
    lock_key = f"daily_sales:{organization_id}"
    with connection.cursor() as cursor:
        cursor.execute(ADD_DELTAS_SQL, [lock_key, organization_id, json.dumps(rows, default=str)])
