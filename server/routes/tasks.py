from celery import shared_task
from django.utils import timezone

from routes.access import UPLOAD_GRACE_PERIOD
from routes.models import EndedAssignment


@shared_task
def delete_expired_assignments() -> None:
    EndedAssignment.objects.filter(ended_at__lt=timezone.now() - UPLOAD_GRACE_PERIOD).delete()
