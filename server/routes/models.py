from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import Member
from catalog.models import Product
from core.models import NAME_MAX_LENGTH, SyncedModel
from machines.models import Machine

WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]
MAX_ROUTE_MACHINES = 500
# A kit keeps the finished stops of machines that were replaced on its route.
MAX_KIT_STOPS = 2 * MAX_ROUTE_MACHINES
MAX_KIT_LINES = 5000
MAX_KIT_LINE_QTY = 999_999


class Route(SyncedModel):
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    driver = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="routes")
    # ISO weekdays: 1 is Monday.
    weekdays = ArrayField(models.PositiveSmallIntegerField())
    archived = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="route_weekdays_in_range", condition=models.Q(weekdays__contained_by=WEEKDAYS)
            )
        ]


class RouteStop(models.Model):
    route = models.ForeignKey(Route, on_delete=models.CASCADE, related_name="stops")
    machine = models.ForeignKey(Machine, on_delete=models.CASCADE, related_name="route_stops")
    index = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(name="route_stop_unique", fields=["route", "machine"])
        ]


class EndedAssignment(models.Model):
    """A driver's route as it was until it lost machines, was reassigned or was archived."""

    driver = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="+")
    route = models.ForeignKey(Route, on_delete=models.CASCADE, related_name="+")
    machine_ids = ArrayField(models.UUIDField())
    ended_at = models.DateTimeField(auto_now_add=True)


class KitStatus(models.TextChoices):
    DRAFT = "draft"
    LOCKED = "locked"
    DONE = "done"


class StopOutcome(models.TextChoices):
    PENDING = "pending"
    COMPLETED = "completed"
    SKIPPED = "skipped"


class Kit(SyncedModel):
    route = models.ForeignKey(Route, on_delete=models.CASCADE, related_name="kits")
    driver = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="kits")
    date = models.DateField()
    status = models.CharField(max_length=16, choices=KitStatus)
    # Counts the edits of the draft on the phone, so a delayed upload cannot replace a newer one.
    revision = models.PositiveIntegerField(default=0)
    # Machines that the driver added, which are stops whether or not they need service.
    added_machine_ids = ArrayField(models.UUIDField(), default=list)
    # Machines that need service but that the driver deselected.
    excluded_machine_ids = ArrayField(models.UUIDField(), default=list)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="kit_status_valid", condition=models.Q(status__in=KitStatus.values)
            )
        ]
        indexes = [models.Index(fields=["route", "status", "date"])]


class KitStop(models.Model):
    kit = models.ForeignKey(Kit, on_delete=models.CASCADE, related_name="stops")
    machine = models.ForeignKey(Machine, on_delete=models.CASCADE, related_name="+")
    index = models.PositiveSmallIntegerField()
    outcome = models.CharField(max_length=16, choices=StopOutcome)

    class Meta:
        ordering = ["index"]
        constraints = [models.UniqueConstraint(name="kit_stop_unique", fields=["kit", "machine"])]


class KitLine(models.Model):
    kit = models.ForeignKey(Kit, on_delete=models.CASCADE, related_name="lines")
    product = models.ForeignKey(Product, on_delete=models.CASCADE, related_name="+")
    qty = models.PositiveIntegerField()
    # The calculated quantity. Its difference from qty is the driver's adjustment.
    needed_qty = models.PositiveIntegerField(default=0)
    picked = models.BooleanField()

    class Meta:
        ordering = ["id"]
        constraints = [models.UniqueConstraint(name="kit_line_unique", fields=["kit", "product"])]
