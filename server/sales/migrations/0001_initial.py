from decimal import Decimal

import django.core.validators
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("catalog", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="DailyProductSales",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("units_sold", models.IntegerField(default=0)),
                ("waste_units", models.IntegerField(default=0)),
                (
                    "revenue",
                    models.DecimalField(
                        decimal_places=3,
                        default=0,
                        max_digits=24,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "uncosted_revenue",
                    models.DecimalField(
                        decimal_places=3,
                        default=0,
                        max_digits=24,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "cost_of_sales",
                    models.DecimalField(
                        decimal_places=3,
                        default=0,
                        max_digits=24,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "waste_cost",
                    models.DecimalField(
                        decimal_places=3,
                        default=0,
                        max_digits=24,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                ("local_date", models.DateField()),
                (
                    "organization",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        to="accounts.organization",
                    ),
                ),
                (
                    "product",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="catalog.product",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["organization", "local_date"], name="sales_daily_organiz_349a09_idx"
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("product", "local_date"), name="daily_product_sales_unique"
                    )
                ],
            },
        ),
    ]
