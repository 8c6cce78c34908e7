from functools import partial

from django.core.files.storage import default_storage
from django.db import transaction
from rest_framework.exceptions import ValidationError

from accounts.models import DeviceSession, Invite, Member, SignInLink, User
from accounts.services.members import end_member_access, lock_member
from core.errors import ConflictError
from imports.models import ImportJob
from machines.queries import lock_machines, lock_organization_machines
from notifications.live import close_sockets
from sync.versioning import publish_changes
from visits.models import VisitLine, VisitPhoto


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete the user with their membership, sessions and links. Their visits lose the driver."""
    member = Member.objects.filter(user=user).first()
    if member:
        lock_machines(member.visits.values_list("machine", flat=True))
        member = lock_member(member, is_losing_manager_access=True)
        end_member_access(member)
    SignInLink.objects.filter(email=user.email).delete()
    user.delete()
    if member:
        publish_changes(member.organization_id)


@transaction.atomic
def delete_organization(*, member: Member, name: str) -> None:
    """Delete the organization of member, its only active member. name confirms the deletion."""
    organization = member.organization
    if name.casefold() != organization.name.casefold():
        raise ValidationError(
            {"name": "name differs from the organization's name."}, code="name_mismatch"
        )
    lock_organization_machines(organization.id)
    # Deleting the invites first waits for a concurrent redemption and prevents a later one.
    Invite.objects.filter(organization=organization).delete()
    members = Member.objects.filter(organization=organization).order_by("id")
    if [row for row in members.select_for_update(no_key=True) if row.active] != [member]:
        raise ConflictError("The organization has other active members.", "other_members")
    DeviceSession.objects.filter(user__member__in=members.filter(active=False)).delete()
    file_names = [
        *VisitPhoto.objects.filter(organization=organization).values_list("file", flat=True),
        *ImportJob.objects.filter(organization=organization).values_list("file", flat=True),
    ]
    transaction.on_commit(partial(delete_files, file_names))
    close_sockets("organization", organization.id)
    # One statement. The cascade would load every line into memory to check its RESTRICT keys.
    VisitLine.objects.filter(visit__organization=organization).delete()
    organization.delete()


def delete_files(file_names: list[str]) -> None:
    for file_name in filter(None, file_names):
        default_storage.delete(file_name)
