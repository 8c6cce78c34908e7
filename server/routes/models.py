from django.contrib.postgres.fields import ArrayField
from django.db import models

from accounts.models import Member
from catalog.models import Product
from core.models import NAME_MAX_LENGTH, SyncedModel
from machines.models import Machine

WEEKDAYS = [1, 2, 3, 4, 5, 6, 7]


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
    picked = models.BooleanField()

    class Meta:
        constraints = [models.UniqueConstraint(name="kit_line_unique", fields=["kit", "product"])]
