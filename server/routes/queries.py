from datetime import date

from django.db.models import Exists, F, Func, OuterRef, Prefetch, Q, QuerySet, Subquery

from routes.models import Kit, KitStatus, KitStop, Route, RouteStop, StopOutcome

IS_KIT_IN_PROGRESS = Q(status=KitStatus.LOCKED, driver=F("route__driver"), route__archived=False)


def prefetch_route_summaries(routes: QuerySet[Route], today: date) -> QuerySet[Route]:
    """Add machine_count, and current_kits with the kit that shows today's progress first."""
    active_stops = RouteStop.objects.filter(route=OuterRef("id"), machine__archived=False)
    return (
        routes.select_related("driver")
        .annotate(machine_count=_count_rows(active_stops))
        .prefetch_related("stops", Prefetch("kits", _get_current_kits(today), "current_kits"))
    )


def prefetch_route_details(routes: QuerySet[Route]) -> QuerySet[Route]:
    stops = RouteStop.objects.select_related("machine")
    return (
        routes.select_related("driver")
        .annotate(
            is_in_progress=Exists(Kit.objects.filter(IS_KIT_IN_PROGRESS, route=OuterRef("id")))
        )
        .prefetch_related(Prefetch("stops", stops))
    )


def _get_current_kits(today: date) -> QuerySet[Kit]:
    is_on_route = Exists(
        RouteStop.objects.filter(
            route=OuterRef("kit__route"), machine=OuterRef("machine"), machine__archived=False
        )
    )
    stops = KitStop.objects.filter(kit=OuterRef("id"))
    return (
        Kit.objects.filter(IS_KIT_IN_PROGRESS | Q(status=KitStatus.DONE, date=today))
        .annotate(
            completed_stop_count=_count_rows(stops.filter(outcome=StopOutcome.COMPLETED)),
            skipped_stop_count=_count_rows(stops.filter(outcome=StopOutcome.SKIPPED)),
            pending_stop_count=_count_rows(stops.filter(is_on_route, outcome=StopOutcome.PENDING)),
        )
        .alias(is_done=Q(status=KitStatus.DONE))
        .order_by("is_done", "-sync_version")
    )


def _count_rows(rows: QuerySet[RouteStop] | QuerySet[KitStop]) -> Subquery:
    # Count() would add a GROUP BY, which yields no row instead of 0 for an empty subquery.
    return Subquery(rows.order_by().values_list(Func(F("id"), function="COUNT")))
