from datetime import date
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from catalog.models import Product
from core.scoping import ScopedRelatedField
from core.serializers import MoneyField
from machines.models import Machine
from routes.models import Route

MAX_PERIOD_DAYS = 366
# Keeps the previous period within the range of datetime.date.
MIN_DATE = date(1970, 1, 1)


class SalesQuerySerializer(serializers.Serializer[None]):
    to = serializers.DateField(source="end_date", help_text="The last day, included")
    route_id = ScopedRelatedField(Route, source="route", required=False)
    machine_id = ScopedRelatedField(Machine, source="machine", required=False)
    product_id = ScopedRelatedField(Product, source="product", required=False)

    def get_fields(self) -> dict[str, Any]:
        # "from" is a keyword, so it cannot be declared as an attribute.
        start_date = serializers.DateField(
            source="start_date", validators=[MinValueValidator(MIN_DATE)], help_text="The first day"
        )
        return {"from": start_date, **super().get_fields()}

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        start_date, end_date = attrs["start_date"], attrs["end_date"]
        if end_date < start_date:
            detail = f"to = {end_date} is before from = {start_date}"
            raise serializers.ValidationError({"to": detail}, code="period_reversed")
        if (end_date - start_date).days >= MAX_PERIOD_DAYS:
            detail = f"from = {start_date} and to = {end_date} span over {MAX_PERIOD_DAYS} days"
            raise serializers.ValidationError({"to": detail}, code="period_too_long")
        return attrs


class SalesTotalsSerializer(serializers.Serializer[Any]):
    revenue = MoneyField()
    units_sold = serializers.IntegerField()


class DailySalesSerializer(SalesTotalsSerializer):
    date = serializers.DateField(source="local_date")


class ProductSalesSerializer(SalesTotalsSerializer):
    product_id = serializers.UUIDField(source="record_id")
    name = serializers.CharField()
    waste_units = serializers.IntegerField()


class MachineSalesSerializer(SalesTotalsSerializer):
    machine_id = serializers.UUIDField(source="record_id")
    name = serializers.CharField()
    cash_collected = MoneyField(allow_null=True)


class SalesSummarySerializer(SalesTotalsSerializer):
    previous_period = SalesTotalsSerializer(help_text="As many days, ending the day before from")
    has_visits = serializers.BooleanField(
        help_text="Whether the organization has completed a visit, regardless of the filters"
    )
    is_repricing = serializers.BooleanField(
        help_text="A price correction has not reached all sales yet, regardless of the filters"
    )
    gross_profit = MoneyField(allow_null=True, help_text="Null if no sale has a cost")
    gross_margin_pct = serializers.IntegerField(allow_null=True)
    uncosted_revenue = MoneyField(help_text="The revenue that grossProfit leaves out")
    waste_units = serializers.IntegerField(help_text="Units removed as expired or damaged")
    waste_cost = MoneyField()
    cash_collected = MoneyField(
        allow_null=True, help_text="Null if no visit recorded cash, and with productId"
    )
    daily_totals = DailySalesSerializer(many=True)
    products = ProductSalesSerializer(many=True)
    machines = MachineSalesSerializer(many=True)
