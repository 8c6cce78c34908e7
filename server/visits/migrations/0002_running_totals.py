import django.contrib.postgres.fields.ranges
import django.contrib.postgres.indexes
import django.core.validators
from django.db import migrations, models

import core.fields

FILL_RUNNING_TOTALS_SQL = """
    UPDATE visits_visit
    SET running_units_sold = totals.units_sold,
        running_revenue = 1000 * totals.revenue,
        running_cash_collected = 1000 * coalesce(totals.cash_collected, 0),
        running_cash_count = totals.cash_count,
        next_visit_date = totals.next_visit_date
    FROM (
        SELECT id,
            sum(units_sold) OVER history AS units_sold,
            sum(revenue) OVER history AS revenue,
            sum(cash_collected) FILTER (WHERE NOT is_voided) OVER history AS cash_collected,
            count(cash_collected) FILTER (WHERE NOT is_voided) OVER history AS cash_count,
            lead(local_date) OVER history AS next_visit_date
        FROM visits_visit
        WINDOW history AS (PARTITION BY machine_id ORDER BY local_date, completed_at, id)
    ) AS totals
    WHERE visits_visit.id = totals.id
"""


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0001_initial"),
        ("machines", "0001_initial"),
        ("visits", "0001_initial"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="visit",
            name="visits_visi_organiz_86b892_idx",
        ),
        migrations.AddField(
            model_name="visit",
            name="next_visit_date",
            field=models.DateField(null=True),
        ),
        migrations.AddField(
            model_name="visit",
            name="running_cash_collected",
            field=core.fields.IntegerMoneyField(default=0),
        ),
        migrations.AddField(
            model_name="visit",
            name="running_cash_count",
            field=models.IntegerField(default=0),
        ),
        migrations.AddField(
            model_name="visit",
            name="running_revenue",
            field=core.fields.IntegerMoneyField(default=0),
        ),
        migrations.AddField(
            model_name="visit",
            name="running_units_sold",
            field=models.BigIntegerField(default=0),
        ),
        migrations.RunSQL(FILL_RUNNING_TOTALS_SQL, migrations.RunSQL.noop),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                fields=["organization", "local_date", "completed_at", "id"], name="visit_date_order"
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=django.contrib.postgres.indexes.GistIndex(
                models.Func(
                    "local_date",
                    "next_visit_date",
                    function="daterange",
                    output_field=django.contrib.postgres.fields.ranges.DateRangeField(),
                ),
                include=(
                    "organization",
                    "machine",
                    "local_date",
                    "running_units_sold",
                    "running_revenue",
                    "running_cash_collected",
                    "running_cash_count",
                    "next_visit_date",
                ),
                name="visit_latest_dates",
            ),
        ),
        migrations.AddIndex(
            model_name="visit",
            index=models.Index(
                condition=models.Q(("is_voided", False)),
                fields=["machine", "local_date"],
                include=(
                    "organization",
                    "units_sold",
                    "waste_units",
                    "revenue",
                    "uncosted_revenue",
                    "cost_of_sales",
                    "waste_cost",
                ),
                name="visit_machine_sales",
            ),
        ),
        migrations.RunSQL("ANALYZE visits_visit", migrations.RunSQL.noop),
    ]
