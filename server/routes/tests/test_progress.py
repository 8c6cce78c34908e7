import uuid

import pytest

from core.tests.factories import MemberFactory, RouteFactory


def get_summary(client):
    return client.get("/routes").json()["results"][0]


def get_stop_counts(client):
    progress = get_summary(client)["progress"]
    return [progress[f"{outcome}StopCount"] for outcome in ("completed", "skipped", "pending")]


def test_draft_kit_is_no_progress(manager_client, put_kit):
    put_kit("draft", ["pending"])

    assert get_summary(manager_client)["progress"] is None


def test_progress_counts_stops_by_outcome(manager_client, put_kit):
    put_kit("locked", ["completed", "pending", "pending"])

    assert get_stop_counts(manager_client) == [1, 0, 2]


def test_stop_taken_off_the_route_is_not_counted(manager_client, put_kit, patch_route, machines):
    put_kit("locked", ["skipped", "pending", "pending"])

    patch_route(machineIds=[machines[1].id])

    assert get_stop_counts(manager_client) == [0, 1, 1]


def test_locked_kit_of_an_earlier_day_is_still_in_progress(manager_client, put_kit):
    put_kit("locked", ["pending"], date="2020-01-06")

    assert get_summary(manager_client)["progress"]["date"] == "2020-01-06"


def test_kit_finished_on_an_earlier_day_is_no_progress(manager_client, put_kit):
    put_kit("done", ["completed"], date="2020-01-06")

    assert get_summary(manager_client)["progress"] is None


def test_locked_kit_of_a_previous_driver_is_no_progress(manager_client, put_kit, patch_route):
    put_kit("locked", ["pending"])

    patch_route(driverUid=None)

    assert get_summary(manager_client)["progress"] is None


def test_locked_kit_takes_precedence_over_a_finished_one(manager_client, put_kit):
    put_kit("locked", ["pending"])
    put_kit("done", ["completed"], kit_id=uuid.uuid4())

    assert get_summary(manager_client)["progress"]["status"] == "locked"


@pytest.mark.parametrize(
    ("status", "expected"), [("draft", False), ("locked", True), ("done", False)]
)
def test_route_is_in_progress_while_its_kit_is_locked(
    manager_client, put_kit, route, status, expected
):
    put_kit(status, ["pending"])

    assert manager_client.get(f"/routes/{route.id}").json()["isInProgress"] is expected


def test_machine_count_excludes_archived_machines(manager_client, route, machines):
    machines[0].archived = True
    machines[0].save()

    assert get_summary(manager_client)["machineCount"] == 2


def test_list_needs_no_query_per_route(
    manager_client, organization, machines, put_kit, django_assert_max_num_queries
):
    put_kit("locked", ["pending"])
    for driver in MemberFactory.create_batch(10, organization=organization):
        RouteFactory(organization=organization, driver=driver, machines=machines)

    with django_assert_max_num_queries(4):
        assert len(manager_client.get("/routes").json()["results"]) == 11
