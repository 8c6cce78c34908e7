from rest_framework import serializers

from accounts.serializers import MemberSerializer, OrganizationSerializer
from catalog.serializers import ProductSerializer, WarehouseSerializer
from machines.serializers import MachineSerializer
from routes.serializers import KitSerializer, RouteSerializer
from sync.services import SyncChanges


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
