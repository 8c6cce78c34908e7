"""A running job's progress. It is cached, because a transaction hides writes until it commits.

An unreachable cache loses only the progress, never the job.
"""

from collections.abc import Callable
from contextlib import suppress

from django.core.cache import cache
from redis import RedisError

from imports.models import ImportJob

CACHE_TIMEOUT_SECONDS = 600

# Receives the number of rows that are done, and their total.
ProgressCallback = Callable[[int, int], None]


def _get_cache_key(job: ImportJob) -> str:
    return f"import-progress:{job.id}"


def set_progress(job: ImportJob, done_count: int, total_count: int) -> None:
    percentage = min(100 * done_count // max(total_count, 1), 100)
    with suppress(RedisError):
        cache.set(_get_cache_key(job), percentage, CACHE_TIMEOUT_SECONDS)


def clear_progress(job: ImportJob) -> None:
    with suppress(RedisError):
        cache.delete(_get_cache_key(job))


def get_progress_pct(job: ImportJob) -> int:
    try:
        return int(cache.get(_get_cache_key(job), 0))
    except RedisError:
        return 0
