from datetime import datetime

import pytest

from core.tests.factories import MachineFactory, RouteFactory, SlotFactory
from machines.forecast import refresh_forecast

YESTERDAY = datetime.fromisoformat("2027-01-10T15:00:00Z")


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to("2027-01-11T15:00:00Z")


@pytest.fixture
def create_machine(organization):
    def create_with_slot(name, level=10, **fields):
        machine = MachineFactory(
            organization=organization, name=name, last_visit_at=YESTERDAY, **fields
        )
        refresh_forecast(machine=machine, slots=[SlotFactory(machine=machine, level=level)])
        return machine

    return create_with_slot


def list_names(client, **query):
    return [row["name"] for row in client.get("/machines", query).json()["results"]]


def test_summary_has_the_fill_level_and_reasons(manager_client, create_machine):
    create_machine("Gym", level=3)

    [row] = manager_client.get("/machines").json()["results"]

    assert (row["slotCount"], row["fillPct"], row["unitsToFill"]) == (1, 30, 7)
    assert row["reasons"] == ["lowStock"]


def test_order_ignores_case(manager_client, create_machine):
    for name in ["Clinic", "bank", "Airport"]:
        create_machine(name)

    assert list_names(manager_client) == ["Airport", "bank", "Clinic"]


def test_search_matches_name_and_location(manager_client, create_machine):
    create_machine("Lobby", location_text="Harbor Clinic")
    create_machine("Lobby 2", location_text="Main Library")

    assert list_names(manager_client, search="clinic LOB") == ["Lobby"]


def test_archived_machines_are_listed_separately(manager_client, create_machine):
    create_machine("Active")
    create_machine("Archived", archived=True)

    assert list_names(manager_client) == ["Active"]
    assert list_names(manager_client, archived=True) == ["Archived"]


@pytest.mark.parametrize(("needs_service", "expected"), [(True, ["Low"]), (False, ["Full"])])
def test_needs_service_filter(manager_client, create_machine, needs_service, expected):
    create_machine("Full")
    create_machine("Low", level=3)

    assert list_names(manager_client, needsService=needs_service) == expected


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-01-17T04:59:00Z", []), ("2027-01-17T05:00:00Z", ["Gym"])]
)
def test_machine_needs_service_from_local_midnight(
    manager_client, create_machine, time_machine, now, expected
):
    create_machine("Gym")

    time_machine.move_to(now)

    assert list_names(manager_client, needsService=True) == expected


def test_route_filter(manager_client, create_machine, organization):
    route = RouteFactory(organization=organization, machines=[create_machine("Gym")])
    RouteFactory(organization=organization, machines=[create_machine("Clinic")])

    assert list_names(manager_client, routeId=route.id) == ["Gym"]


def test_machine_on_an_archived_route_has_no_route(manager_client, create_machine, organization):
    RouteFactory(organization=organization, machines=[create_machine("Gym")])
    RouteFactory(organization=organization, machines=[create_machine("Clinic")], archived=True)

    assert list_names(manager_client, hasRoute=False) == ["Clinic"]


def test_driver_lists_only_assigned_machines(driver_client, driver, create_machine, organization):
    RouteFactory(organization=organization, driver=driver, machines=[create_machine("Gym")])
    create_machine("Clinic")

    assert list_names(driver_client) == ["Gym"]


def test_counts_ignore_archived_machines(manager_client, create_machine):
    create_machine("Full")
    create_machine("Low", level=3)
    create_machine("Archived", level=0, archived=True)

    response = manager_client.get("/machines/counts")

    assert response.json() == {"machineCount": 2, "needsServiceCount": 1}


def test_page_takes_three_queries(manager_client, create_machine, django_assert_num_queries):
    for index in range(5):
        create_machine(f"Machine {index}")

    with django_assert_num_queries(3):
        manager_client.get("/machines")
