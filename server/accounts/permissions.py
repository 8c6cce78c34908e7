from typing import TYPE_CHECKING

from rest_framework.exceptions import NotAuthenticated, PermissionDenied
from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request

from accounts.models import DeviceSession, Member

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_PERMISSION_CLASSES.
    from rest_framework.views import APIView


def get_session(request: Request) -> DeviceSession:
    if not isinstance(request.auth, DeviceSession):
        raise NotAuthenticated
    return request.auth


def get_member(request: Request) -> Member:
    """Return the caller's membership; raise 401 without a session and 403 without a membership."""
    try:
        return get_session(request).user.member
    except Member.DoesNotExist:
        raise PermissionDenied("The user belongs to no organization.", "not_a_member") from None


class IsMember(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return get_member(request).active


class IsManager(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return get_member(request).is_manager


class IsManagerOrReadOnly(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        return get_member(request).is_manager or request.method in SAFE_METHODS
