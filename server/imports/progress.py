"""A running job's progress. It is cached, because a transaction hides writes until it commits."""

from collections.abc import Callable

from django.core.cache import cache

from core.circuit_breaker import call_redis
from imports.models import ImportJob

CACHE_TIMEOUT_SECONDS = 600

# Receives the number of rows that are done, and their total.
ProgressCallback = Callable[[int, int], None]


def _get_cache_key(job: ImportJob) -> str:
    return f"import-progress:{job.id}"


def set_progress(job: ImportJob, done_count: int, total_count: int) -> None:
    percentage = min(100 * done_count // max(total_count, 1), 100)
    call_redis(lambda: cache.set(_get_cache_key(job), percentage, CACHE_TIMEOUT_SECONDS))


def clear_progress(job: ImportJob) -> None:
    call_redis(lambda: cache.delete(_get_cache_key(job)))


def get_progress_pct(job: ImportJob) -> int:
    return call_redis(lambda: int(cache.get(_get_cache_key(job), 0))) or 0
