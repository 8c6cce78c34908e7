from django.db import models

from accounts.models import Organization
from catalog.models import Product
from visits.models import SalesFigures


class DailyProductSales(SalesFigures):
    """The sums of a product's visit lines on one local date."""

    organization = models.ForeignKey(Organization, on_delete=models.CASCADE, db_index=False)
    product = models.ForeignKey(Product, on_delete=models.CASCADE, related_name="+", db_index=False)
    local_date = models.DateField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="daily_product_sales_unique", fields=["product", "local_date"]
            )
        ]
        indexes = [models.Index(fields=["organization", "local_date"])]
