import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import PermissionDenied, ValidationError

from accounts.mail import send_sign_in_mail
from accounts.models import DeviceSession, Member, SignInLink, User
from accounts.tokens import generate_code, hash_token
from core.connections import release_database_connection
from notifications.live import close_sockets
from sync.versioning import publish_changes

LINK_TOKEN_LENGTH = 12
LINK_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class NewSession:
    token: str
    member: Member | None


def send_sign_in_link(*, email: str) -> None:
    token = generate_code(LINK_TOKEN_LENGTH)
    SignInLink.objects.create(
        email=email, token_hash=hash_token(token), expires_at=timezone.now() + LINK_LIFETIME
    )
    release_database_connection()
    send_sign_in_mail(email=email, token=token, lifetime=LINK_LIFETIME)


@transaction.atomic
def verify_sign_in_link(*, token: str, leave_if_deactivated: bool) -> NewSession:
    """Exchange a link's token for a session. A refusal rolls back, which leaves the link valid."""
    link = consume_link(token)
    user, _ = User.objects.get_or_create(
        email=link.email, defaults={"password": make_password(None)}
    )
    member = Member.objects.filter(user=user).first()
    if member and not member.active:
        if not leave_if_deactivated:
            raise PermissionDenied("The user's membership is deactivated.", "member_deactivated")
        user.sessions.all().delete()
        member.delete()
        publish_changes(member.organization_id)
        member = None
    session_token = secrets.token_urlsafe(32)
    DeviceSession.objects.create(user=user, token_hash=hash_token(session_token))
    return NewSession(token=session_token, member=member)


def consume_link(token: str) -> SignInLink:
    link = SignInLink.objects.select_for_update().filter(token_hash=hash_token(token)).first()
    if link is None:
        raise ValidationError({"token": "token matches no sign-in link."}, code="link_unknown")
    if link.used_at:
        raise ValidationError({"token": "token has already been used."}, code="link_used")
    if link.expires_at <= timezone.now():
        detail = f"token expired at {link.expires_at.isoformat()}."
        raise ValidationError({"token": detail}, code="link_expired")
    link.used_at = timezone.now()
    link.save(update_fields=["used_at"])
    return link


@transaction.atomic
def revoke_session(*, session: DeviceSession) -> None:
    close_sockets("session", session.id)
    session.delete()


@transaction.atomic
def set_push_token(*, session: DeviceSession, push_token: str | None) -> None:
    """Move push_token to session, so that the phone's previous user is no longer addressed."""
    if push_token:
        DeviceSession.objects.filter(push_token=push_token).update(push_token="")
    DeviceSession.objects.filter(id=session.id).update(push_token=push_token or "")
