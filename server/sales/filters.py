"""Selects the rows that a Sales report sums."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import Self

from django.db.models import Q, QuerySet

from accounts.models import Member
from catalog.models import Product
from core.scoping import get_visible_rows
from machines.models import Machine
from routes.models import Route
from sales.models import DailyProductSales
from visits.models import Visit, VisitLine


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
        visits = get_visible_rows(Visit, self.member).filter(self._in_period, is_voided=False)
        if self.route:
            visits = visits.filter(machine_id__in=self.route.stops.values("machine_id"))
        if self.machine:
            visits = visits.filter(machine=self.machine)
        return visits

    def select_product_days(self) -> QuerySet[DailyProductSales]:
        """Return the matching summary rows. Their figures cover every machine."""
        product_days = DailyProductSales.objects.filter(
            self._in_period, organization_id=self.member.organization_id
        )
        return product_days.filter(product=self.product) if self.product else product_days

    def select_lines(self) -> QuerySet[VisitLine]:
        if self.product and self.has_all_machines:
            return VisitLine.objects.filter(self._in_period, sold_product=self.product)
        lines = VisitLine.objects.filter(visit__in=self.select_visits())
        return lines.filter(sold_product=self.product) if self.product else lines

    @property
    def _in_period(self) -> Q:
        return Q(local_date__range=(self.start_date, self.end_date))
