from functools import partial

import pytest

from accounts.models import Member, Role
from accounts.tests.links import request_link_token, verify_token
from core.tests.concurrency import run_concurrently
from core.tests.factories import MemberFactory, RouteFactory, SlotFactory, create_client
from core.tests.responses import get_errors
from routes.models import Kit, KitStatus
from visits.tests.uploads import upload_count


def patch_member(client, member, **changes):
    return client.patch(f"/members/{member.id}", changes)


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["ana Ruiz", "Diego Alvarez", "Maya Chen"]),
        ({"excludeSelf": "true"}, ["ana Ruiz", "Diego Alvarez"]),
        ({"active": "false"}, ["ana Ruiz"]),
        ({"search": "ALV die"}, ["Diego Alvarez"]),
        ({"search": "van7@"}, ["Diego Alvarez"]),
    ],
)
def test_list_is_filtered_and_sorted_by_name(organization, manager_client, query, expected):
    manager_client.patch("/me", {"displayName": "Maya Chen"})
    MemberFactory(
        organization=organization, display_name="Diego Alvarez", user__email="van7@example.com"
    )
    MemberFactory(organization=organization, display_name="ana Ruiz", active=False)
    MemberFactory(display_name="Another organization's driver")

    rows = manager_client.get("/members", query).json()["results"]

    assert [row["displayName"] for row in rows] == expected


def test_list_takes_two_queries(organization, manager_client, django_assert_num_queries):
    MemberFactory.create_batch(5, organization=organization)

    with django_assert_num_queries(2):
        manager_client.get("/members")


@pytest.mark.parametrize(
    ("status", "expected"), [(KitStatus.LOCKED, True), (KitStatus.DONE, False)]
)
def test_locked_kit_is_an_unfinished_route(organization, driver, manager_client, status, expected):
    route = RouteFactory(organization=organization, driver=driver)
    Kit.objects.create(
        organization=organization, route=route, driver=driver, date="2027-01-11", status=status
    )

    row = manager_client.get(f"/members/{driver.id}").json()

    assert (row["routeCount"], row["hasUnfinishedRoute"]) == (1, expected)


def test_toggle_leaves_the_other_toggles_as_they_are(driver_client):
    driver_client.patch("/me", {"notifyPrefs": {"emptySlot": False}})

    member = driver_client.patch("/me", {"notifyPrefs": {"overdue": False}}).json()

    assert member["notifyPrefs"] == {
        "overdue": False,
        "emptySlot": False,
        "routeSkipped": True,
        "visitCompleted": True,
    }


def test_driver_cannot_change_their_own_role(driver, driver_client):
    assert driver_client.patch("/me", {"role": "manager"}).json()["role"] == "driver"
    assert patch_member(driver_client, driver, role="manager").status_code == 403


def test_change_of_role_forces_a_full_sync(driver, driver_client, manager_client):
    cursor = driver_client.get("/sync").json()["cursor"]

    patch_member(manager_client, driver, role="manager")

    assert driver_client.get("/sync", {"since": cursor}).json()["isFullSync"] is True


@pytest.mark.parametrize("changes", [{"role": "driver"}, {"active": False}])
def test_last_active_manager_keeps_their_access(manager, manager_client, changes):
    MemberFactory(organization=manager.organization, role=Role.MANAGER, active=False)

    response = patch_member(manager_client, manager, **changes)

    assert (response.status_code, get_errors(response)) == (409, [(None, "last_manager")])


@pytest.mark.django_db(transaction=True)
def test_managers_who_all_leave_concurrently_leave_one_behind(organization):
    first, second, third = MemberFactory.create_batch(
        3, organization=organization, role=Role.MANAGER
    )

    responses = run_concurrently(
        partial(patch_member, create_client(first.user), first, role="driver"),
        partial(patch_member, create_client(second.user), second, active=False),
        partial(create_client(third.user).delete, "/me"),
    )

    assert [response.status_code for response in responses].count(409) == 1
    assert Member.objects.filter(role=Role.MANAGER, active=True).count() == 1


def test_deactivation_ends_access(driver, driver_client, manager_client):
    patch_member(manager_client, driver, active=False)

    assert driver_client.get("/sync").status_code == 401


def test_deactivation_unassigns_routes(driver, manager_client):
    route = RouteFactory(organization=driver.organization, driver=driver)

    patch_member(manager_client, driver, active=False)

    assert manager_client.get(f"/routes/{route.id}").json()["driverUid"] is None


def test_reactivation_lets_a_queued_visit_upload(driver, driver_client, manager_client):
    slot = SlotFactory(machine__organization=driver.organization, level=8)
    RouteFactory(organization=driver.organization, driver=driver, machines=[slot.machine])
    patch_member(manager_client, driver, active=False)

    patch_member(manager_client, driver, active=True)

    assert upload_count(driver_client, slot, 3)["lines"][0]["unitsSold"] == 5


def test_deactivated_member_is_told_at_sign_in(driver, manager_client):
    patch_member(manager_client, driver, active=False)

    response = verify_token(request_link_token(driver.user.email))

    assert (response.status_code, get_errors(response)) == (403, [(None, "member_deactivated")])


def test_deactivated_member_can_leave_with_the_refused_link(driver, driver_client, manager_client):
    patch_member(manager_client, driver, active=False)
    token = request_link_token(driver.user.email)
    verify_token(token)

    assert verify_token(token, leaveIfDeactivated=True).json()["member"] is None
    assert driver_client.get("/me").status_code == 401


def test_member_who_was_restored_meanwhile_does_not_leave(driver):
    session = verify_token(request_link_token(driver.user.email), leaveIfDeactivated=True).json()

    assert session["member"]["uid"] == str(driver.id)


@pytest.mark.parametrize(
    ("role", "changes", "expected_invite_count"),
    [
        (Role.MANAGER, {"active": False}, 0),
        (Role.MANAGER, {"role": "driver"}, 0),
        (Role.DRIVER, {"active": False}, 1),
    ],
)
def test_open_invites_are_revoked_when_a_manager_loses_access(
    organization, manager_client, role, changes, expected_invite_count
):
    manager_client.post("/invites", {"role": "manager"})

    patch_member(manager_client, MemberFactory(organization=organization, role=role), **changes)

    assert len(manager_client.get("/invites").json()["results"]) == expected_invite_count
