from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Invite, Member, Organization, User
from accounts.services.members import create_member
from accounts.tokens import generate_code
from sync.versioning import publish_changes

INVITE_CODE_LENGTH = 6
INVITE_LIFETIME = timedelta(days=7)


@transaction.atomic
def create_invite(*, organization: Organization, role: str) -> Invite:
    fields = {
        "organization": organization,
        "role": role,
        "expires_at": timezone.now() + INVITE_LIFETIME,
    }
    is_created = False
    # Codes are unique across organizations, so a collision is retried.
    while not is_created:
        invite, is_created = Invite.objects.get_or_create(
            code=generate_code(INVITE_CODE_LENGTH), defaults=fields
        )
    publish_changes(organization.id, driver_ids=[])
    return invite


@transaction.atomic
def revoke_invite(*, invite: Invite) -> None:
    invite.delete()
    publish_changes(invite.organization_id, driver_ids=[])


@transaction.atomic
def redeem_invite(*, user: User, code: str, display_name: str) -> Member:
    invite = Invite.objects.select_for_update().filter(code=code).first()
    if invite is None:
        raise ValidationError({"code": "code matches no invite."}, code="invite_unknown")
    if invite.used_at:
        raise ValidationError({"code": "code has already been used."}, code="invite_used")
    if invite.expires_at <= timezone.now():
        detail = f"code expired at {invite.expires_at.isoformat()}."
        raise ValidationError({"code": detail}, code="invite_expired")
    member = create_member(
        user=user, organization=invite.organization, role=invite.role, display_name=display_name
    )
    invite.used_at = timezone.now()
    invite.used_by = member
    invite.save(update_fields=["used_at", "used_by"])
    publish_changes(invite.organization_id, driver_ids=[])
    return member
