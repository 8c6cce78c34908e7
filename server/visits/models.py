from django.db import models

from accounts.models import Member
from catalog.models import Product
from core.models import OrganizationModel, create_money_field
from machines.models import Machine, Slot

TOTAL_MAX_DIGITS = 18


class VisitKind(models.TextChoices):
    SERVICE = "service"
    LEVELING = "leveling"
    SKIPPED = "skipped"


class RemovalReason(models.TextChoices):
    EXPIRED = "expired"
    DAMAGED = "damaged"


class SalesFigures(models.Model):
    """The additive figures of a visit line, of a visit, and of a product's day."""

    units_sold = models.IntegerField(default=0)
    # Expired and damaged units. Stock taken back in a swap is not waste.
    waste_units = models.IntegerField(default=0)
    revenue = create_money_field(max_digits=TOTAL_MAX_DIGITS, default=0)
    # The part of revenue whose product had no cost.
    uncosted_revenue = create_money_field(max_digits=TOTAL_MAX_DIGITS, default=0)
    cost_of_sales = create_money_field(max_digits=TOTAL_MAX_DIGITS, default=0)
    waste_cost = create_money_field(max_digits=TOTAL_MAX_DIGITS, default=0)

    class Meta:
        abstract = True


class Visit(OrganizationModel, SalesFigures):
    """A stop at a machine. Its SalesFigures are the sums of its lines, and zero once voided."""

    machine = models.ForeignKey(Machine, on_delete=models.CASCADE, related_name="visits")
    driver = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="visits")
    kind = models.CharField(max_length=16, choices=VisitKind)
    skip_reason = models.CharField(max_length=200, null=True)  # noqa: DJ001 (null in the API)
    note = models.CharField(max_length=2000, blank=True)
    started_at = models.DateTimeField()
    completed_at = models.DateTimeField()
    # completed_at in the organization's time zone at the time of receipt.
    local_date = models.DateField()
    request_hash = models.CharField(max_length=64)
    is_voided = models.BooleanField(default=False)
    cash_collected = create_money_field(null=True)

    class Meta:
        indexes = [models.Index(fields=["machine", "completed_at", "id"])]


class VisitLine(SalesFigures):
    visit = models.ForeignKey(Visit, on_delete=models.CASCADE, related_name="lines", db_index=False)
    slot = models.ForeignKey(Slot, on_delete=models.RESTRICT, related_name="lines")
    product = models.ForeignKey(
        Product, on_delete=models.RESTRICT, related_name="+", db_index=False
    )
    # Loading a slot that has no product is a swap whose swapped_from_product is null.
    is_swap = models.BooleanField(default=False)
    swapped_from_product = models.ForeignKey(
        Product, null=True, on_delete=models.RESTRICT, related_name="+", db_index=False
    )
    expected = models.PositiveSmallIntegerField()
    counted = models.PositiveSmallIntegerField()
    filled = models.PositiveSmallIntegerField()
    removed = models.PositiveSmallIntegerField()
    removal_reason = models.CharField(max_length=16, choices=RemovalReason, null=True)  # noqa: DJ001 (null in the API)
    count_above_expected = models.BooleanField(default=False)

    # The product that the line's SalesFigures belong to: the old product on a swap line.
    sold_product = models.ForeignKey(
        Product, on_delete=models.RESTRICT, related_name="+", db_index=False
    )
    # machine and local_date repeat the visit's, so Sales reads lines from an index without a join.
    machine = models.ForeignKey(Machine, on_delete=models.CASCADE, related_name="+", db_index=False)
    local_date = models.DateField()
    unit_price = create_money_field()
    unit_cost = create_money_field(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="visit_line_unique", fields=["visit", "slot"]),
            models.CheckConstraint(
                name="visit_line_removed_at_most_counted",
                condition=models.Q(removed__lte=models.F("counted")),
            ),
        ]


class VisitPhoto(OrganizationModel):
    visit = models.ForeignKey(Visit, on_delete=models.CASCADE, related_name="photos")
    file = models.FileField(upload_to="photos/%Y/%m")
    created_at = models.DateTimeField(auto_now_add=True)
