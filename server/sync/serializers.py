from functools import cache
from typing import Any

from rest_framework import serializers

from accounts.serializers import MemberSerializer, OrganizationSerializer
from catalog.serializers import ProductSerializer, WarehouseSerializer
from core.camel_case import camelize_key, convert_keys
from machines.serializers import MachineSerializer
from routes.serializers import KitSerializer, RouteSerializer
from sync.services import SyncChanges
from sync.slot_json import load_slot_json


class SyncQuerySerializer(serializers.Serializer[None]):
    since = serializers.IntegerField(min_value=0, required=False, help_text="The last cursor")


class SyncChangesSerializer(serializers.Serializer[SyncChanges]):
    cursor = serializers.IntegerField()
    is_full_sync = serializers.BooleanField()
    organization = OrganizationSerializer()
    member = MemberSerializer()
    products = ProductSerializer(many=True)
    warehouses = WarehouseSerializer(many=True)
    routes = RouteSerializer(many=True)
    machines = MachineSerializer(many=True)
    kits = KitSerializer(many=True)

    def to_representation(self, instance: SyncChanges) -> dict[str, Any]:
        """Return the body with camelCase keys. Slots are added last, by a faster path."""
        for machine in instance.machines:
            machine.active_slots = []  # type: ignore[attr-defined]  # prefetch_active_slots's to_attr
        body: dict[str, Any] = convert_keys(
            super().to_representation(instance), cache(camelize_key)
        )
        slots_by_machine_id = load_slot_json(instance.machines)
        for machine, machine_body in zip(instance.machines, body["machines"], strict=True):
            machine_body["slots"] = slots_by_machine_id.get(machine.id, [])
        return body
