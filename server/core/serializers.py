"""Serializer fields and helpers shared by every app."""

from decimal import Decimal
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.request import Request

from core.models import NAME_MAX_LENGTH


class NameField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=NAME_MAX_LENGTH, **kwargs)


class SearchField(NameField):
    def __init__(self) -> None:
        super().__init__(allow_blank=True, default="")


def format_money(amount: Decimal) -> str:
    """Return amount with 2 decimals, or 3 when the third is not zero."""
    return f"{amount:.3f}".removesuffix("0")


@extend_schema_field({"type": "string", "format": "decimal", "pattern": r"^-?\d+(\.\d{1,3})?$"})
class MoneyField(serializers.DecimalField):
    """An amount as a decimal string. Input must be non-negative; output has no bounds."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=12, decimal_places=3, min_value=Decimal(0), **kwargs)

    def to_representation(self, value: Decimal) -> str:
        return format_money(value)


def validate_body(serializer_class: type[serializers.Serializer[Any]], request: Request) -> Any:
    serializer = serializer_class(
        data=request.data, context={"request": request}, partial=request.method == "PATCH"
    )
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data


def validate_query(serializer_class: type[serializers.Serializer[Any]], request: Request) -> Any:
    serializer = serializer_class(data=request.query_params.dict(), context={"request": request})
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data
