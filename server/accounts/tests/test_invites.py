from functools import partial

import pytest

from accounts.models import Invite
from accounts.tasks import delete_expired_codes
from core.tests.concurrency import run_concurrently
from core.tests.factories import UserFactory, create_client
from core.tests.responses import get_errors


@pytest.fixture
def invite(manager_client, time_machine):
    time_machine.move_to("2027-01-11T12:00:00Z", tick=False)
    return manager_client.post("/invites", {"role": "driver"}).json()


def redeem_code(client, code):
    return client.post("/invites/redeem", {"code": code, "displayName": "Diego"})


@pytest.mark.parametrize("role", ["driver", "manager"])
def test_invite_carries_its_role(organization, manager_client, new_user_client, role):
    code = manager_client.post("/invites", {"role": role}).json()["code"]

    member = redeem_code(new_user_client, f" {code.lower()} ").json()

    assert (member["orgId"], member["role"]) == (str(organization.id), role)


def test_invite_expires_after_7_days(invite, new_user_client, time_machine):
    time_machine.move_to("2027-01-18T12:00:00Z")

    response = redeem_code(new_user_client, invite["code"])

    assert invite["expiresAt"] == "2027-01-18T12:00:00Z"
    assert get_errors(response) == [("code", "invite_expired")]


def test_invite_stays_used_after_its_member_is_deleted(invite, new_user_client):
    redeem_code(new_user_client, invite["code"])
    new_user_client.delete("/me")

    response = redeem_code(create_client(UserFactory()), invite["code"])

    assert get_errors(response) == [("code", "invite_used")]


@pytest.mark.django_db(transaction=True)
def test_invite_works_once_under_concurrent_use(invite):
    clients = [create_client(user) for user in UserFactory.create_batch(4)]

    responses = run_concurrently(
        *[partial(redeem_code, client, invite["code"]) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_revoked_invite_is_unknown(invite, manager_client, new_user_client):
    manager_client.delete(f"/invites/{invite['id']}")

    assert get_errors(redeem_code(new_user_client, invite["code"])) == [("code", "invite_unknown")]


def test_existing_member_does_not_use_up_an_invite(invite, driver_client, new_user_client):
    assert get_errors(redeem_code(driver_client, invite["code"])) == [(None, "already_a_member")]
    assert redeem_code(new_user_client, invite["code"]).status_code == 200


def test_list_omits_expired_and_used_invites(invite, manager_client, new_user_client, time_machine):
    time_machine.move_to("2027-01-20T12:00:00Z")
    used, unused = (manager_client.post("/invites", {"role": "driver"}).json() for _ in range(2))
    redeem_code(new_user_client, used["code"])

    assert manager_client.get("/invites").json()["results"] == [unused]


@pytest.mark.parametrize(("now", "expected"), [("2027-02-17T11:00Z", 1), ("2027-02-17T13:00Z", 0)])
def test_cleanup_deletes_invites_30_days_after_their_expiry(invite, time_machine, now, expected):
    time_machine.move_to(now)

    delete_expired_codes()

    assert Invite.objects.count() == expected
