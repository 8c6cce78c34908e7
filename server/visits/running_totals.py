"""Keeps each visit's running totals: the sums of its machine's visits up to and including it.

A machine's figures for a period are the difference of two running totals, so Sales reads two
visits of each machine however long the period is.
"""

from collections.abc import Iterable
from datetime import date
from decimal import Decimal
from itertools import groupby
from operator import attrgetter
from uuid import UUID

from django.db.models import Q

from core.bulk import update_rows
from visits.models import RUNNING_FIELDS, Visit

SOURCE_FIELDS = ["machine", "local_date", "is_voided", "units_sold", "revenue", "cash_collected"]


def update_running_totals(*, machine_ids: Iterable[UUID], since: date) -> None:
    """Call after adding or changing visits dated since or later. The caller locks the machines."""
    # Each machine's last visit before since, whose totals are the starting point, and all after it.
    is_affected = Q(next_visit_date__gte=since) | Q(next_visit_date=None)
    visits = list(
        Visit.objects.filter(is_affected, machine_id__in=machine_ids)
        .order_by("machine_id", "local_date", "completed_at", "id")
        .only(*SOURCE_FIELDS, *RUNNING_FIELDS)
    )
    get_values = attrgetter(*RUNNING_FIELDS)
    stored_values = {visit: get_values(visit) for visit in visits}
    for _, machine_visits in groupby(visits, attrgetter("machine_id")):
        # Stands for the zero totals before the machine's first visit.
        previous_visit = Visit()
        for visit in machine_visits:
            if visit.local_date >= since:
                previous_visit.next_visit_date = visit.local_date
                _set_running_totals(visit, previous_visit)
            previous_visit = visit
    changed_visits = [visit for visit in visits if get_values(visit) != stored_values[visit]]
    update_rows(Visit, changed_visits, RUNNING_FIELDS)


def _set_running_totals(visit: Visit, previous_visit: Visit) -> None:
    cash = None if visit.is_voided else visit.cash_collected
    visit.running_units_sold = previous_visit.running_units_sold + visit.units_sold
    visit.running_revenue = previous_visit.running_revenue + visit.revenue
    visit.running_cash_collected = previous_visit.running_cash_collected + (cash or Decimal(0))
    visit.running_cash_count = previous_visit.running_cash_count + (cash is not None)
