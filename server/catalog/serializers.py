from typing import Any

from rest_framework import serializers

from accounts.permissions import get_member
from catalog.barcodes import BARCODE_MAX_LENGTH
from catalog.models import MAX_CASE_SIZE, Product, Warehouse
from core.client_ids import create_client_id_field
from core.serializers import MoneyField, NameField, SearchField

MAX_PRICES_PER_REQUEST = 1000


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


class WarehouseSummarySerializer(WarehouseSerializer):
    machine_count = serializers.IntegerField()

    class Meta(WarehouseSerializer.Meta):
        fields = [*WarehouseSerializer.Meta.fields, "machine_count"]


class CatalogQuerySerializer(serializers.Serializer[None]):
    search = SearchField()
    archived = serializers.BooleanField(default=False)


class ProductQuerySerializer(CatalogQuerySerializer):
    barcode = serializers.CharField(
        max_length=BARCODE_MAX_LENGTH, required=False, help_text="Leading zeros are ignored"
    )


class ProductUpdateSerializer(serializers.Serializer[None]):
    name = NameField()
    barcode = serializers.CharField(
        max_length=BARCODE_MAX_LENGTH, allow_blank=True, allow_null=True, required=False
    )
    price = MoneyField()
    cost = MoneyField(allow_null=True, required=False)
    case_size = serializers.IntegerField(
        min_value=1, max_value=MAX_CASE_SIZE, allow_null=True, required=False
    )
    archived = serializers.BooleanField(required=False)

    def validate_barcode(self, barcode: str | None) -> str | None:
        return barcode or None


class ProductInputSerializer(ProductUpdateSerializer):
    id = create_client_id_field()


class WarehouseUpdateSerializer(serializers.Serializer[None]):
    name = NameField()
    archived = serializers.BooleanField(required=False)


class WarehouseInputSerializer(WarehouseUpdateSerializer):
    id = create_client_id_field()


class MachinePriceSerializer(serializers.Serializer[Product]):
    """A product loaded with catalog.prices.list_machine_prices."""

    product_id = serializers.UUIDField(source="id")
    product_name = serializers.CharField(source="name")
    product_price = MoneyField(source="price")
    price = MoneyField(
        source="machine_price", allow_null=True, help_text="Null where productPrice applies"
    )


class MachinePricesSerializer(serializers.Serializer[dict[str, Any]]):
    prices = MachinePriceSerializer(many=True)


class MachinePriceInputSerializer(serializers.Serializer[None]):
    product_id = serializers.UUIDField()
    price = MoneyField(allow_null=True, help_text="Null returns to the product's price")


class MachinePricesInputSerializer(serializers.Serializer[None]):
    prices = serializers.ListField(
        child=MachinePriceInputSerializer(),
        max_length=MAX_PRICES_PER_REQUEST,
        help_text="A product that is not listed keeps its price",
    )


class PriceOverrideSerializer(serializers.Serializer[Any]):
    # Serializes PriceRecord. Any, because the stubs cannot type many=True.
    machine_id = serializers.UUIDField()
    machine_name = serializers.CharField(source="machine.name")
    price = MoneyField()
