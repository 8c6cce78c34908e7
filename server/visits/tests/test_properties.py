"""Any order, duplication and concurrency of requests gives the numbers of time order."""

import random
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from decimal import Decimal
from itertools import combinations_with_replacement

import pytest
from django.db import connection
from django.db.models import F, Q, Sum

from core.tests.factories import MachineFactory, SlotFactory, create_client
from machines.models import Slot
from sales.filters import SalesFilter
from sales.machine_totals import sum_cash
from sales.models import DailyProductSales
from sales.reports import rank_machines
from visits.models import FIGURE_FIELDS, Visit, VisitLine
from visits.tests.scenarios import (
    CAPACITY,
    START_TIME,
    generate_visit,
    interleave_queues,
    simulate_in_time_order,
)
from visits.tests.uploads import post_photo, upload_count

THREAD_COUNT = 6


@pytest.fixture
def create_scenario(organization, cola, water):
    def create(generator, *, machine_count, visit_count):
        slot_fields = {"product": cola, "capacity": CAPACITY, "level_at": START_TIME}
        slot_groups = [
            SlotFactory.create_batch(3, machine=machine, **slot_fields)
            for machine in MachineFactory.create_batch(machine_count, organization=organization)
        ]
        visits = [
            generate_visit(generator, generator.choice(slot_groups), [cola, water])
            for _ in range(visit_count)
        ]
        return visits, [slot for slots in slot_groups for slot in slots]

    return create


def send_concurrently(member, queues):
    """Send each queue of requests on a thread and connection of its own; return the statuses."""

    def send_queue(queue):
        try:
            client = create_client(member.user)
            return [send(client).status_code for send in queue]
        finally:
            connection.close()

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return Counter(
            status for statuses in executor.map(send_queue, queues) for status in statuses
        )


def load_stored_results():
    states = {
        str(slot.id): (str(slot.product_id), slot.level, slot.avg_daily_units)
        for slot in Slot.objects.all()
    }
    units_sold = {
        (row.local_date, str(row.product_id)): row.units_sold
        for row in DailyProductSales.objects.exclude(units_sold=0)
    }
    return states, units_sold


def sum_figures(model, *keys):
    rows = model.objects.exclude(**dict.fromkeys(FIGURE_FIELDS, 0))
    return set(rows.values_list(*keys).annotate(*map(Sum, FIGURE_FIELDS)))


def assert_totals_equal_lines():
    assert not VisitLine.objects.exclude(revenue=F("units_sold") * F("unit_price")).exists()
    assert sum_figures(Visit, "id") == sum_figures(VisitLine, "visit")
    assert sum_figures(DailyProductSales, "product", "local_date") == sum_figures(
        VisitLine, "sold_product", "local_date"
    )


def assert_machine_sales_equal_visit_sums(manager):
    """Compare every period within the scenario's dates and one day on each side."""
    dates = [START_TIME.date() + timedelta(days=offset) for offset in range(-1, 9)]
    for start_date, end_date in combinations_with_replacement(dates, 2):
        sales_filter = SalesFilter(member=manager, start_date=start_date, end_date=end_date)
        visits = Visit.objects.filter(local_date__range=(start_date, end_date), is_voided=False)
        expected_rows = (
            visits.values(record_id=F("machine"))
            .annotate(**{name: Sum(name) for name in ["revenue", "units_sold", "cash_collected"]})
            .filter(Q(units_sold__gt=0) | Q(cash_collected__gt=0))
            .order_by("-revenue", "-units_sold", "record_id")
        )
        assert list(rank_machines(sales_filter)) == list(expected_rows)
        assert sum_cash(sales_filter) == visits.aggregate(cash=Sum("cash_collected"))["cash"]


@pytest.mark.parametrize("seed", range(10))
def test_any_order_and_duplication_gives_the_numbers_of_time_order(
    create_scenario, manager, manager_client, seed
):
    generator = random.Random(seed)
    visits, slots = create_scenario(generator, machine_count=1, visit_count=8)

    requests = interleave_queues(generator, [visit.list_requests() for visit in visits])
    statuses = {send(manager_client).status_code for send in requests}

    assert statuses == {200, 201}
    assert load_stored_results() == simulate_in_time_order(visits, slots)
    assert_totals_equal_lines()
    assert_machine_sales_equal_visit_sums(manager)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize(("seed", "machine_count"), [(0, 1), (1, 3), (2, 8)])
def test_concurrent_requests_give_the_numbers_of_time_order(
    create_scenario, manager, seed, machine_count
):
    visits, slots = create_scenario(
        random.Random(seed), machine_count=machine_count, visit_count=16
    )
    queues = [visit.list_requests() for visit in visits]

    # Each visit's first upload races a duplicate on another thread.
    statuses = send_concurrently(manager, [part for queue in queues for part in [queue, queue[:1]]])

    assert (statuses.keys(), statuses[201]) == ({200, 201}, 16)
    assert load_stored_results() == simulate_in_time_order(visits, slots)
    assert_totals_equal_lines()
    assert_machine_sales_equal_visit_sums(manager)


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("is_batched", [False, True])
def test_price_correction_reaches_concurrent_uploads(
    request, create_scenario, manager, manager_client, water, is_batched
):
    if is_batched:
        request.getfixturevalue("small_repricing_batches")
    visits, slots = create_scenario(random.Random(0), machine_count=4, visit_count=16)
    visit = upload_count(manager_client, slots[0], 3, START_TIME, productId=water.id)
    body = {"slotId": slots[0].id, "price": "1.75"}
    queues = [visit.list_requests() for visit in visits]
    queues.insert(8, [lambda client: client.post(f"/visits/{visit['id']}/price-correction", body)])

    send_concurrently(manager, queues)

    water_lines = VisitLine.objects.filter(sold_product=water)
    assert {line.unit_price for line in water_lines} == {Decimal("1.75")}
    assert_totals_equal_lines()
    assert_machine_sales_equal_visit_sums(manager)


@pytest.mark.django_db(transaction=True)
def test_concurrent_photos_do_not_exceed_the_limit(manager, manager_client, slot):
    visit_id = upload_count(manager_client, slot, 3)["id"]

    statuses = send_concurrently(manager, [[lambda client: post_photo(client, visit_id)]] * 12)

    assert statuses == {201: 5, 409: 7}
