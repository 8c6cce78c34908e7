import math
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from catalog.models import Warehouse
from core.client_ids import create_client_id_field
from core.scoping import ScopedRelatedField
from core.serializers import SearchField
from machines.models import MAX_CAPACITY, MAX_SLOT_COUNT, SLOT_CODE_MAX_LENGTH, Machine

MIN_LEVEL_AT = datetime(2000, 1, 1, tzinfo=UTC)


class MachineQuerySerializer(serializers.Serializer[None]):
    search = SearchField()
    archived = serializers.BooleanField(default=False)
    needs_service = serializers.BooleanField(required=False)
    route_id = serializers.UUIDField(required=False)
    has_route = serializers.BooleanField(required=False)


class SlotQuerySerializer(serializers.Serializer[None]):
    machine_id = serializers.UUIDField(required=False)
    archived = serializers.BooleanField(default=False)


class SlotFieldsSerializer(serializers.Serializer[None]):
    code = serializers.CharField(max_length=SLOT_CODE_MAX_LENGTH)
    product_id = serializers.UUIDField(
        required=False,
        allow_null=True,
        help_text="On a slot with visits, another product plans a swap and the current one cancels"
        " it. Omit it to keep the product and the planned swap.",
    )
    capacity = serializers.IntegerField(min_value=1, max_value=MAX_CAPACITY)
    par = serializers.IntegerField(required=False, min_value=0, max_value=MAX_CAPACITY)


class OpeningSlotFieldsSerializer(SlotFieldsSerializer):
    level = serializers.IntegerField(
        required=False, min_value=0, max_value=MAX_CAPACITY, help_text="Applies only to a new slot"
    )
    level_at = serializers.DateTimeField(required=False, help_text="Applies only to a new slot")

    def validate_level_at(self, level_at: datetime) -> datetime:
        if level_at < MIN_LEVEL_AT:
            detail = f"levelAt = {level_at.isoformat()} is before {MIN_LEVEL_AT.date()}."
            raise serializers.ValidationError(detail, code="min_value")
        return level_at


class SlotInputSerializer(OpeningSlotFieldsSerializer):
    machine_id = ScopedRelatedField(Machine, source="machine")


class SlotUpdateSerializer(SlotFieldsSerializer):
    archived = serializers.BooleanField()


class MachineSlotInputSerializer(OpeningSlotFieldsSerializer):
    id = serializers.UUIDField(
        required=False, help_text="Without it, the code selects a stored slot or creates a new one"
    )


class MachineUpdateSerializer(serializers.ModelSerializer[Machine]):
    warehouse_id = ScopedRelatedField(Warehouse, source="warehouse")
    slots: serializers.ListSerializer[None] = serializers.ListSerializer(
        child=MachineSlotInputSerializer(),
        required=False,
        max_length=MAX_SLOT_COUNT,
        help_text="All active slots. Stored slots that are missing from it are archived.",
    )

    class Meta:
        model = Machine
        fields = [
            "name",
            "location_text",
            "access_notes",
            "lat",
            "lng",
            "warehouse_id",
            "service_interval_days",
            "archived",
            "slots",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        pin = [attrs[field] for field in ("lat", "lng") if field in attrs]
        finite_count = sum(value is not None and math.isfinite(value) for value in pin)
        if pin not in ([], [None, None]) and finite_count != 2:
            detail = "lat and lng must both be finite numbers or both be null."
            raise serializers.ValidationError({"lat": detail}, code="invalid_pin")
        return attrs


class MachineInputSerializer(MachineUpdateSerializer):
    id = create_client_id_field()

    class Meta(MachineUpdateSerializer.Meta):
        fields = ["id", *MachineUpdateSerializer.Meta.fields]
