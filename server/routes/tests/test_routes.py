import uuid

import pytest

from core.tests.factories import MachineFactory, MemberFactory, RouteFactory
from core.tests.responses import get_errors
from routes.models import Route


def post_route(client, **fields):
    return client.post("/routes", {"name": "Harbor", "weekdays": [1, 4]} | fields)


def list_route_names(client, **query):
    return [route["name"] for route in client.get("/routes", query).json()["results"]]


def test_created_route_keeps_the_order_of_its_machines(manager_client, organization):
    gym = MachineFactory(organization=organization, name="Gym")
    clinic = MachineFactory(organization=organization, name="Clinic")
    pier = MachineFactory(organization=organization, name="Pier")

    response = post_route(manager_client, machineIds=[pier.id, clinic.id, gym.id])

    assert response.status_code == 201
    assert [machine["name"] for machine in response.json()["machines"]] == ["Pier", "Clinic", "Gym"]


def test_repeated_create_saves_its_values_to_the_same_route(manager_client):
    route_id = uuid.uuid4()
    post_route(manager_client, id=route_id)

    post_route(manager_client, id=route_id, name="Pier")

    assert list_route_names(manager_client) == ["Pier"]


def test_manager_can_be_the_driver(manager_client, manager):
    response = post_route(manager_client, driverUid=manager.id)

    assert response.json()["driverName"] == manager.display_name


def test_weekdays_are_sorted_without_duplicates(manager_client):
    assert post_route(manager_client, weekdays=[5, 1, 5]).json()["weekdays"] == [1, 5]


def test_patch_reorders_the_machines(patch_route, machines):
    machine_ids = [str(machine.id) for machine in reversed(machines)]

    assert patch_route(machineIds=machine_ids).json()["machineIds"] == machine_ids


def test_patch_keeps_omitted_fields(patch_route, driver):
    body = patch_route(name="Uptown").json()

    assert (body["name"], body["driverUid"]) == ("Uptown", str(driver.id))
    assert len(body["machineIds"]) == 3


@pytest.mark.parametrize(
    ("fields", "attr", "code"),
    [
        ({"name": " "}, "name", "blank"),
        ({"name": "x" * 121}, "name", "max_length"),
        ({"weekdays": [0]}, "weekdays.0", "min_value"),
        ({"weekdays": [8]}, "weekdays.0", "max_value"),
        ({"machineIds": [uuid.UUID(int=1)] * 2}, "machineIds", "duplicate"),
        ({"machineIds": [uuid.UUID(int=n) for n in range(501)]}, "machineIds", "max_length"),
    ],
)
def test_invalid_field_is_refused(manager_client, fields, attr, code):
    assert get_errors(post_route(manager_client, **fields)) == [(attr, code)]


def test_machine_of_another_organization_is_refused_and_nothing_is_saved(manager_client):
    response = post_route(manager_client, machineIds=[MachineFactory().id])

    assert get_errors(response) == [("machineIds", "does_not_exist")]
    assert not Route.objects.exists()


def test_driver_of_another_organization_is_refused(manager_client):
    response = post_route(manager_client, driverUid=MemberFactory().id)

    assert get_errors(response) == [("driverUid", "does_not_exist")]


def test_deactivated_driver_is_refused(manager_client, organization):
    member = MemberFactory(organization=organization, active=False)

    response = post_route(manager_client, driverUid=member.id)

    assert get_errors(response) == [("driverUid", "does_not_exist")]


def test_archived_route_is_listed_separately(manager_client, patch_route):
    patch_route(archived=True)

    assert list_route_names(manager_client) == []
    assert list_route_names(manager_client, archived=True) == ["Downtown"]


def test_search_matches_route_names_and_driver_names(manager_client, organization):
    harriet = MemberFactory(organization=organization, display_name="Harriet")
    RouteFactory(organization=organization, name="airport", driver=harriet)
    RouteFactory(organization=organization, name="Harbor")
    RouteFactory(organization=organization, name="Uptown")

    assert list_route_names(manager_client, search="har") == ["airport", "Harbor"]


def test_driver_lists_only_their_own_routes(driver_client, organization, route):
    RouteFactory(organization=organization, name="Uptown")

    assert list_route_names(driver_client) == ["Downtown"]


def test_driver_cannot_edit_their_route(driver_client, route):
    assert driver_client.patch(f"/routes/{route.id}", {"name": "Mine"}).status_code == 403


def test_saving_many_machines_needs_no_query_per_machine(
    patch_route, organization, django_assert_max_num_queries
):
    machines = MachineFactory.create_batch(30, organization=organization)

    with django_assert_max_num_queries(22):
        assert patch_route(machineIds=[machine.id for machine in machines]).status_code == 200
