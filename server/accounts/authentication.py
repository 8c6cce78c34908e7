from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import DeviceSession, User
from accounts.tokens import hash_token


def find_active_session(token: str) -> DeviceSession | None:
    """Return the session for token, or None if it is unknown or its member is deactivated."""
    return (
        DeviceSession.objects.select_related("user__member__organization")
        .filter(token_hash=hash_token(token))
        .exclude(user__member__active=False)
        .first()
    )


class DeviceSessionAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = find_active_session(key)
        if session is None:
            raise AuthenticationFailed("The bearer token matches no active session.")
        return session.user, session
