import datetime
import uuid

import django.core.validators
import django.db.models.deletion
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("catalog", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Machine",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("sync_version", models.BigIntegerField(default=0, editable=False)),
                ("name", models.CharField(max_length=120)),
                ("location_text", models.CharField(blank=True, max_length=300)),
                ("access_notes", models.CharField(blank=True, max_length=1000)),
                (
                    "lat",
                    models.FloatField(
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(-90),
                            django.core.validators.MaxValueValidator(90),
                        ],
                    ),
                ),
                (
                    "lng",
                    models.FloatField(
                        null=True,
                        validators=[
                            django.core.validators.MinValueValidator(-180),
                            django.core.validators.MaxValueValidator(180),
                        ],
                    ),
                ),
                (
                    "service_interval_days",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(60),
                        ]
                    ),
                ),
                ("last_visit_at", models.DateTimeField(null=True)),
                ("archived", models.BooleanField(default=False)),
                ("overdue_on", models.DateField(default=datetime.date(1, 1, 1))),
                ("empty_on", models.DateField(null=True)),
                ("service_due_on", models.DateField(default=datetime.date(1, 1, 1))),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
                    ),
                ),
                (
                    "warehouse",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="machines",
                        to="catalog.warehouse",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Slot",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                ("code", models.CharField(max_length=8)),
                (
                    "capacity",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(99),
                        ]
                    ),
                ),
                ("par", models.PositiveSmallIntegerField()),
                ("archived", models.BooleanField(default=False)),
                ("planned_at", models.DateTimeField(null=True)),
                ("opening_level", models.PositiveSmallIntegerField()),
                ("opening_level_at", models.DateTimeField()),
                ("level", models.PositiveSmallIntegerField()),
                ("level_at", models.DateTimeField()),
                ("avg_daily_units", models.FloatField(default=0)),
                ("is_rate_measured", models.BooleanField(default=False)),
                (
                    "machine",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="slots",
                        to="machines.machine",
                    ),
                ),
                (
                    "opening_product",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="catalog.product",
                    ),
                ),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
                    ),
                ),
                (
                    "planned_product",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="catalog.product",
                    ),
                ),
                (
                    "product",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="slots",
                        to="catalog.product",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CapacityChange",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("previous_capacity", models.PositiveSmallIntegerField()),
                ("changed_at", models.DateTimeField()),
                (
                    "slot",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="capacity_changes",
                        to="machines.slot",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="machine",
            index=models.Index(
                fields=["organization", "sync_version"], name="machines_ma_organiz_a04517_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="machine",
            index=models.Index(
                fields=["organization", "overdue_on"], name="machines_ma_organiz_d54ca2_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="machine",
            index=models.Index(
                fields=["organization", "empty_on"], name="machines_ma_organiz_a9c181_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="machine",
            index=models.Index(
                fields=["organization", "service_due_on"], name="machines_ma_organiz_bcc617_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="machine",
            index=models.Index(
                models.F("organization"),
                models.F("archived"),
                django.db.models.functions.text.Lower("name"),
                models.F("id"),
                name="machine_list_order",
            ),
        ),
        migrations.AddConstraint(
            model_name="machine",
            constraint=models.CheckConstraint(
                condition=models.Q(("service_interval_days__range", (1, 60))),
                name="machine_service_interval_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="machine",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("lat__isnull", True), ("lng__isnull", True)),
                    models.Q(("lat__isnull", False), ("lng__isnull", False)),
                    _connector="OR",
                ),
                name="machine_pin_complete",
            ),
        ),
        migrations.AddConstraint(
            model_name="slot",
            constraint=models.UniqueConstraint(
                models.F("machine"),
                django.db.models.functions.text.Lower("code"),
                condition=models.Q(("archived", False)),
                name="slot_code_unique_in_machine",
            ),
        ),
        migrations.AddConstraint(
            model_name="slot",
            constraint=models.CheckConstraint(
                condition=models.Q(("capacity__range", (1, 99))), name="slot_capacity_in_range"
            ),
        ),
        migrations.AddConstraint(
            model_name="slot",
            constraint=models.CheckConstraint(
                condition=models.Q(("par__lte", models.F("capacity"))),
                name="slot_par_at_most_capacity",
            ),
        ),
    ]
