"""Applies a corrected price to the lines that were priced from it, and to their totals."""

from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Case, F, OuterRef, QuerySet, Subquery, Sum, When
from django.utils import timezone

from catalog.models import PriceRecord
from machines.queries import list_machine_id_batches, lock_machines
from sync.versioning import publish_changes
from visits.models import Correction, Visit, VisitLine
from visits.running_totals import update_running_totals
from visits.totals import DailyDelta, update_daily_sales

# An upload waits for at most one batch, and only if its machine is in it.
MACHINES_PER_BATCH = 20


def reprice_lines(*, organization_id: UUID, lines: QuerySet[VisitLine]) -> None:
    """Give each line the current price of its price record. The caller locks their machines."""
    price = Subquery(PriceRecord.objects.filter(id=OuterRef("price_record")).values("price"))
    stale_lines = lines.exclude(unit_price=price)
    visit_rows = list(stale_lines.values_list("visit", "machine", "local_date").distinct())
    if not visit_rows:
        return
    visit_ids, machine_ids, local_dates = map(set, zip(*visit_rows, strict=True))
    revenue = F("units_sold") * price
    figures = {
        "revenue": revenue,
        "uncosted_revenue": Case(When(unit_cost=None, then=revenue), default=Decimal(0)),
    }
    deltas = _list_daily_deltas(stale_lines, figures)
    stale_lines.update(unit_price=price, **figures)
    _sum_visit_figures(visit_ids, figures.keys())
    update_running_totals(machine_ids=machine_ids, since=min(local_dates))
    update_daily_sales(organization_id=organization_id, deltas=deltas)


def apply_pending_corrections(product_id: UUID) -> None:
    """Reprice the product's remaining lines. Safe to repeat and to run concurrently."""
    all_pending = Correction.objects.filter(heartbeat_at__isnull=False)
    corrections = list(all_pending.filter(price_record__product=product_id))
    if not corrections:
        return
    organization_id = corrections[0].organization_id
    # A later correction also concerns the finished batches, so it is left to its own task.
    own_pending = all_pending.filter(id__in=[correction.id for correction in corrections])
    lines = VisitLine.objects.filter(
        sold_product=product_id,
        price_record__in=[correction.price_record_id for correction in corrections],
    )
    for machine_ids in list_machine_id_batches(organization_id, MACHINES_PER_BATCH):
        with transaction.atomic():
            machines = lock_machines(machine_ids)
            reprice_lines(organization_id=organization_id, lines=lines.filter(machine__in=machines))
        own_pending.update(heartbeat_at=timezone.now())
    with transaction.atomic():
        own_pending.update(heartbeat_at=None)
        publish_changes(organization_id)


def _list_daily_deltas(lines: QuerySet[VisitLine], figures: Mapping[str, Any]) -> list[DailyDelta]:
    """Return how setting the expressions in figures on lines would change the daily totals."""
    rows: Iterable[Mapping[str, Any]] = lines.values("local_date", "sold_product_id").annotate(
        **{f"{name}_delta": Sum(value - F(name)) for name, value in figures.items()}
    )
    return [
        (
            row["local_date"],
            row["sold_product_id"],
            {name: row[f"{name}_delta"] for name in figures},
        )
        for row in rows
    ]


def _sum_visit_figures(visit_ids: Iterable[UUID], field_names: Iterable[str]) -> None:
    lines = VisitLine.objects.filter(visit=OuterRef("id")).values("visit")
    sums = {name: Subquery(lines.annotate(total=Sum(name)).values("total")) for name in field_names}
    Visit.objects.filter(id__in=visit_ids).update(**sums)
