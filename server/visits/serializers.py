"""Response bodies. They hold no cost, because drivers read them too."""

from typing import Any

from rest_framework import serializers
from rest_framework.reverse import reverse

from core.serializers import MoneyField, format_money
from visits.models import Correction, Visit, VisitLine, VisitPhoto
from visits.price_corrections import PriceCorrectionPreview


class VisitLineSerializer(serializers.ModelSerializer[VisitLine]):
    slot_id = serializers.UUIDField()
    slot_code = serializers.CharField()
    product_id = serializers.UUIDField()
    product_name = serializers.CharField()
    swapped_from_product_id = serializers.UUIDField(allow_null=True)
    swapped_from_product_name = serializers.CharField(allow_null=True)
    new_level = serializers.IntegerField()
    unit_price = MoneyField(help_text="On a swap, the old product's price")
    revenue = MoneyField()

    class Meta:
        model = VisitLine
        fields = [
            "slot_id",
            "slot_code",
            "product_id",
            "product_name",
            "is_swap",
            "swapped_from_product_id",
            "swapped_from_product_name",
            "capacity",
            "expected",
            "counted",
            "filled",
            "removed",
            "removal_reason",
            "new_level",
            "count_above_expected",
            "units_sold",
            "unit_price",
            "revenue",
        ]
        read_only_fields = fields

    def to_representation(self, instance: VisitLine) -> dict[str, Any]:
        """Read the attributes directly, because DRF's dispatch per field is slow on long visits."""
        values = {name: getattr(instance, name) for name in self.Meta.fields}
        return values | {name: format_money(values[name]) for name in ["unit_price", "revenue"]}


class VisitPhotoSerializer(serializers.ModelSerializer[VisitPhoto]):
    visit_id = serializers.UUIDField()
    url = serializers.SerializerMethodField(help_text="A path that needs the bearer token")

    class Meta:
        model = VisitPhoto
        fields = ["id", "visit_id", "url", "created_at"]
        read_only_fields = fields

    def get_url(self, photo: VisitPhoto) -> str:
        return reverse("photo-detail", args=[photo.id])


class CorrectionSerializer(serializers.ModelSerializer[Correction]):
    corrected_by_name = serializers.CharField(source="corrected_by.display_name", allow_null=True)
    slot_id = serializers.UUIDField(allow_null=True)
    slot_code = serializers.CharField(source="slot.code", allow_null=True)
    product_name = serializers.CharField(source="price_record.product.name", allow_null=True)
    original_price = MoneyField(allow_null=True)
    price = MoneyField(allow_null=True)
    original_cash_collected = MoneyField(allow_null=True)
    cash_collected = MoneyField(allow_null=True)
    is_pending = serializers.BooleanField(
        help_text="Sales at the original price are still being repriced"
    )

    class Meta:
        model = Correction
        fields = [
            "id",
            "kind",
            "corrected_by_name",
            "created_at",
            "slot_id",
            "slot_code",
            "original_counted",
            "original_filled",
            "original_removed",
            "counted",
            "filled",
            "removed",
            "product_name",
            "original_price",
            "price",
            "original_cash_collected",
            "cash_collected",
            "is_pending",
        ]
        read_only_fields = fields


class VisitSummarySerializer(serializers.ModelSerializer[Visit]):
    org_id = serializers.UUIDField(source="organization_id")
    machine_id = serializers.UUIDField()
    machine_name = serializers.CharField(source="machine.name")
    driver_uid = serializers.UUIDField(source="driver_id", allow_null=True)
    driver_name = serializers.CharField(
        source="driver.display_name", allow_null=True, help_text="Null for a deleted account"
    )
    units_filled = serializers.IntegerField()
    revenue = MoneyField()
    cash_collected = MoneyField(allow_null=True)
    photos = VisitPhotoSerializer(many=True, source="photo_list")

    class Meta:
        model = Visit
        fields = [
            "id",
            "org_id",
            "machine_id",
            "machine_name",
            "driver_uid",
            "driver_name",
            "kind",
            "skip_reason",
            "note",
            "started_at",
            "completed_at",
            "local_date",
            "is_voided",
            "units_sold",
            "units_filled",
            "waste_units",
            "revenue",
            "cash_collected",
            "photos",
        ]
        read_only_fields = fields


class VisitSerializer(VisitSummarySerializer):
    lines = VisitLineSerializer(many=True, source="line_list")
    corrections = CorrectionSerializer(many=True, source="correction_list")

    class Meta(VisitSummarySerializer.Meta):
        fields = [*VisitSummarySerializer.Meta.fields, "lines", "corrections"]


class PriceCorrectionPreviewSerializer(serializers.Serializer[PriceCorrectionPreview]):
    product_name = serializers.CharField()
    original_price = MoneyField()
    is_machine_price = serializers.BooleanField(help_text="The price is this machine's own")
    is_current_price = serializers.BooleanField(help_text="Future sales get the corrected price")
    first_date = serializers.DateField()
    last_date = serializers.DateField()
    machine_count = serializers.IntegerField()
    visit_count = serializers.IntegerField()
    units_sold = serializers.IntegerField()
    original_revenue = MoneyField()
    corrected_revenue = MoneyField()
