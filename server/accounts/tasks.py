from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from accounts.models import Invite, SignInLink

# How long after its expiry a code is still reported as expired or used instead of unknown.
LINK_RETENTION = timedelta(days=1)
INVITE_RETENTION = timedelta(days=30)


@shared_task
def delete_expired_codes() -> None:
    now = timezone.now()
    SignInLink.objects.filter(expires_at__lt=now - LINK_RETENTION).delete()
    Invite.objects.filter(expires_at__lt=now - INVITE_RETENTION).delete()
