from django.db import models

from catalog.barcodes import BARCODE_MAX_LENGTH, PADDED_BARCODE
from core.models import NAME_MAX_LENGTH, SyncedModel, create_money_field

MAX_CASE_SIZE = 999
BARCODE_CONSTRAINT_NAME = "product_barcode_unique"


class Product(SyncedModel):
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    barcode = models.CharField(max_length=BARCODE_MAX_LENGTH, null=True)  # noqa: DJ001 (null in the API)
    price = create_money_field()
    cost = create_money_field(null=True)
    case_size = models.PositiveSmallIntegerField(null=True)
    archived = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="product_price_not_negative", condition=models.Q(price__gte=0)
            ),
            models.CheckConstraint(
                name="product_cost_not_negative", condition=models.Q(cost__gte=0)
            ),
            models.CheckConstraint(
                name="product_case_size_in_range",
                condition=models.Q(case_size__range=(1, MAX_CASE_SIZE)),
            ),
            models.UniqueConstraint(
                "organization",
                PADDED_BARCODE,
                name=BARCODE_CONSTRAINT_NAME,
                condition=models.Q(archived=False),
            ),
        ]
        indexes = [models.Index(fields=["organization", "sync_version"])]


class PriceRecord(models.Model):
    """An entry of the price history, in force from effective_at until the next entry.

    Without a machine it holds the product's price and cost. With a machine it holds that machine's
    own price, where a null price returns the machine to the product's price.
    """

    product = models.ForeignKey(Product, on_delete=models.CASCADE, related_name="price_records")
    machine = models.ForeignKey(
        "machines.Machine", null=True, on_delete=models.CASCADE, related_name="price_records"
    )
    effective_at = models.DateTimeField()
    price = create_money_field(null=True)
    cost = create_money_field(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="price_record_of_product_has_price",
                condition=models.Q(machine__isnull=False) | models.Q(price__isnull=False),
            )
        ]
        indexes = [models.Index(fields=["machine", "product", "effective_at"])]


class Warehouse(SyncedModel):
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    archived = models.BooleanField(default=False)
