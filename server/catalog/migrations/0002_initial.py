import django.db.models.deletion
import django.db.models.functions.text
from django.db import migrations, models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("accounts", "0001_initial"),
        ("catalog", "0001_initial"),
        ("machines", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="pricerecord",
            name="machine",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.CASCADE,
                related_name="price_records",
                to="machines.machine",
            ),
        ),
        migrations.AddField(
            model_name="product",
            name="organization",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
            ),
        ),
        migrations.AddField(
            model_name="pricerecord",
            name="product",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="price_records",
                to="catalog.product",
            ),
        ),
        migrations.AddField(
            model_name="warehouse",
            name="organization",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.CASCADE, to="accounts.organization"
            ),
        ),
        migrations.AddIndex(
            model_name="product",
            index=models.Index(
                fields=["organization", "sync_version"], name="catalog_pro_organiz_b05294_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("price__gte", 0)), name="product_price_not_negative"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("cost__gte", 0)), name="product_cost_not_negative"
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.CheckConstraint(
                condition=models.Q(("case_size__range", (1, 999))),
                name="product_case_size_in_range",
            ),
        ),
        migrations.AddConstraint(
            model_name="product",
            constraint=models.UniqueConstraint(
                models.F("organization"),
                django.db.models.functions.text.LPad("barcode", 64, models.Value("0")),
                condition=models.Q(("archived", False)),
                name="product_barcode_unique",
            ),
        ),
        migrations.AddIndex(
            model_name="pricerecord",
            index=models.Index(
                fields=["machine", "product", "effective_at"], name="catalog_pri_machine_c61d21_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="pricerecord",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("machine__isnull", False), ("price__isnull", False), _connector="OR"
                ),
                name="price_record_of_product_has_price",
            ),
        ),
    ]
