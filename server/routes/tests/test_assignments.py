from datetime import timedelta

import pytest
from django.utils import timezone

from core.tests.factories import MachineFactory, MemberFactory, create_client
from routes.access import can_upload_for_machine, can_upload_for_route
from routes.models import EndedAssignment
from routes.services import unassign_driver
from routes.tasks import delete_expired_assignments


def get_cursor(client):
    return client.get("/sync").json()["cursor"]


def get_changes(client, cursor):
    return client.get("/sync", {"since": cursor}).json()


def test_new_driver_gets_a_full_sync_with_the_machines(patch_route, organization):
    new_driver = MemberFactory(organization=organization)
    client = create_client(new_driver.user)
    cursor = get_cursor(client)

    patch_route(driverUid=new_driver.id)

    changes = get_changes(client, cursor)
    assert (changes["isFullSync"], len(changes["machines"])) == (True, 3)


@pytest.mark.parametrize("fields", [{"driverUid": None}, {"archived": True}, {"machineIds": []}])
def test_driver_who_loses_machines_gets_a_full_sync_without_them(
    patch_route, driver_client, fields
):
    cursor = get_cursor(driver_client)

    patch_route(**fields)

    changes = get_changes(driver_client, cursor)
    assert (changes["isFullSync"], changes["machines"]) == (True, [])


def test_reordering_syncs_only_the_route(patch_route, driver_client, machines):
    cursor = get_cursor(driver_client)

    patch_route(machineIds=[machine.id for machine in reversed(machines)])

    changes = get_changes(driver_client, cursor)
    assert (changes["isFullSync"], len(changes["routes"]), changes["machines"]) == (False, 1, [])


def test_driver_can_upload_for_a_machine_on_their_route(driver, route, machines):
    assert can_upload_for_machine(member=driver, machine_id=machines[0].id)


def test_driver_cannot_upload_for_a_machine_that_was_never_theirs(driver, organization, route):
    machine = MachineFactory(organization=organization)

    assert not can_upload_for_machine(member=driver, machine_id=machine.id)


def test_manager_can_upload_only_within_the_organization(manager, machines):
    assert can_upload_for_machine(member=manager, machine_id=machines[0].id)
    assert not can_upload_for_machine(member=manager, machine_id=MachineFactory().id)


@pytest.mark.parametrize("fields", [{"driverUid": None}, {"archived": True}, {"machineIds": []}])
@pytest.mark.parametrize(("day_count", "expected"), [(29, True), (31, False)])
def test_driver_can_upload_for_30_days_after_losing_a_machine(
    patch_route, driver, machines, time_machine, fields, day_count, expected
):
    patch_route(**fields)
    time_machine.move_to(timezone.now() + timedelta(days=day_count))

    assert can_upload_for_machine(member=driver, machine_id=machines[0].id) is expected


@pytest.mark.parametrize(("day_count", "expected"), [(29, True), (31, False)])
def test_driver_can_upload_for_30_days_after_losing_a_route(
    patch_route, driver, route, time_machine, day_count, expected
):
    patch_route(driverUid=None)
    time_machine.move_to(timezone.now() + timedelta(days=day_count))

    assert can_upload_for_route(member=driver, route_id=route.id) is expected


def test_previous_driver_cannot_upload_for_a_machine_added_later(patch_route, driver, organization):
    machine = MachineFactory(organization=organization)

    patch_route(driverUid=None, machineIds=[machine.id])

    assert not can_upload_for_machine(member=driver, machine_id=machine.id)


def test_unassign_driver_leaves_the_route_without_a_driver(driver, route):
    unassign_driver(member=driver)

    route.refresh_from_db()
    assert route.driver is None


def test_unassigned_driver_can_still_upload(driver, route, machines):
    unassign_driver(member=driver)

    assert can_upload_for_machine(member=driver, machine_id=machines[0].id)


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(29, 1), (31, 0)])
def test_ended_assignment_is_deleted_after_30_days(
    patch_route, time_machine, day_count, expected_row_count
):
    patch_route(driverUid=None)
    time_machine.move_to(timezone.now() + timedelta(days=day_count))

    delete_expired_assignments()

    assert EndedAssignment.objects.count() == expected_row_count
