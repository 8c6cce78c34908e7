from datetime import timedelta
from uuid import UUID

from celery import shared_task
from django.utils import timezone

from accounts.models import Organization
from notifications.models import MorningAlertRun, Notification
from notifications.morning_alerts import create_morning_alerts, list_due_organization_ids
from notifications.push import push_visit_notifications

RETENTION = timedelta(days=90)


@shared_task
def send_morning_alerts() -> None:
    # One task an organization, so a large or failing one does not hold up the others.
    for organization_id in list_due_organization_ids():
        send_organization_alerts.delay(organization_id)


@shared_task
def send_organization_alerts(organization_id: UUID) -> None:
    if organization := Organization.objects.filter(id=organization_id).first():
        create_morning_alerts(organization=organization)


@shared_task
def send_visit_push(visit_id: UUID) -> None:
    push_visit_notifications(visit_id=visit_id)


@shared_task
def delete_old_notifications() -> None:
    cutoff = timezone.now() - RETENTION
    Notification.objects.filter(created_at__lt=cutoff).delete()
    MorningAlertRun.objects.filter(local_date__lt=cutoff.date()).delete()
