from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from core.circuit_breaker import call_redis
from visits.models import Correction
from visits.repricing import apply_pending_corrections

HEARTBEAT_TIMEOUT = timedelta(minutes=2)


@shared_task
def reprice_product(product_id: UUID) -> None:
    apply_pending_corrections(product_id)


@shared_task
def resume_repricing() -> None:
    """Queue the pending corrections whose task was lost or whose worker died."""
    stalled = Correction.objects.filter(heartbeat_at__lt=timezone.now() - HEARTBEAT_TIMEOUT)
    for product_id in set(stalled.values_list("price_record__product", flat=True)):
        reprice_product.delay(product_id)


def queue_repricing(product_id: UUID) -> None:
    """Call after the commit. While Redis is down, the work is left to resume_repricing."""
    call_redis(lambda: reprice_product.delay(product_id))
