from django.db import models

from accounts.models import Member, Organization
from core.models import OrganizationModel
from machines.models import Machine
from visits.models import Visit


class NotificationType(models.TextChoices):
    OVERDUE = "overdue"
    EMPTY_SLOT = "emptySlot"
    ROUTE_SKIPPED = "routeSkipped"
    VISIT_COMPLETED = "visitCompleted"


class Notification(OrganizationModel):
    recipient = models.ForeignKey(
        Member, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    type = models.CharField(max_length=16, choices=NotificationType)
    machine = models.ForeignKey(Machine, on_delete=models.CASCADE, related_name="+")
    visit = models.ForeignKey(Visit, null=True, on_delete=models.CASCADE, related_name="+")
    # Never contains a member's name, so deleting an account leaves nothing to rewrite.
    text = models.TextField()
    read = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)
    # The local date of a morning alert; null for the notification of a visit.
    alert_date = models.DateField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="morning_alert_unique",
                fields=["recipient", "alert_date", "machine", "type"],
                condition=models.Q(alert_date__isnull=False),
            )
        ]
        indexes = [
            models.Index(fields=["recipient", "-created_at", "id"]),
            models.Index(
                name="notification_unread", fields=["recipient"], condition=models.Q(read=False)
            ),
        ]


class MorningAlertRun(models.Model):
    """Records that an organization's alerts for local_date exist, even if there were none."""

    organization = models.ForeignKey(Organization, on_delete=models.CASCADE, db_index=False)
    local_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="morning_alert_run_unique", fields=["organization", "local_date"]
            )
        ]
