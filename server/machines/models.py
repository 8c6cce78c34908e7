from datetime import date

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models.functions import Lower

from catalog.models import Product, Warehouse
from core.models import NAME_MAX_LENGTH, OrganizationModel, SyncedModel

LOCATION_MAX_LENGTH = 300
ACCESS_NOTES_MAX_LENGTH = 1000
MAX_SERVICE_INTERVAL_DAYS = 60
MAX_CAPACITY = 99
MAX_SLOT_COUNT = 200
SLOT_CODE_MAX_LENGTH = 8


class Machine(SyncedModel):
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    location_text = models.CharField(max_length=LOCATION_MAX_LENGTH, blank=True)
    access_notes = models.CharField(max_length=ACCESS_NOTES_MAX_LENGTH, blank=True)
    lat = models.FloatField(null=True, validators=[MinValueValidator(-90), MaxValueValidator(90)])
    lng = models.FloatField(null=True, validators=[MinValueValidator(-180), MaxValueValidator(180)])
    warehouse = models.ForeignKey(Warehouse, on_delete=models.RESTRICT, related_name="machines")
    service_interval_days = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_SERVICE_INTERVAL_DAYS)]
    )
    last_visit_at = models.DateTimeField(null=True)
    archived = models.BooleanField(default=False)

    # The first local date on which the machine is overdue, has an empty slot, or needs service for
    # any reason. date.min means on every date, and null on none. machines.forecast writes them.
    overdue_on = models.DateField(default=date.min)
    empty_on = models.DateField(null=True)
    service_due_on = models.DateField(default=date.min)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="machine_service_interval_in_range",
                condition=models.Q(service_interval_days__range=(1, MAX_SERVICE_INTERVAL_DAYS)),
            ),
            models.CheckConstraint(
                name="machine_pin_complete",
                condition=models.Q(lat__isnull=True, lng__isnull=True)
                | models.Q(lat__isnull=False, lng__isnull=False),
            ),
        ]
        indexes = [
            models.Index(fields=["organization", "sync_version"]),
            models.Index(fields=["organization", "overdue_on"]),
            models.Index(fields=["organization", "empty_on"]),
            models.Index(fields=["organization", "service_due_on"]),
            models.Index(
                "organization", "archived", Lower("name"), "id", name="machine_list_order"
            ),
        ]


class Slot(OrganizationModel):
    """A machine's coil or column.

    product, level, level_at and avg_daily_units result from applying the slot's visit lines to its
    opening state.
    """

    machine = models.ForeignKey(Machine, on_delete=models.CASCADE, related_name="slots")
    code = models.CharField(max_length=SLOT_CODE_MAX_LENGTH)
    capacity = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(MAX_CAPACITY)]
    )
    par = models.PositiveSmallIntegerField()
    archived = models.BooleanField(default=False)
    # The product that a manager wants the driver to swap in at the next visit.
    planned_product = models.ForeignKey(
        Product, null=True, on_delete=models.RESTRICT, related_name="+"
    )
    planned_at = models.DateTimeField(null=True)

    opening_product = models.ForeignKey(
        Product, null=True, on_delete=models.RESTRICT, related_name="+"
    )
    opening_level = models.PositiveSmallIntegerField()
    opening_level_at = models.DateTimeField()

    product = models.ForeignKey(Product, null=True, on_delete=models.RESTRICT, related_name="slots")
    level = models.PositiveSmallIntegerField()
    level_at = models.DateTimeField()
    avg_daily_units = models.FloatField(default=0)
    # False until the slot has a line of a service visit.
    is_rate_measured = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                "machine",
                Lower("code"),
                name="slot_code_unique_in_machine",
                condition=models.Q(archived=False),
            ),
            models.CheckConstraint(
                name="slot_capacity_in_range", condition=models.Q(capacity__range=(1, MAX_CAPACITY))
            ),
            models.CheckConstraint(
                name="slot_par_at_most_capacity", condition=models.Q(par__lte=models.F("capacity"))
            ),
        ]

    @property
    def has_visits(self) -> bool:
        """Whether a visit line has been applied to the opening state."""
        opening_state = (self.opening_product_id, self.opening_level, self.opening_level_at)
        state = (self.product_id, self.level, self.level_at)
        return self.is_rate_measured or state != opening_state


class CapacityChange(models.Model):
    """A visit completed before changed_at is checked against previous_capacity."""

    slot = models.ForeignKey(Slot, on_delete=models.CASCADE, related_name="capacity_changes")
    previous_capacity = models.PositiveSmallIntegerField()
    changed_at = models.DateTimeField()
