import uuid

from accounts.models import Role
from core.tests.factories import MemberFactory
from notifications.tests.api import SKIP_FIELDS, list_notifications, list_texts, upload_skip
from visits.tests.uploads import build_line, build_visit, put_visit, upload_count, upload_visit


def test_skip_notifies_the_manager_with_its_reason(machine, driver_client, manager_client):
    upload_skip(driver_client, machine)

    [row] = list_notifications(manager_client)

    assert (row["type"], row["text"]) == ("routeSkipped", "Skipped: Site closed")
    assert (row["machineId"], row["machineName"]) == (str(machine.id), "Library lobby")


def test_service_visit_notifies_with_its_units_and_revenue(slot, driver_client, manager_client):
    visit = upload_count(driver_client, slot, 3)

    [row] = list_notifications(manager_client)

    assert (row["type"], row["visitId"]) == ("visitCompleted", visit["id"])
    assert (row["text"], row["revenue"]) == ("Visit completed. 7 filled.", "10.00")


def test_leveling_visit_notifies_without_revenue(slot, driver_client, manager_client):
    upload_visit(
        driver_client, slot.machine, [build_line(slot, counted=3, filled=0)], kind="leveling"
    )

    [row] = list_notifications(manager_client)

    assert (row["text"], row["revenue"]) == ("Levels corrected.", None)


def test_only_the_other_active_managers_are_notified(machine, manager, manager_client, driver):
    organization = manager.organization
    other_manager = MemberFactory(organization=organization, role=Role.MANAGER)
    inactive_manager = MemberFactory(organization=organization, role=Role.MANAGER, active=False)

    upload_skip(manager_client, machine)

    members = [other_manager, inactive_manager, manager, driver]
    assert [member.notifications.count() for member in members] == [1, 0, 0, 0]


def test_repeated_upload_notifies_once(machine, driver_client, manager_client):
    body, visit_id = build_visit(machine, **SKIP_FIELDS), uuid.uuid4()

    put_visit(driver_client, body, visit_id)
    put_visit(driver_client, body, visit_id)

    assert list_texts(manager_client) == ["Skipped: Site closed"]


def test_demoted_manager_loses_their_notifications(
    slot, driver, driver_client, manager, manager_client
):
    upload_count(driver_client, slot, 3)
    manager_client.patch(f"/members/{driver.id}", {"role": "manager"})

    driver_client.patch(f"/members/{manager.id}", {"role": "driver"})

    assert list_notifications(manager_client) == []
