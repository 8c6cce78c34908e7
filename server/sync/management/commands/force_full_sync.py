from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction
from django.db.models import F, OuterRef, Subquery
from django.db.models.functions import Greatest
from django.utils import timezone

from accounts.models import Member, Organization


class Command(BaseCommand):
    help = "Invalidate every sync cursor. Run it after a restore, before the server starts."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        # Phones hold cursors that the backup does not know. The time in milliseconds exceeds them
        # all, also those from an earlier restore, while writes average below 1,000 a second.
        timestamp_ms = int(timezone.now().timestamp() * 1000)
        Organization.objects.update(sync_version=Greatest(F("sync_version") + 1, timestamp_ms))
        versions = Organization.objects.filter(id=OuterRef("organization")).values("sync_version")
        member_count = Member.objects.update(sync_version=Subquery(versions))
        self.stdout.write(f"Members whose next sync is a full sync: {member_count}")
