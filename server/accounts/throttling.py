from functools import partial
from time import time
from typing import TYPE_CHECKING, cast

from django.core.cache import BaseCache, caches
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
    """Counts requests in Redis, or in this process's memory while Redis is unreachable.

    Uses an atomic counter, because DRF's list of timestamps loses concurrent requests.
    """

    num_requests: int
    duration: int

    def allow_request(self, request: Request, view: "APIView") -> bool:
        key = str(self.get_cache_key(request, view))
        request_count = call_redis(partial(self.count_request, caches["default"], key))
        return (request_count or self.count_request(caches["fallback"], key)) <= self.num_requests

    def count_request(self, cache: BaseCache, key: str) -> int:
        """Return the count of key's current window, which starts with its first request."""
        self.window_end = cast(float, cache.get_or_set(key, time() + self.duration, self.duration))
        counter_key = f"{key}_{self.window_end}"
        # The counter outlives the window, so it cannot expire between these two calls.
        cache.add(counter_key, 0, 2 * self.duration)
        return cache.incr(counter_key)

    def wait(self) -> float:
        return max(self.window_end - time(), 1)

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
