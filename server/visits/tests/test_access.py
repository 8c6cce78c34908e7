from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from core.tests.factories import MachineFactory, MemberFactory, create_client
from core.tests.responses import get_errors
from visits.tests.uploads import build_visit, put_visit, upload_count, upload_visit


def test_driver_cannot_upload_for_an_unassigned_machine(driver_client, organization):
    response = put_visit(driver_client, build_visit(MachineFactory(organization=organization)))

    assert get_errors(response) == [("machineId", "unknown_machine")]


def test_manager_cannot_upload_for_another_organization(manager_client):
    response = put_visit(manager_client, build_visit(MachineFactory()))

    assert get_errors(response) == [("machineId", "unknown_machine")]


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 201), (31, 400)])
def test_former_driver_can_upload_for_30_days(
    driver_client, manager_client, driver, machine, day_count, expected_status
):
    manager_client.patch(f"/routes/{driver.routes.get().id}", {"driverUid": None})

    with time_machine.travel(timezone.now() + timedelta(days=day_count)):
        assert put_visit(driver_client, build_visit(machine)).status_code == expected_status


def test_archived_records_accept_a_visit(driver_client, machine, slot, cola):
    for record in [machine, slot, cola]:
        record.archived = True
        record.save()

    assert upload_count(driver_client, slot, 3)["unitsSold"] == 5


def test_visit_holds_no_cost(driver_client, slot):
    assert "cost" not in str(upload_count(driver_client, slot, 3)).lower()


def test_driver_of_another_route_cannot_read_a_visit(driver_client, organization, machine):
    visit = upload_visit(driver_client, machine)
    other_client = create_client(MemberFactory(organization=organization).user)

    assert other_client.get(f"/visits/{visit['id']}").status_code == 404
    assert other_client.get("/visits").json()["results"] == []


def test_visit_of_a_deleted_account_has_no_driver(driver_client, manager_client, driver, machine):
    visit_id = upload_visit(driver_client, machine)["id"]

    driver.user.delete()

    visit = manager_client.get(f"/visits/{visit_id}").json()
    assert (visit["driverUid"], visit["driverName"]) == (None, None)


def test_machine_history_is_newest_first(
    manager_client, organization, slot, django_assert_num_queries
):
    upload_count(manager_client, slot, 3, "2024-03-06T10:00Z")
    upload_count(manager_client, slot, 6, "2024-03-08T10:00Z")
    upload_visit(manager_client, MachineFactory(organization=organization))

    with django_assert_num_queries(3):
        visits = manager_client.get(f"/visits?machineId={slot.machine_id}").json()["results"]

    assert [(visit["localDate"], visit["unitsFilled"]) for visit in visits] == [
        ("2024-03-08", 4),
        ("2024-03-06", 7),
    ]
