"""Keeps requests fast while Redis is down. Nothing that Redis holds is the only copy."""

import logging
from collections.abc import Callable
from typing import TypeVar

from django.core.cache import caches
from kombu.exceptions import OperationalError
from redis import RedisError

logger = logging.getLogger(__name__)

ResultT = TypeVar("ResultT")

OPEN_CIRCUIT_KEY = "redis_circuit_open"
OPEN_CIRCUIT_SECONDS = 5


def call_redis(operation: Callable[[], ResultT]) -> ResultT | None:
    """Return the result of operation, or None if Redis fails or just failed in this process."""
    if caches["fallback"].get(OPEN_CIRCUIT_KEY):
        return None
    try:
        return operation()
    except (RedisError, OperationalError, OSError) as error:
        logger.warning("Bypassing Redis for %s seconds: %s", OPEN_CIRCUIT_SECONDS, error)
        caches["fallback"].set(OPEN_CIRCUIT_KEY, True, OPEN_CIRCUIT_SECONDS)
        return None
