from functools import partial
from typing import TYPE_CHECKING

from django.core.cache import caches
from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle, UserRateThrottle

from accounts.input_serializers import SignInLinkInputSerializer
from accounts.tokens import hash_token
from core.circuit_breaker import call_redis
from core.serializers import validate_body

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView


class FallbackThrottle(SimpleRateThrottle):
    """Counts requests in this process's memory while Redis is unreachable."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        check_rate = partial(super().allow_request, request, view)
        is_allowed = call_redis(check_rate)
        if is_allowed is None:
            self.cache = caches["fallback"]
            return check_rate()
        return is_allowed

    def build_cache_key(self, identifier: str) -> str:
        return self.cache_format % {"scope": self.scope, "ident": hash_token(identifier)}


class UserThrottle(FallbackThrottle, UserRateThrottle):
    pass


class AuthThrottle(FallbackThrottle):
    """Limits sign-in and invite calls per client address."""

    scope = "auth"

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        return self.build_cache_key(str(self.get_ident(request)))


class LinkThrottle(FallbackThrottle):
    """Limits sign-in mails per recipient address."""

    scope = "link"

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        return self.build_cache_key(validate_body(SignInLinkInputSerializer, request)["email"])
