from datetime import timedelta

import pytest
from django.utils.module_loading import import_string

from accounts.models import Role
from core.tests.concurrency import run_concurrently
from core.tests.factories import MachineFactory, MemberFactory, RouteFactory, SlotFactory
from machines.forecast import refresh_forecast
from notifications.tasks import send_morning_alerts, send_organization_alerts
from notifications.tests.api import list_texts
from visits.tests.uploads import upload_count

SIX_IN_NEW_YORK = "2027-01-11T11:00:00Z"


@pytest.fixture
def run_task(time_machine):
    def run_task_at(timestamp=SIX_IN_NEW_YORK):
        time_machine.move_to(timestamp, tick=False)
        send_morning_alerts()

    return run_task_at


@pytest.mark.parametrize(
    ("time_zone", "start", "expected"),
    [
        ("Pacific/Auckland", "2027-01-10T11:00Z", ["01-10 17:00", "01-11 17:00"]),
        ("Asia/Kolkata", "2027-01-10T18:30Z", ["01-11 00:30", "01-12 00:30"]),
        ("Pacific/Honolulu", "2027-01-11T10:00Z", ["01-11 16:00", "01-12 16:00"]),
        # Clocks go forward on March 14, and back on October 31.
        ("America/New_York", "2027-03-13T05:00Z", ["03-13 11:00", "03-14 10:00"]),
        ("Europe/Berlin", "2027-10-29T22:00Z", ["10-30 04:00", "10-31 05:00"]),
    ],
)
def test_alerts_come_once_a_day_at_local_six(db, time_machine, time_zone, start, expected):
    manager = MemberFactory(role=Role.MANAGER, organization__time_zone=time_zone)
    MachineFactory(organization=manager.organization)
    time_machine.move_to(start, tick=False)

    for _ in range(96):
        send_morning_alerts()
        time_machine.shift(timedelta(minutes=30))

    alerts = manager.notifications.order_by("created_at")
    assert [f"{alert.created_at:%m-%d %H:%M}" for alert in alerts] == expected


def test_run_serves_only_the_organizations_whose_six_has_passed(db, run_task):
    time_zones = ["Europe/Berlin", "America/New_York", "America/Chicago"]
    managers = [
        MemberFactory(role=Role.MANAGER, organization__time_zone=name) for name in time_zones
    ]
    for manager in managers:
        MachineFactory(organization=manager.organization)

    run_task()

    assert [manager.notifications.count() for manager in managers] == [1, 1, 0]


def test_first_run_at_nine_sends_the_alerts(machine, manager_client, run_task):
    run_task("2027-01-11T14:00:00Z")

    assert list_texts(manager_client) == ["Overdue. Not serviced yet."]


def test_later_runs_add_nothing_on_the_same_day(machine, manager, run_task):
    run_task()
    MachineFactory(organization=manager.organization)

    run_task("2027-01-11T20:00:00Z")
    send_organization_alerts(manager.organization_id)

    assert manager.notifications.count() == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_one_set(machine, manager, time_machine):
    time_machine.move_to(SIX_IN_NEW_YORK)

    run_concurrently(*[send_morning_alerts.run] * 3)

    assert manager.notifications.count() == 1


def test_alerts_go_once_to_managers_and_assigned_drivers(machine, manager, driver, run_task):
    organization = manager.organization
    RouteFactory(organization=organization, driver=manager, machines=[machine])
    former_driver = MemberFactory(organization=organization)
    RouteFactory(organization=organization, driver=former_driver, machines=[machine], archived=True)
    inactive_manager = MemberFactory(organization=organization, role=Role.MANAGER, active=False)

    run_task()

    members = [manager, driver, former_driver, inactive_manager]
    assert [member.notifications.count() for member in members] == [1, 1, 0, 0]


def test_archived_machine_gets_no_alert(organization, manager_client, run_task):
    MachineFactory(organization=organization, archived=True)

    run_task()

    assert list_texts(manager_client) == []


def test_machine_is_overdue_on_the_morning_that_its_interval_ends(
    organization, manager_client, run_task, time_machine
):
    time_machine.move_to("2027-01-04T19:00:00Z")
    upload_count(manager_client, SlotFactory(machine__organization=organization, level=8), 8)

    run_task("2027-01-10T11:00:00Z")
    run_task("2027-01-11T11:00:00Z")

    assert list_texts(manager_client) == ["Overdue. Last serviced 7 days ago."]


@pytest.mark.parametrize(
    ("codes", "expected"),
    [
        (["A2"], "A2 is probably empty."),
        (["A10", "A2"], "A2 and A10 are probably empty."),
        (["A1", "A2", "A3", "A4"], "A1, A2, A3 and A4 are probably empty."),
        (["A1", "A2", "A3", "A4", "A5"], "A1, A2, A3 and 2 more are probably empty."),
    ],
)
def test_empty_slot_alert_names_the_slots(organization, manager_client, run_task, codes, expected):
    machine = MachineFactory(organization=organization, last_visit_at=SIX_IN_NEW_YORK)
    machine.refresh_from_db()
    slots = [SlotFactory(machine=machine, code=code, level=0) for code in codes]
    refresh_forecast(machine=machine, slots=slots)

    run_task()

    assert list_texts(manager_client) == [expected]


def test_most_overdue_machine_is_listed_first(organization, manager_client, time_machine):
    for day in ["02", "01", "03"]:
        time_machine.move_to(f"2027-01-{day}T19:00:00Z")
        upload_count(manager_client, SlotFactory(machine__organization=organization, level=8), 8)
    time_machine.move_to(SIX_IN_NEW_YORK)

    send_morning_alerts()

    assert list_texts(manager_client) == [
        "Overdue. Last serviced 10 days ago.",
        "Overdue. Last serviced 9 days ago.",
        "Overdue. Last serviced 8 days ago.",
    ]


def test_run_takes_no_query_per_machine(manager, run_task, django_assert_max_num_queries):
    SlotFactory.create_batch(30, machine__organization=manager.organization)

    with django_assert_max_num_queries(18):
        run_task()

    assert manager.notifications.count() == 30


def test_beat_schedule_names_existing_tasks(settings):
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert "notifications.tasks.send_morning_alerts" in task_names
    assert [import_string(name).name for name in task_names] == task_names
