from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from django.db.models import Q

from accounts.models import Member, Organization
from catalog.models import Product, Warehouse
from core.scoping import get_assigned_machine_ids, get_visible_rows
from machines.models import Machine
from routes.models import Kit, KitStatus, Route

# A full sync omits older kits, unless their route is still in progress.
RECENT_KIT_AGE = timedelta(days=2)


@dataclass(frozen=True)
class SyncChanges:
    cursor: int
    is_full_sync: bool
    organization: Organization
    member: Member
    products: Sequence[Product] = ()
    warehouses: Sequence[Warehouse] = ()
    routes: Sequence[Route] = ()
    machines: Sequence[Machine] = ()
    kits: Sequence[Kit] = ()


def get_changes(*, member: Member, since: int | None) -> SyncChanges:
    """Return the member's offline data that changed after the cursor `since`.

    Authentication loaded the organization before any row is read here, so a concurrent write is
    sent again with the next sync instead of being lost.
    """
    organization = member.organization
    cursor = organization.sync_version
    if since == cursor:
        return SyncChanges(
            cursor=cursor, is_full_sync=False, organization=organization, member=member
        )

    is_full_sync = since is None or not member.sync_version <= since <= cursor
    is_changed = Q() if is_full_sync else Q(sync_version__gt=since)
    is_recent_kit = Q(status=KitStatus.LOCKED) | Q(
        date__gte=organization.get_today() - RECENT_KIT_AGE
    )
    kits = member.kits.filter(is_recent_kit if is_full_sync else is_changed)
    return SyncChanges(
        cursor=cursor,
        is_full_sync=is_full_sync,
        organization=organization,
        member=member,
        products=list(get_visible_rows(Product, member).filter(is_changed)),
        warehouses=list(get_visible_rows(Warehouse, member).filter(is_changed)),
        routes=list(member.routes.filter(is_changed, archived=False).prefetch_related("stops")),
        machines=list(Machine.objects.filter(is_changed, id__in=get_assigned_machine_ids(member))),
        kits=list(kits.prefetch_related("stops", "lines")),
    )
