from typing import Any

from rest_framework import serializers

from machines.models import Machine, Slot
from machines.rules import ServiceReason


class SlotSerializer(serializers.ModelSerializer[Slot]):
    machine_id = serializers.UUIDField()
    product_id = serializers.UUIDField(allow_null=True)
    planned_product_id = serializers.UUIDField(allow_null=True)
    has_visits = serializers.BooleanField()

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
            "has_visits",
            "archived",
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


class MachineSummarySerializer(serializers.Serializer[Any]):
    # Serializes machines.queries.MachineSummary. Any, because the stubs cannot type many=True.
    id = serializers.UUIDField(source="machine.id")
    name = serializers.CharField(source="machine.name")
    location_text = serializers.CharField(source="machine.location_text")
    warehouse_id = serializers.UUIDField(source="machine.warehouse_id")
    service_interval_days = serializers.IntegerField(source="machine.service_interval_days")
    last_visit_at = serializers.DateTimeField(source="machine.last_visit_at", allow_null=True)
    archived = serializers.BooleanField(source="machine.archived")
    slot_count = serializers.IntegerField()
    fill_pct = serializers.IntegerField(
        source="status.fill_pct", allow_null=True, help_text="Null if no slot has a product"
    )
    units_to_fill = serializers.IntegerField(source="status.units_to_fill")
    reasons = serializers.ListField(
        source="status.reasons", child=serializers.ChoiceField(ServiceReason.choices)
    )


class MachineCountsSerializer(serializers.Serializer[dict[str, int]]):
    machine_count = serializers.IntegerField()
    needs_service_count = serializers.IntegerField()
