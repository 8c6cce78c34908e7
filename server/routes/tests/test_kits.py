from functools import partial

import pytest

from core.tests.concurrency import run_concurrently
from core.tests.factories import (
    MachineFactory,
    MemberFactory,
    ProductFactory,
    RouteFactory,
    create_client,
)
from core.tests.responses import get_errors
from routes.models import Kit


def get_outcomes(response):
    return [stop["outcome"] for stop in response.json()["stops"]]


def get_qty(response):
    return response.json()["lines"][0]["qty"]


def test_repeated_upload_stores_one_kit(put_kit):
    first_response = put_kit("draft", ["pending"])
    second_response = put_kit("draft", ["pending"])

    assert (first_response.status_code, second_response.status_code) == (201, 200)
    assert second_response.json() == first_response.json()
    assert Kit.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_store_one_kit(put_kit, driver):
    uploads = [
        partial(put_kit, "locked", ["pending"], client=create_client(driver.user)) for _ in range(4)
    ]

    responses = run_concurrently(*uploads)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_upload_replaces_a_draft(put_kit):
    put_kit("draft", ["pending", "pending"])

    response = put_kit("draft", ["pending"], qty=4)

    assert (get_outcomes(response), get_qty(response)) == (["pending"], 4)


@pytest.mark.parametrize("field", ["addedMachineIds", "excludedMachineIds"])
def test_draft_stores_the_choice_of_machines(put_kit, machines, field):
    machine_ids = [str(machines[1].id)]

    assert put_kit("draft", ["pending"], **{field: machine_ids}).json()[field] == machine_ids


def test_delayed_draft_does_not_replace_a_newer_revision(put_kit):
    put_kit("draft", ["pending"], qty=12, revision=2)

    assert get_qty(put_kit("draft", ["pending"], qty=10, revision=1)) == 12


def test_locking_saves_the_last_edit_of_the_lines(put_kit):
    put_kit("draft", ["pending"])

    assert get_qty(put_kit("locked", ["pending"], qty=24)) == 24


def test_locked_kit_keeps_its_lines(put_kit):
    put_kit("locked", ["pending"])

    assert get_qty(put_kit("locked", ["pending"], qty=24)) == 10


@pytest.mark.parametrize(
    ("status", "outcomes"),
    [("locked", ["completed", "pending"]), ("done", ["completed", "skipped"])],
)
def test_kit_started_offline_arrives_in_one_upload(put_kit, status, outcomes):
    response = put_kit(status, outcomes)

    assert (response.status_code, response.json()["status"]) == (201, status)
    assert (get_outcomes(response), get_qty(response)) == (outcomes, 10)


@pytest.mark.parametrize("stale_status", ["draft", "locked"])
def test_stale_upload_changes_nothing(put_kit, stale_status):
    expected = put_kit("done", ["completed", "skipped"]).json()

    response = put_kit(stale_status, ["pending", "pending", "pending"], qty=1)

    assert (response.status_code, response.json()) == (200, expected)


def test_stop_can_be_added_to_a_locked_kit(put_kit):
    put_kit("locked", ["pending"])

    assert get_outcomes(put_kit("locked", ["pending", "pending"])) == ["pending", "pending"]


def test_stale_upload_keeps_an_added_stop(put_kit):
    put_kit("locked", ["pending", "pending"])

    assert get_outcomes(put_kit("locked", ["pending"])) == ["pending", "pending"]


def test_skipped_stop_can_be_completed_later(put_kit):
    put_kit("done", ["skipped"])

    assert get_outcomes(put_kit("done", ["completed"])) == ["completed"]


def test_outcomes_from_two_phones_finish_the_kit(put_kit):
    put_kit("locked", ["completed", "pending"])

    response = put_kit("locked", ["pending", "skipped"])

    assert (response.json()["status"], get_outcomes(response)) == ("done", ["completed", "skipped"])


def test_stop_taken_off_the_route_does_not_keep_the_kit_locked(put_kit, patch_route, machines):
    patch_route(machineIds=[machines[0].id])

    response = put_kit("locked", ["completed", "pending"])

    assert (response.json()["status"], get_outcomes(response)) == ("done", ["completed"])


def test_kit_of_a_reassigned_route_is_accepted(put_kit, patch_route, manager):
    patch_route(driverUid=manager.id)

    assert put_kit("done", ["completed"]).status_code == 201


def test_saved_kit_is_in_the_next_sync(put_kit, driver_client):
    cursor = driver_client.get("/sync").json()["cursor"]

    kit = put_kit("locked", ["pending"]).json()

    assert driver_client.get("/sync", {"since": cursor}).json()["kits"] == [kit]


def test_route_of_another_driver_is_refused(put_kit, organization):
    client = create_client(MemberFactory(organization=organization).user)

    response = put_kit("draft", ["pending"], client=client)

    assert get_errors(response) == [("routeId", "does_not_exist")]


def test_kit_of_another_member_is_not_found(put_kit, manager_client):
    put_kit("draft", ["pending"])

    assert put_kit("done", ["skipped"], client=manager_client).status_code == 404


def test_kit_cannot_move_to_another_route(put_kit, organization, driver):
    other_route = RouteFactory(organization=organization, driver=driver)
    put_kit("draft", ["pending"])

    assert get_errors(put_kit("draft", [], routeId=other_route.id)) == [(None, "kit_conflict")]


def test_machine_on_no_route_of_the_driver_is_refused(put_kit, organization):
    stop = {"machineId": MachineFactory(organization=organization).id, "outcome": "pending"}

    assert get_errors(put_kit("draft", [], stops=[stop])) == [("stops", "does_not_exist")]


def test_product_of_another_organization_is_refused_and_nothing_is_saved(put_kit):
    line = {"productId": ProductFactory().id, "qty": 1, "picked": False}

    assert get_errors(put_kit("draft", [], lines=[line])) == [("lines", "does_not_exist")]
    assert not Kit.objects.exists()


def test_duplicate_product_is_refused(put_kit, product):
    line = {"productId": product.id, "qty": 1, "picked": False}

    assert get_errors(put_kit("draft", [], lines=[line, line])) == [("lines", "duplicate")]


@pytest.mark.parametrize(("qty", "code"), [(-1, "min_value"), (1_000_000, "max_value")])
def test_qty_out_of_range_is_refused(put_kit, qty, code):
    assert get_errors(put_kit("draft", [], qty=qty)) == [("lines.0.qty", code)]


def test_date_out_of_range_is_refused(put_kit):
    assert get_errors(put_kit("draft", [], date="9999-12-31")) == [("date", "max_value")]


def test_large_kit_needs_no_query_per_line(put_kit, organization, django_assert_max_num_queries):
    products = ProductFactory.create_batch(40, organization=organization)
    lines = [{"productId": product.id, "qty": 1, "picked": True} for product in products]

    with django_assert_max_num_queries(21):
        assert put_kit("locked", ["pending"] * 3, lines=lines).status_code == 201
