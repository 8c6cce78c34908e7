"""Selects the rows that a Sales report sums."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import cached_property
from typing import Self

from django.contrib.postgres.fields import DateRangeField
from django.db.backends.postgresql.psycopg_any import DateRange
from django.db.models import Func, Q, QuerySet, Value

from accounts.models import Member
from catalog.models import Product
from core.scoping import get_visible_rows
from machines.models import Machine
from routes.models import Route
from sales.models import DailyProductSales
from visits.models import LATEST_VISIT_DATES, Visit, VisitLine


def _build_multirange(dates: list[date]) -> Func:
    ranges = [Value(DateRange(day, day, "[]"), DateRangeField()) for day in dates]
    return Func(*ranges, function="datemultirange")


@dataclass(frozen=True, kw_only=True)
class SalesFilter:
    """A period that includes both of its dates, narrowed by records that member may see."""

    member: Member
    start_date: date
    end_date: date
    route: Route | None = None
    machine: Machine | None = None
    product: Product | None = None

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @property
    def has_all_machines(self) -> bool:
        return self.route is None and self.machine is None

    def list_dates(self) -> list[date]:
        return [self.start_date + timedelta(days=index) for index in range(self.day_count)]

    def shift_to_previous_period(self) -> Self:
        offset = timedelta(days=self.day_count)
        return replace(self, start_date=self.start_date - offset, end_date=self.end_date - offset)

    def select_visits(self) -> QuerySet[Visit]:
        """Return the matching visits. Their figures cover every product."""
        visits = get_visible_rows(Visit, self.member)
        return visits.filter(self._period_condition, self._machine_condition, is_voided=False)

    def select_boundary_visits(self) -> QuerySet[Visit]:
        """Return each visited machine's last visit in the period, and its last one before it."""
        boundary_dates = [self.start_date - timedelta(days=1), self.end_date]
        visits = get_visible_rows(Visit, self.member).alias(latest_dates=LATEST_VISIT_DATES)
        return visits.filter(
            # Two conditions joined by OR would prevent an index-only scan.
            Q(latest_dates__overlap=_build_multirange(boundary_dates)),
            # Omits the machines that have no visit in the period.
            Q(local_date__gte=self.start_date) | Q(next_visit_date__lte=self.end_date),
            self._machine_condition,
        )

    def select_product_days(self) -> QuerySet[DailyProductSales]:
        """Return the matching summary rows. Their figures cover every machine."""
        product_days = DailyProductSales.objects.filter(
            self._period_condition, organization_id=self.member.organization_id
        )
        return product_days.filter(product=self.product) if self.product else product_days

    def select_lines(self) -> QuerySet[VisitLine]:
        """Return the matching lines. Those of a voided visit are included, with zero figures."""
        if self.has_all_machines and self.product is None:
            # A line has no organization: the route, machine or product is what scopes it.
            raise ValueError("select_lines requires a route, a machine or a product")
        lines = VisitLine.objects.filter(self._period_condition, self._machine_condition)
        return lines.filter(sold_product=self.product) if self.product else lines

    @property
    def _period_condition(self) -> Q:
        return Q(local_date__range=(self.start_date, self.end_date))

    @cached_property
    def _machine_condition(self) -> Q:
        condition = Q(machine=self.machine) if self.machine else Q()
        if self.route:
            # With a subquery in place of the list, PostgreSQL scans all lines instead of the index.
            machine_ids = list(self.route.stops.values_list("machine_id", flat=True))
            condition &= Q(machine_id__in=machine_ids)
        return condition
