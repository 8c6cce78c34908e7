import uuid
from decimal import Decimal

import django.core.validators
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ImportJob",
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
                        choices=[("products", "Products"), ("machines", "Machines")], max_length=16
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("reading", "Reading"),
                            ("previewing", "Previewing"),
                            ("ready", "Ready"),
                            ("applying", "Applying"),
                            ("applied", "Applied"),
                            ("failed", "Failed"),
                        ],
                        default="reading",
                        max_length=16,
                    ),
                ),
                ("status_changed_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("created_at", models.DateTimeField(auto_now_add=True)),
                ("file_name", models.TextField()),
                ("file", models.FileField(upload_to="imports")),
                ("sheet_name", models.TextField(blank=True)),
                ("columns", models.JSONField(default=list)),
                ("packed_rows", models.BinaryField(default=b"")),
                ("row_count", models.PositiveIntegerField(default=0)),
                ("assignments", models.JSONField(default=list)),
                (
                    "decimal_separator",
                    models.CharField(
                        choices=[(".", "Point"), (",", "Comma")], max_length=1, null=True
                    ),
                ),
                (
                    "default_price",
                    models.DecimalField(
                        decimal_places=3,
                        max_digits=12,
                        null=True,
                        validators=[django.core.validators.MinValueValidator(Decimal("0"))],
                    ),
                ),
                ("default_capacity", models.PositiveSmallIntegerField(null=True)),
                ("default_warehouse_name", models.CharField(max_length=120)),
                ("report", models.JSONField(null=True)),
                (
                    "error_code",
                    models.CharField(
                        choices=[
                            ("unreadable_file", "Unreadable File"),
                            ("unbalanced_quote", "Unbalanced Quote"),
                            ("no_rows", "No Rows"),
                            ("file_too_large", "File Too Large"),
                            ("too_many_rows", "Too Many Rows"),
                            ("too_many_records", "Too Many Records"),
                            ("preview_outdated", "Preview Outdated"),
                            ("server_error", "Server Error"),
                        ],
                        max_length=32,
                        null=True,
                    ),
                ),
                ("error_row_number", models.PositiveIntegerField(null=True)),
                (
                    "organization",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
