from uuid import UUID

from celery import shared_task

from core.circuit_breaker import call_redis
from machines.forecast import refresh_forecasts
from sync.versioning import publish_changes


@shared_task(acks_late=True, reject_on_worker_lost=True)
def refresh_organization_forecasts(organization_id: UUID) -> None:
    refresh_forecasts(organization_id=organization_id)
    publish_changes(organization_id)


def queue_forecast_refresh(organization_id: UUID) -> None:
    """Call after a new threshold or time zone is committed. Runs at once while Redis is down."""
    if call_redis(lambda: refresh_organization_forecasts.delay(organization_id)) is None:
        refresh_organization_forecasts(organization_id)
