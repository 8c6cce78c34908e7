from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from core.circuit_breaker import call_redis
from visits.models import Correction
from visits.repricing import finish_repricing

HEARTBEAT_TIMEOUT = timedelta(minutes=2)


@shared_task
def finish_price_correction(correction_id: UUID) -> None:
    finish_repricing(correction_id)


@shared_task
def resume_price_corrections() -> None:
    """Queue the pending corrections whose task was lost or whose worker died."""
    stalled = Correction.objects.filter(heartbeat_at__lt=timezone.now() - HEARTBEAT_TIMEOUT)
    for correction_id in stalled.values_list("id", flat=True):
        finish_price_correction.delay(correction_id)


def queue_price_correction(correction_id: UUID) -> None:
    """Call after the commit. While Redis is down, it is left to resume_price_corrections."""
    call_redis(lambda: finish_price_correction.delay(correction_id))
