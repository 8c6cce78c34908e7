from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from core.serializers import MoneyField
from machines.models import MAX_CAPACITY, MAX_SLOT_COUNT
from visits.models import NOTE_MAX_LENGTH, SKIP_REASON_MAX_LENGTH, RemovalReason, VisitKind

MIN_TIMESTAMP = datetime(2000, 1, 1, tzinfo=UTC)


def validate_timestamp(timestamp: datetime) -> None:
    if timestamp < MIN_TIMESTAMP:
        raise ValidationError(
            f"The timestamp is earlier than {MIN_TIMESTAMP.date()}.", code="timestamp_too_early"
        )


class QuantityField(serializers.IntegerField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_CAPACITY, **kwargs)


class VisitLineInputSerializer(serializers.Serializer[None]):
    slot_id = serializers.UUIDField()
    product_id = serializers.UUIDField(help_text="On a swap, the new product")
    expected = QuantityField()
    counted = QuantityField()
    filled = QuantityField()
    removed = QuantityField()
    removal_reason = serializers.ChoiceField(RemovalReason.choices, allow_null=True, default=None)
    swapped_from_product_id = serializers.UUIDField(allow_null=True, default=None)
    is_swap = serializers.BooleanField(
        default=False,
        help_text="Implied by swappedFromProductId; set it when loading a slot that has no product",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return attrs | {"is_swap": attrs["is_swap"] or attrs["swapped_from_product_id"] is not None}


class VisitInputSerializer(serializers.Serializer[None]):
    machine_id = serializers.UUIDField()
    kind = serializers.ChoiceField(VisitKind.choices)
    started_at = serializers.DateTimeField(validators=[validate_timestamp])
    completed_at = serializers.DateTimeField(validators=[validate_timestamp])
    skip_reason = serializers.CharField(
        max_length=SKIP_REASON_MAX_LENGTH, allow_blank=True, allow_null=True, default=None
    )
    note = serializers.CharField(max_length=NOTE_MAX_LENGTH, allow_blank=True, default="")
    cash_collected = MoneyField(allow_null=True, default=None)
    lines = serializers.ListField(child=VisitLineInputSerializer(), max_length=MAX_SLOT_COUNT)

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[dict[str, Any]]:
        slot_ids = set()
        for index, line in enumerate(lines):
            if line["slot_id"] in slot_ids:
                raise ValidationError(
                    {str(index): {"slot_id": "An earlier line has the same slotId."}},
                    code="duplicate_slot",
                )
            slot_ids.add(line["slot_id"])
        return lines

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] != VisitKind.SKIPPED:
            return attrs | {"skip_reason": None}
        if not attrs["skip_reason"]:
            raise ValidationError(
                {"skip_reason": "kind = skipped requires a skipReason."},
                code="skip_reason_required",
            )
        if attrs["lines"]:
            raise ValidationError(
                {"lines": "kind = skipped allows no lines."}, code="lines_not_allowed"
            )
        return attrs


class VisitQuerySerializer(serializers.Serializer[None]):
    machine_id = serializers.UUIDField(required=False)


class PhotoQuerySerializer(serializers.Serializer[None]):
    machine_id = serializers.UUIDField()


class PhotoInputSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField()
    file = serializers.FileField()


class LineCorrectionInputSerializer(serializers.Serializer[None]):
    slot_id = serializers.UUIDField()
    counted = QuantityField(required=False)
    filled = QuantityField(required=False, help_text="Defaults to what keeps the fill-to level")
    removed = QuantityField(
        required=False, help_text="Defaults to counted if a swap removed all of the old stock"
    )


class CashCorrectionInputSerializer(serializers.Serializer[None]):
    cash_collected = MoneyField(allow_null=True, help_text="Null if no cash was collected")


class PriceCorrectionInputSerializer(serializers.Serializer[None]):
    slot_id = serializers.UUIDField(help_text="A line that was sold at the mistyped price")
    price = MoneyField()


class PriceCorrectionQuerySerializer(PriceCorrectionInputSerializer):
    price = MoneyField(required=False)
