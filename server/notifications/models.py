from django.db import models

from accounts.models import Member
from core.models import OrganizationModel
from machines.models import Machine
from visits.models import Visit


class NotificationType(models.TextChoices):
    OVERDUE = "overdue"
    EMPTY_SLOT = "emptySlot"
    ROUTE_SKIPPED = "routeSkipped"
    VISIT_COMPLETED = "visitCompleted"


class Notification(OrganizationModel):
    recipient = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="notifications")
    type = models.CharField(max_length=16, choices=NotificationType)
    machine = models.ForeignKey(Machine, null=True, on_delete=models.CASCADE, related_name="+")
    visit = models.ForeignKey(Visit, null=True, on_delete=models.CASCADE, related_name="+")
    # Never contains a member's name, so deleting an account leaves nothing to rewrite.
    text = models.TextField()
    read = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)
