from rest_framework import serializers

from machines.models import Machine, Slot


class SlotSerializer(serializers.ModelSerializer[Slot]):
    machine_id = serializers.UUIDField()
    product_id = serializers.UUIDField(allow_null=True)
    planned_product_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Slot
        fields = [
            "id",
            "machine_id",
            "code",
            "product_id",
            "planned_product_id",
            "capacity",
            "par",
            "level",
            "level_at",
            "avg_daily_units",
            "is_rate_measured",
        ]
        read_only_fields = fields


class MachineSerializer(serializers.ModelSerializer[Machine]):
    """A machine loaded with machines.queries.prefetch_active_slots."""

    org_id = serializers.UUIDField(source="organization_id")
    warehouse_id = serializers.UUIDField()
    slots = SlotSerializer(many=True, source="active_slots")

    class Meta:
        model = Machine
        fields = [
            "id",
            "org_id",
            "name",
            "location_text",
            "access_notes",
            "lat",
            "lng",
            "warehouse_id",
            "service_interval_days",
            "last_visit_at",
            "archived",
            "slots",
        ]
        read_only_fields = fields
