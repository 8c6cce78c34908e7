from datetime import timedelta

import pytest

from core.tests.factories import SlotFactory, create_client
from machines.forecast import refresh_forecast
from notifications.tasks import send_morning_alerts
from notifications.tests.api import list_texts, register_push_token, upload_skip
from visits.tests.uploads import upload_count


@pytest.fixture(autouse=True)
def set_time_to_local_six(time_machine):
    time_machine.move_to("2027-01-11T11:00:00Z")


@pytest.fixture
def push_client(manager_client):
    register_push_token(manager_client)
    return manager_client


def list_messages(client):
    return client.get("/notifications/push-messages").json()["messages"]


def test_skip_opens_the_machine_and_a_service_visit_opens_the_visit(
    slot, driver_client, push_client
):
    upload_skip(driver_client, slot.machine)
    visit = upload_count(driver_client, slot, 3)

    targets = [(message["machineId"], message["visitId"]) for message in list_messages(push_client)]

    assert targets == [(str(slot.machine_id), None), (str(slot.machine_id), visit["id"])]


@pytest.mark.parametrize(
    ("notify_prefs", "expected"),
    [
        ({}, [("2 machines need service", "2 overdue, 1 with empty slots.")]),
        ({"overdue": False}, [("1 machine needs service", "1 with empty slots.")]),
        ({"overdue": False, "emptySlot": False}, []),
    ],
)
def test_one_summary_covers_the_enabled_morning_alerts(
    machine, push_client, notify_prefs, expected
):
    empty_slot = SlotFactory(machine__organization=machine.organization, level=0)
    refresh_forecast(machine=empty_slot.machine, slots=[empty_slot])
    push_client.patch("/me", {"notifyPrefs": notify_prefs})

    send_morning_alerts()

    assert [
        (message["title"], message["body"]) for message in list_messages(push_client)
    ] == expected


@pytest.mark.parametrize("changes", [{"notifyPrefs": {"routeSkipped": False}}, {"pushToken": None}])
def test_list_fills_while_banners_are_off(machine, driver_client, push_client, changes):
    push_client.patch("/me", changes)

    upload_skip(driver_client, machine)

    assert list_messages(push_client) == []
    assert list_texts(push_client) == ["Skipped: Site closed"]


def test_read_notification_has_no_banner(machine, driver_client, push_client):
    upload_skip(driver_client, machine)

    push_client.patch("/notifications", {"read": True})

    assert list_messages(push_client) == []


def test_notification_has_no_banner_after_a_day(machine, driver_client, push_client, time_machine):
    upload_skip(driver_client, machine)

    time_machine.shift(timedelta(days=1, minutes=1))

    assert list_messages(push_client) == []


def test_new_session_gets_no_earlier_banners(machine, driver_client, manager):
    upload_skip(driver_client, machine)

    new_client = create_client(manager.user)
    register_push_token(new_client)

    assert list_messages(new_client) == []


def test_push_token_moves_to_the_phones_next_user(machine, driver_client, push_client):
    register_push_token(driver_client)

    upload_skip(driver_client, machine)

    assert list_messages(push_client) == []
