from typing import Any

from rest_framework import serializers

from accounts.permissions import get_member
from catalog.models import Product, Warehouse
from core.serializers import MoneyField


class ProductSerializer(serializers.ModelSerializer[Product]):
    org_id = serializers.UUIDField(source="organization_id")
    price = MoneyField()
    cost = MoneyField(required=False, allow_null=True, help_text="Absent for drivers")

    class Meta:
        model = Product
        fields = ["id", "org_id", "name", "barcode", "price", "cost", "case_size", "archived"]
        read_only_fields = fields

    def to_representation(self, instance: Product) -> dict[str, Any]:
        representation = super().to_representation(instance)
        if not get_member(self.context["request"]).is_manager:
            del representation["cost"]
        return representation


class WarehouseSerializer(serializers.ModelSerializer[Warehouse]):
    org_id = serializers.UUIDField(source="organization_id")

    class Meta:
        model = Warehouse
        fields = ["id", "org_id", "name", "archived"]
        read_only_fields = fields
