from functools import partial

import pytest

from accounts.models import Organization
from core.tests.concurrency import run_concurrently
from core.tests.factories import SlotFactory
from core.tests.responses import get_errors
from visits.tests.uploads import upload_count

BODY = {"name": "Harbor", "currency": "eur", "timeZone": "Europe/Berlin", "displayName": "Maya"}


def count_machines_needing_service(client):
    return len(client.get("/machines?needsService=true").json()["results"])


def test_creator_becomes_the_manager(new_user_client):
    member = new_user_client.post("/orgs", BODY).json()

    organization = new_user_client.get("/sync").json()["organization"]
    assert (member["role"], member["displayName"]) == ("manager", "Maya")
    assert (organization["currency"], organization["restockThresholdPct"]) == ("EUR", 40)


def test_legacy_zone_name_is_accepted(new_user_client):
    assert new_user_client.post("/orgs", BODY | {"timeZone": "Asia/Calcutta"}).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "code"),
    [
        ("name", " ", "blank"),
        ("displayName", "x" * 121, "max_length"),
        ("currency", "EURO", "invalid"),
        ("timeZone", "Europe", "unknown_time_zone"),
        ("restockThresholdPct", 101, "max_value"),
    ],
)
def test_invalid_field_is_refused(new_user_client, field, value, code):
    assert get_errors(new_user_client.post("/orgs", BODY | {field: value})) == [(field, code)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_organization(new_user_client):
    responses = run_concurrently(*[partial(new_user_client.post, "/orgs", BODY)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]
    assert Organization.objects.count() == 1


def test_new_name_reaches_a_driver_with_the_next_sync(manager_client, driver_client):
    cursor = driver_client.get("/sync").json()["cursor"]

    manager_client.patch("/orgs/current", {"name": "Pier Vending"})

    changes = driver_client.get("/sync", {"since": cursor}).json()
    assert (changes["organization"]["name"], changes["cursor"]) == ("Pier Vending", cursor + 1)


def test_driver_cannot_change_the_settings(driver_client):
    assert driver_client.patch("/orgs/current", {"name": "Mine"}).status_code == 403


def test_new_threshold_refreshes_the_stored_forecasts(organization, manager_client, time_machine):
    time_machine.move_to("2027-01-11T15:00:00Z")
    upload_count(
        manager_client, SlotFactory(machine__organization=organization, level=5), 5, filled=0
    )
    assert count_machines_needing_service(manager_client) == 0

    manager_client.patch("/orgs/current", {"restockThresholdPct": 60})

    assert count_machines_needing_service(manager_client) == 1


def test_new_time_zone_refreshes_the_stored_forecasts(organization, manager_client, time_machine):
    # January 4 in New York, but January 3 in Los Angeles.
    time_machine.move_to("2027-01-04T06:00:00Z")
    upload_count(manager_client, SlotFactory(machine__organization=organization), 8)
    time_machine.move_to("2027-01-10T20:00:00Z")
    assert count_machines_needing_service(manager_client) == 0

    manager_client.patch("/orgs/current", {"timeZone": "America/Los_Angeles"})

    assert count_machines_needing_service(manager_client) == 1
