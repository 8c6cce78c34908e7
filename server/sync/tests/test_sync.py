from datetime import timedelta

import pytest
from django.utils import timezone

from core.tests.factories import MachineFactory, ProductFactory, RouteFactory, SlotFactory
from routes.models import Kit
from sync.versioning import publish_changes
from visits.tests.uploads import upload_count


@pytest.fixture
def slot(organization):
    return SlotFactory(machine__organization=organization, machine__name="Library", code="A10")


@pytest.fixture
def route(organization, driver, slot):
    return RouteFactory(organization=organization, driver=driver, machines=[slot.machine])


@pytest.fixture
def pull_changes(driver_client, route):
    """Return a function that pulls what has changed since the start of the test."""
    cursor = driver_client.get("/sync").json()["cursor"]
    return lambda: driver_client.get("/sync", {"since": cursor}).json()


def create_kit(route, status, age_days):
    date = route.organization.get_today() - timedelta(days=age_days)
    return Kit.objects.create(
        organization=route.organization, route=route, driver=route.driver, status=status, date=date
    )


def get_values(rows, key):
    return [row[key] for row in rows]


def test_first_sync_holds_only_the_machines_of_own_routes(driver_client, organization, route):
    RouteFactory(organization=organization, machines=[MachineFactory(organization=organization)])

    changes = driver_client.get("/sync").json()

    assert changes["isFullSync"] is True
    assert get_values(changes["routes"], "id") == [str(route.id)]
    assert get_values(changes["machines"], "name") == ["Library"]


def test_manager_without_a_route_downloads_no_machine(manager_client, route):
    assert manager_client.get("/sync").json()["machines"] == []


def test_driver_receives_no_cost(driver_client, organization):
    ProductFactory(organization=organization, cost="0.80")

    [product] = driver_client.get("/sync").json()["products"]

    assert "cost" not in product


def test_synced_machine_equals_the_machine_endpoint(driver_client, route, slot):
    for fields in [
        {"code": "A2", "planned_product": slot.product, "avg_daily_units": 0.28},
        {"code": "A3", "product": None},
        {"code": "A4", "opening_product": None},
        {"code": "A5", "opening_product": slot.product},
        {"code": "A6", "opening_level": 1},
        {"code": "A7", "opening_level_at": timezone.now() - timedelta(days=1)},
        {"code": "A8", "is_rate_measured": True},
        {"code": "A9", "archived": True},
    ]:
        SlotFactory(machine=slot.machine, **fields)

    [machine] = driver_client.get("/sync").json()["machines"]

    assert machine == driver_client.get(f"/machines/{slot.machine_id}").json()
    assert len(machine["slots"]) == 8


def test_sync_after_an_edit_holds_only_the_changed_row(manager_client, slot, pull_changes):
    manager_client.patch(f"/products/{slot.product_id}", {"name": "Lemonade"})

    changes = pull_changes()

    assert changes["isFullSync"] is False
    assert get_values(changes["products"], "name") == ["Lemonade"]
    assert changes["machines"] == changes["routes"] == changes["warehouses"] == []


def test_sync_after_a_visit_holds_the_new_level(driver_client, slot, pull_changes):
    upload_count(driver_client, slot, 3, timezone.now().isoformat())

    [machine] = pull_changes()["machines"]

    assert get_values(machine["slots"], "level") == [10]


def test_archived_machine_is_synced_as_archived(manager_client, slot, pull_changes):
    manager_client.patch(f"/machines/{slot.machine_id}", {"archived": True})

    assert get_values(pull_changes()["machines"], "archived") == [True]


@pytest.mark.parametrize(
    "route_edit", [{"driverUid": None}, {"archived": True}, {"machineIds": []}]
)
def test_losing_a_machine_forces_a_full_sync(manager_client, route, pull_changes, route_edit):
    manager_client.patch(f"/routes/{route.id}", route_edit)

    changes = pull_changes()

    assert (changes["isFullSync"], changes["machines"]) == (True, [])


def test_role_change_forces_a_full_sync(manager_client, driver, pull_changes):
    manager_client.patch(f"/members/{driver.id}", {"role": "manager"})

    assert pull_changes()["isFullSync"] is True


def test_cursor_ahead_of_a_restored_database_forces_a_full_sync(driver_client):
    assert driver_client.get("/sync", {"since": 10**30}).json()["isFullSync"] is True


@pytest.mark.parametrize("since", ["-1", "yesterday"])
def test_malformed_cursor_is_refused(driver_client, since):
    assert driver_client.get("/sync", {"since": since}).status_code == 400


@pytest.mark.parametrize(
    ("status", "age_days", "expected_count"),
    [("locked", 30, 1), ("done", 1, 1), ("draft", 0, 1), ("done", 3, 0), ("draft", 3, 0)],
)
def test_full_sync_holds_only_unfinished_or_recent_kits(
    driver_client, route, status, age_days, expected_count
):
    create_kit(route, status, age_days)

    assert len(driver_client.get("/sync").json()["kits"]) == expected_count


def test_old_kit_is_synced_when_it_finishes(route, pull_changes):
    create_kit(route, "done", age_days=30)
    publish_changes(route.organization_id, Kit.objects.all())

    assert get_values(pull_changes()["kits"], "status") == ["done"]


def test_unchanged_sync_is_under_1_kb_and_one_query(
    driver_client, route, django_assert_num_queries
):
    cursor = driver_client.get("/sync").json()["cursor"]

    with django_assert_num_queries(1):
        response = driver_client.get("/sync", {"since": cursor})

    assert len(response.content) < 1000


def test_full_sync_runs_no_query_per_row(
    driver_client, driver, organization, django_assert_num_queries
):
    for slot in SlotFactory.create_batch(5, machine__organization=organization):
        route = RouteFactory(organization=organization, driver=driver, machines=[slot.machine])
        create_kit(route, "locked", age_days=0)

    with django_assert_num_queries(10):
        driver_client.get("/sync")
