from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("visits", "0002_running_totals"),
    ]

    operations = [
        migrations.AddField(
            model_name="correction",
            name="heartbeat_at",
            field=models.DateTimeField(db_index=True, null=True),
        ),
    ]
