import uuid
from decimal import Decimal

import django.core.validators
import django.db.models.deletion
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("catalog", "0001_initial"),
        ("machines", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Visit",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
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
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("service", "Service"),
                            ("leveling", "Leveling"),
                            ("skipped", "Skipped"),
                        ],
                        max_length=16,
                    ),
                ),
                ("skip_reason", models.CharField(max_length=200, null=True)),
                ("note", models.CharField(blank=True, max_length=2000)),
                ("started_at", models.DateTimeField()),
                ("completed_at", models.DateTimeField()),
                ("received_at", models.DateTimeField(auto_now_add=True)),
                ("local_date", models.DateField()),
                ("request_hash", models.CharField(max_length=64)),
                ("is_voided", models.BooleanField(default=False)),
                (
                    "cash_collected",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "driver",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="visits",
                        to="accounts.member",
                    ),
                ),
                (
                    "machine",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="visits",
                        to="machines.machine",
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Correction",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("line", "Line"),
                            ("void", "Void"),
                            ("price", "Price"),
                            ("cash", "Cash"),
                        ],
                        max_length=16,
                    ),
                ),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("original_counted", models.PositiveSmallIntegerField(null=True)),
                ("original_filled", models.PositiveSmallIntegerField(null=True)),
                ("original_removed", models.PositiveSmallIntegerField(null=True)),
                ("counted", models.PositiveSmallIntegerField(null=True)),
                ("filled", models.PositiveSmallIntegerField(null=True)),
                ("removed", models.PositiveSmallIntegerField(null=True)),
                (
                    "original_price",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "price",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "original_cash_collected",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "cash_collected",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "corrected_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="accounts.member",
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
                    ),
                ),
                (
                    "price_record",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="catalog.pricerecord",
                    ),
                ),
                (
                    "slot",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="machines.slot",
                    ),
                ),
                (
                    "visit",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="visits.visit",
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.CreateModel(
            name="VisitLine",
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
                ("is_swap", models.BooleanField(default=False)),
                ("capacity", models.PositiveSmallIntegerField()),
                ("expected", models.PositiveSmallIntegerField()),
                ("counted", models.PositiveSmallIntegerField()),
                ("filled", models.PositiveSmallIntegerField()),
                ("removed", models.PositiveSmallIntegerField()),
                (
                    "removal_reason",
                    models.CharField(
                        choices=[("expired", "Expired"), ("damaged", "Damaged")],
                        max_length=16,
                        null=True,
                    ),
                ),
                ("count_above_expected", models.BooleanField(default=False)),
                ("local_date", models.DateField()),
                (
                    "unit_price",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "unit_cost",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                (
                    "machine",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="machines.machine",
                    ),
                ),
                (
                    "price_record",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="catalog.pricerecord",
                    ),
                ),
                (
                    "product",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="catalog.product",
                    ),
                ),
                (
                    "slot",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="lines",
                        to="machines.slot",
                    ),
                ),
                (
                    "sold_product",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="catalog.product",
                    ),
                ),
                (
                    "swapped_from_product",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="catalog.product",
                    ),
                ),
                (
                    "visit",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="lines",
                        to="visits.visit",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="VisitPhoto",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("file", models.FileField(upload_to="photos/%Y/%m")),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
                    ),
                ),
                (
                    "visit",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="photos",
                        to="visits.visit",
                    ),
                ),
            ],
            options={
                "ordering": ["created_at"],
            },
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                fields=["machine", "completed_at", "id"], name="visits_visi_machine_ceea5f_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                fields=["organization", "completed_at"], name="visits_visi_organiz_a2e429_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                fields=["organization", "local_date"], name="visits_visi_organiz_86b892_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="visitline",
            index=models.Index(
                fields=["machine", "local_date", "sold_product"],
                include=("units_sold", "revenue", "waste_units"),
                name="visit_line_machine_sales",
            ),
        ),
        migrations.AddIndex(
            model_name="visitline",
            index=models.Index(
                fields=["sold_product", "local_date"],
                include=("machine", "units_sold", "revenue"),
                name="visit_line_product_sales",
            ),
        ),
        migrations.AddIndex(
            model_name="visitline",
            index=models.Index(
                condition=models.Q(("swapped_from_product__isnull", False)),
                fields=["swapped_from_product"],
                name="visit_line_swapped_from",
            ),
        ),
        migrations.AddConstraint(
            model_name="visitline",
            constraint=models.UniqueConstraint(fields=("visit", "slot"), name="visit_line_unique"),
        ),
        migrations.AddConstraint(
            model_name="visitline",
            constraint=models.CheckConstraint(
                condition=models.Q(("removed__lte", models.F("counted"))),
                name="visit_line_removed_at_most_counted",
            ),
        ),
    ]
