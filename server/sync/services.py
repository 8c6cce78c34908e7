from dataclasses import dataclass

from django.db.models import Q, QuerySet

from accounts.models import Member, Organization
from catalog.models import Product, Warehouse
from core.scoping import get_assigned_machine_ids, get_visible_rows
from machines.models import Machine
from machines.queries import prefetch_active_slots
from routes.models import Kit, Route


@dataclass(frozen=True)
class SyncChanges:
    cursor: int
    is_full_sync: bool
    organization: Organization
    member: Member
    products: QuerySet[Product]
    warehouses: QuerySet[Warehouse]
    routes: QuerySet[Route]
    machines: QuerySet[Machine]
    kits: QuerySet[Kit]


def get_changes(*, member: Member, since: int | None) -> SyncChanges:
    """Return the member's offline data that changed after the cursor `since`.

    Authentication loaded the organization before any row is read here, so a concurrent write is
    sent again with the next sync instead of being lost.
    """
    cursor = member.organization.sync_version
    is_full_sync = since is None or not member.sync_version <= since <= cursor
    is_changed = Q() if is_full_sync else Q(sync_version__gt=since)
    machines = get_visible_rows(Machine, member).filter(id__in=get_assigned_machine_ids(member))
    return SyncChanges(
        cursor=cursor,
        is_full_sync=is_full_sync,
        organization=member.organization,
        member=member,
        products=get_visible_rows(Product, member).filter(is_changed),
        warehouses=get_visible_rows(Warehouse, member).filter(is_changed),
        routes=member.routes.filter(is_changed, archived=False).prefetch_related("stops"),
        machines=prefetch_active_slots(machines.filter(is_changed)),
        kits=member.kits.filter(is_changed).prefetch_related("stops", "lines"),
    )
