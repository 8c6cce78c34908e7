from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone

from accounts.models import Member, Organization
from sync.versioning import publish_changes


def publish_and_get_cursor(client, organization):
    publish_changes(organization.id)
    return client.get("/sync").json()["cursor"]


def restore_initial_versions():
    Organization.objects.update(sync_version=0)
    Member.objects.update(sync_version=0)
    call_command("force_full_sync")


def test_cursor_from_after_the_backup_gets_a_full_sync(driver_client, organization):
    cursor = publish_and_get_cursor(driver_client, organization)

    restore_initial_versions()
    publish_changes(organization.id)

    assert driver_client.get("/sync", {"since": cursor}).json()["isFullSync"] is True


def test_second_restore_of_one_backup_invalidates_the_cursors_of_the_first(
    driver_client, organization, time_machine
):
    restore_initial_versions()
    cursor = publish_and_get_cursor(driver_client, organization)

    time_machine.move_to(timezone.now() + timedelta(minutes=1))
    restore_initial_versions()
    publish_changes(organization.id)

    assert driver_client.get("/sync", {"since": cursor}).json()["isFullSync"] is True


def test_cursor_from_after_the_restore_gets_only_changes(driver_client, organization):
    restore_initial_versions()
    cursor = driver_client.get("/sync").json()["cursor"]

    publish_changes(organization.id)

    assert driver_client.get("/sync", {"since": cursor}).json()["isFullSync"] is False
