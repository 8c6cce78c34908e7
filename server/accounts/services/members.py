from typing import Any

from django.db import IntegrityError, transaction
from django.db.models import Q
from rest_framework.exceptions import NotFound

from accounts.models import DeviceSession, Invite, Member, Organization, Role, User
from core.errors import ConflictError
from notifications.live import close_sockets
from routes.services import unassign_driver
from sync.versioning import publish_changes


def create_member(
    *, user: User, organization: Organization, role: str, display_name: str
) -> Member:
    try:
        return Member.objects.create(
            user=user, organization=organization, role=role, display_name=display_name
        )
    except IntegrityError:
        raise ConflictError(
            "The user already belongs to an organization.", "already_a_member"
        ) from None


def lock_member(member: Member, *, is_losing_manager_access: bool) -> Member:
    """Lock and reload member. Raise 409 if the change would leave no active manager.

    The active managers are locked too, so two of them cannot remove each other concurrently.
    """
    rows = list(
        Member.objects.filter(organization_id=member.organization_id)
        .filter(Q(id=member.id) | Q(role=Role.MANAGER, active=True))
        .order_by("id")
        .select_for_update(no_key=True, of=("self",))
    )
    if member not in rows:
        raise NotFound(f"Member {member.id} has been deleted.")
    member = rows[rows.index(member)]
    if is_losing_manager_access and member.is_manager and len(rows) == 1:
        raise ConflictError(f"Member {member.id} is the last active manager.", "last_manager")
    return member


@transaction.atomic
def update_member(*, member: Member, changes: dict[str, Any]) -> Member:
    """Apply changes to display_name, role, active or single keys of notify_prefs."""
    is_deactivating = changes.get("active") is False
    member = lock_member(
        member, is_losing_manager_access=is_deactivating or changes.get("role") == Role.DRIVER
    )
    was_manager, was_active = member.is_manager, member.active
    member.display_name = changes.get("display_name", member.display_name)
    member.role = changes.get("role", member.role)
    member.active = changes.get("active", member.active)
    member.notify_prefs |= changes.get("notify_prefs", {})
    member.save()
    if is_deactivating:
        end_member_access(member)
    if was_manager and not member.is_manager:
        # A manager's notifications name machines and sales that a driver may not see.
        member.notifications.all().delete()
    if was_manager and was_active and not (member.is_manager and member.active):
        # Every manager can read the open invites, and could rejoin with one.
        Invite.objects.filter(organization_id=member.organization_id, used_at=None).delete()
    if (member.is_manager, member.active) == (was_manager, was_active):
        publish_changes(member.organization_id, driver_ids=[member.id])
    else:
        publish_changes(member.organization_id, Member.objects.filter(id=member.id))
    return member


def end_member_access(member: Member) -> None:
    unassign_driver(member=member)
    DeviceSession.objects.filter(user_id=member.user_id).update(push_token="")
    close_sockets("member", member.id)
