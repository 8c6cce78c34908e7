from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

import pytest
from django.core.cache import caches
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from accounts.models import Organization
from core.circuit_breaker import OPEN_CIRCUIT_KEY
from core.tests.factories import MachineFactory, SlotFactory
from machines.forecast import refresh_forecast, refresh_forecasts, set_forecast
from machines.models import Machine
from machines.rules import ServiceReason, SlotStock, get_machine_status
from visits.tests.uploads import upload_count

VISITED_AT = datetime(2027, 1, 11, 15, tzinfo=UTC)

timestamps = st.timedeltas(timedelta(0), timedelta(days=90)).map(lambda delay: VISITED_AT + delay)
rates = st.floats(0, 99) | st.floats(0, 1e-5) | st.integers(0, 300).map(lambda rate: rate / 100)
slot_stocks = st.builds(
    SlotStock,
    code=st.just("A1"),
    product_id=st.sampled_from([uuid4(), uuid4(), None]),
    planned_product_id=st.none(),
    capacity=st.integers(1, 99),
    level=st.integers(0, 99),
    level_at=timestamps,
    avg_daily_units=rates,
)
machines = st.builds(
    Machine, last_visit_at=timestamps | st.none(), service_interval_days=st.integers(1, 60)
)
organizations = st.builds(
    Organization,
    time_zone=st.sampled_from(["America/New_York", "Asia/Kolkata", "Pacific/Kiritimati"]),
    restock_threshold_pct=st.integers(0, 100),
)


@settings(
    max_examples=500, derandomize=True, deadline=None, suppress_health_check=[HealthCheck.too_slow]
)
@given(machines, st.lists(slot_stocks, max_size=4), organizations, st.integers(-5, 400))
def test_stored_dates_agree_with_the_rules(machine, slots, organization, day_offset):
    set_forecast(machine=machine, slots=slots, organization=organization)
    empty_on = machine.empty_on or date.max
    boundaries = {machine.overdue_on, empty_on, machine.service_due_on} - {date.min, date.max}
    previous_dates = {boundary - timedelta(days=1) for boundary in boundaries}

    for today in {VISITED_AT.date() + timedelta(days=day_offset), *boundaries, *previous_dates}:
        reasons = get_machine_status(
            machine=machine, slots=slots, organization=organization, today=today
        ).reasons
        assert (machine.overdue_on <= today) == (ServiceReason.OVERDUE in reasons)
        assert (empty_on <= today) == (ServiceReason.EMPTY_SLOT in reasons)
        assert (machine.service_due_on <= today) == bool(reasons)


def create_selling_machine(organization):
    """Return a machine that was filled to 10 on January 11 and sells 1 unit a day."""
    machine = MachineFactory(
        organization=organization, last_visit_at=VISITED_AT, service_interval_days=14
    )
    slot = SlotFactory(machine=machine, level=10, level_at=VISITED_AT, avg_daily_units=1)
    refresh_forecast(machine=machine, slots=[slot])
    return machine


def load_dates(machine):
    machine.refresh_from_db()
    return [str(machine.service_due_on), str(machine.empty_on), str(machine.overdue_on)]


def test_forecast_is_saved(organization):
    machine = create_selling_machine(organization)

    assert load_dates(machine) == ["2027-01-18", "2027-01-21", "2027-01-25"]


def test_interval_change_refreshes_the_forecast(manager_client, organization):
    machine = create_selling_machine(organization)

    manager_client.patch(f"/machines/{machine.id}", {"serviceIntervalDays": 2})

    assert load_dates(machine) == ["2027-01-13", "2027-01-21", "2027-01-13"]


def test_removed_slot_leaves_the_forecast(manager_client, organization):
    machine = create_selling_machine(organization)

    manager_client.patch(f"/machines/{machine.id}", {"slots": []})

    assert load_dates(machine) == ["2027-01-25", "None", "2027-01-25"]


@pytest.mark.parametrize("machine_count", [1, 6])
def test_query_count_of_a_batch_is_independent_of_machine_count(
    organization, machine_count, django_assert_num_queries
):
    for _ in range(machine_count):
        create_selling_machine(organization)

    with django_assert_num_queries(5):
        refresh_forecasts(organization_id=organization.id)


def test_threshold_change_refreshes_the_forecast(manager_client, organization):
    machine = create_selling_machine(organization)

    manager_client.patch("/orgs/current", {"restockThresholdPct": 80})

    assert load_dates(machine) == ["2027-01-14", "2027-01-21", "2027-01-25"]


def test_threshold_change_refreshes_the_forecast_while_redis_is_down(
    manager_client, organization, request
):
    machine = create_selling_machine(organization)
    caches["fallback"].set(OPEN_CIRCUIT_KEY, True)
    request.addfinalizer(caches["fallback"].clear)

    manager_client.patch("/orgs/current", {"restockThresholdPct": 80})

    assert load_dates(machine) == ["2027-01-14", "2027-01-21", "2027-01-25"]


def test_time_zone_change_refreshes_the_forecast(manager_client, organization):
    machine = create_selling_machine(organization)

    manager_client.patch("/orgs/current", {"timeZone": "Pacific/Auckland"})

    assert load_dates(machine) == ["2027-01-19", "2027-01-22", "2027-01-26"]


def test_visit_refreshes_the_forecast(manager_client, organization, time_machine):
    machine = create_selling_machine(organization)
    time_machine.move_to(VISITED_AT + timedelta(days=2))

    upload_count(manager_client, machine.slots.get(), 8)

    assert load_dates(machine) == ["2027-01-20", "2027-01-23", "2027-01-27"]
