from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet, Subquery

from accounts.models import Organization
from notifications.live import send_to_sockets


def publish_changes(
    organization_id: UUID, *changed_rows: QuerySet[Any], driver_ids: Iterable[UUID] | None = None
) -> None:
    """Increment the organization's sync_version and stamp changed_rows with it.

    Call this last in the transaction, with changed_rows already locked or written. It locks the
    organization's row until the commit, so versions become visible in increasing order.

    After the commit, the organization's open apps are told to sync. driver_ids limits that to the
    managers and those drivers, so that one driver's work does not make every phone pull.
    """
    organization = Organization.objects.filter(id=organization_id)
    organization.update(sync_version=F("sync_version") + 1)
    for rows in changed_rows:
        rows.update(sync_version=Subquery(organization.values("sync_version")))
    hint = {"type": "sync"}
    if driver_ids is None:
        send_to_sockets("organization", organization_id, hint)
        return
    send_to_sockets("managers", organization_id, hint)
    for driver_id in driver_ids:
        send_to_sockets("member", driver_id, hint)
