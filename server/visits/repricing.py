"""Applies a corrected price to the lines that were priced from it, and to their totals."""

from collections.abc import Iterable, Mapping
from decimal import Decimal
from typing import Any, cast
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


def reprice_lines(*, organization_id: UUID, lines: QuerySet[VisitLine], price: Decimal) -> None:
    """Give lines the unit price `price`. The caller locks their machines."""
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


def finish_repricing(correction_id: UUID) -> None:
    """Reprice the remaining lines of a pending correction. Safe to repeat or run concurrently."""
    pending_correction = Correction.objects.filter(id=correction_id, heartbeat_at__isnull=False)
    correction = pending_correction.first()
    if correction is None:
        return
    for machine_ids in list_machine_id_batches(correction.organization_id, MACHINES_PER_BATCH):
        _reprice_batch(correction, machine_ids)
        pending_correction.update(heartbeat_at=timezone.now())
    with transaction.atomic():
        pending_correction.update(heartbeat_at=None)
        publish_changes(correction.organization_id)


@transaction.atomic
def _reprice_batch(correction: Correction, machine_ids: list[UUID]) -> None:
    machines = lock_machines(machine_ids)
    # Read under the locks, because a later correction may have replaced the price again.
    record = PriceRecord.objects.get(id=cast(int, correction.price_record_id))
    lines = VisitLine.objects.filter(
        machine__in=machines, sold_product=record.product_id, price_record=record
    )
    price = cast(Decimal, record.price)
    reprice_lines(organization_id=correction.organization_id, lines=lines, price=price)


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
