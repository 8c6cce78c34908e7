import json

import pytest
from django.db import OperationalError

from accounts.models import DeviceSession
from accounts.services.deletion import delete_account
from accounts.tests.links import request_link
from core.tests.concurrency import run_while_locked
from core.tests.database import dump_database
from core.tests.factories import MachineFactory, RouteFactory, SlotFactory
from core.tests.responses import get_errors
from machines.models import Machine
from visits.tests.uploads import post_photo, upload_count


@pytest.fixture
def visit(driver, driver_client, manager):
    slot = SlotFactory(machine__organization=driver.organization, level=8)
    RouteFactory(organization=driver.organization, driver=driver, machines=[slot.machine])
    visit = upload_count(driver_client, slot, 3)
    post_photo(driver_client, visit["id"])
    return visit


def delete_organization(client, name="Harbor Vending"):
    return client.delete("/orgs/current", query_params={"name": name})


def test_account_deletion_leaves_no_name_address_or_token(driver, driver_client, visit):
    driver_client.patch("/me", {"pushToken": "installation-1"})
    request_link(driver.user.email)
    token_hash = DeviceSession.objects.get(user=driver.user).token_hash
    traces = [driver.display_name, driver.user.email, str(driver.id), token_hash, "installation-1"]
    assert [trace for trace in traces if trace in dump_database()] == traces

    assert driver_client.delete("/me").status_code == 204

    assert [trace for trace in traces if trace in dump_database()] == []


def test_account_deletion_keeps_visits_without_their_driver(driver_client, manager_client, visit):
    driver_client.delete("/me")

    kept_visit = manager_client.get(f"/visits/{visit['id']}").json()

    assert (kept_visit["driverUid"], kept_visit["lines"][0]["revenue"]) == (None, "10.00")


@pytest.mark.django_db(transaction=True)
def test_account_deletion_waits_for_the_machines_of_its_visits(driver, visit):
    with pytest.raises(OperationalError, match="lock timeout"):
        run_while_locked(Machine.objects.all(), lambda: delete_account(user=driver.user))


def test_last_manager_cannot_delete_their_account(manager_client):
    response = manager_client.delete("/me")

    assert (response.status_code, get_errors(response)) == (409, [(None, "last_manager")])


def test_user_without_an_organization_can_delete_their_account(new_user_client):
    new_user_client.delete("/me")

    assert dump_database() == "[]"


def test_organization_deletion_needs_its_name(manager_client):
    assert get_errors(delete_organization(manager_client, "Harbor")) == [("name", "name_mismatch")]


def test_organization_with_another_active_member_cannot_be_deleted(manager_client, driver):
    assert get_errors(delete_organization(manager_client)) == [(None, "other_members")]


def test_organization_deletion_leaves_only_accounts(driver, manager_client, visit):
    manager_client.post(f"/visits/{visit['id']}/void")
    manager_client.patch(f"/members/{driver.id}", {"active": False})

    assert delete_organization(manager_client).status_code == 204

    remaining_models = {row["model"] for row in json.loads(dump_database())}
    assert remaining_models == {"accounts.user", "accounts.devicesession"}


def test_organization_deletion_removes_the_photo_files(
    driver_client, manager_client, visit, tmp_path, django_capture_on_commit_callbacks
):
    driver_client.delete("/me")
    assert len(list(tmp_path.rglob("*.jpg"))) == 1

    with django_capture_on_commit_callbacks(execute=True):
        delete_organization(manager_client)

    assert list(tmp_path.rglob("*.jpg")) == []


def test_organization_deletion_spares_other_organizations(manager_client):
    other_machine = MachineFactory()

    delete_organization(manager_client)

    assert list(Machine.objects.all()) == [other_machine]


def test_manager_can_delete_their_account_after_the_organization(manager_client):
    delete_organization(manager_client)

    assert manager_client.delete("/me").status_code == 204
