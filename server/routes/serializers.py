from collections.abc import Hashable, Sequence
from datetime import date
from typing import Any
from uuid import UUID

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.client_ids import create_client_id_field
from core.serializers import NameField, SearchField
from routes.models import (
    MAX_KIT_LINE_QTY,
    MAX_KIT_LINES,
    MAX_KIT_STOPS,
    MAX_ROUTE_MACHINES,
    WEEKDAYS,
    Kit,
    KitLine,
    KitStatus,
    KitStop,
    Route,
    RouteStop,
)

MAX_REVISION = 2**31 - 1
KIT_DATE_VALIDATORS = [MinValueValidator(date(2000, 1, 1)), MaxValueValidator(date(2100, 1, 1))]


def validate_distinct(values: Sequence[Hashable]) -> None:
    seen = set()
    for value in values:
        if value in seen:
            raise serializers.ValidationError(f"{value} occurs more than once.", code="duplicate")
        seen.add(value)


class RouteSerializer(serializers.ModelSerializer[Route]):
    org_id = serializers.UUIDField(source="organization_id")
    driver_uid = serializers.UUIDField(source="driver_id", allow_null=True)
    machine_ids = serializers.SerializerMethodField()

    class Meta:
        model = Route
        fields = ["id", "org_id", "name", "driver_uid", "weekdays", "machine_ids", "archived"]
        read_only_fields = fields

    def get_machine_ids(self, route: Route) -> list[UUID]:
        return [stop.machine_id for stop in route.stops.all()]


class RouteProgressSerializer(serializers.Serializer[Kit]):
    status = serializers.ChoiceField(KitStatus.choices)
    date = serializers.DateField()
    completed_stop_count = serializers.IntegerField()
    skipped_stop_count = serializers.IntegerField()
    pending_stop_count = serializers.IntegerField()


class RouteSummarySerializer(RouteSerializer):
    """A route with the progress of its kit that is on the road or was finished today."""

    driver_name = serializers.CharField(source="driver.display_name", allow_null=True)
    machine_count = serializers.IntegerField(help_text="Excludes archived machines")
    progress = serializers.SerializerMethodField()

    class Meta(RouteSerializer.Meta):
        fields = [*RouteSerializer.Meta.fields, "driver_name", "machine_count", "progress"]

    @extend_schema_field(RouteProgressSerializer(allow_null=True))
    def get_progress(self, route: Any) -> dict[str, Any] | None:
        """route is untyped, because prefetch_route_summaries adds its current_kits."""
        return RouteProgressSerializer(route.current_kits[0]).data if route.current_kits else None


class RouteMachineSerializer(serializers.Serializer[RouteStop]):
    id = serializers.UUIDField(source="machine.id")
    name = serializers.CharField(source="machine.name")
    location_text = serializers.CharField(source="machine.location_text")
    archived = serializers.BooleanField(source="machine.archived")


class RouteDetailSerializer(RouteSerializer):
    driver_name = serializers.CharField(source="driver.display_name", allow_null=True)
    machines = RouteMachineSerializer(many=True, source="stops")
    is_in_progress = serializers.BooleanField(help_text="Its driver has a locked kit")

    class Meta(RouteSerializer.Meta):
        fields = [*RouteSerializer.Meta.fields, "driver_name", "machines", "is_in_progress"]


class RouteQuerySerializer(serializers.Serializer[None]):
    search = SearchField()
    archived = serializers.BooleanField(default=False)


class RouteUpdateSerializer(serializers.Serializer[None]):
    name = NameField()
    driver_uid = serializers.UUIDField(source="driver_id", allow_null=True, required=False)
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=min(WEEKDAYS), max_value=max(WEEKDAYS)),
        max_length=len(WEEKDAYS),
        help_text="1 is Monday",
    )
    machine_ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_ROUTE_MACHINES,
        required=False,
        validators=[validate_distinct],
    )
    archived = serializers.BooleanField(required=False)

    def validate_weekdays(self, weekdays: list[int]) -> list[int]:
        return sorted(set(weekdays))


class RouteInputSerializer(RouteUpdateSerializer):
    id = create_client_id_field()


class KitStopSerializer(serializers.ModelSerializer[KitStop]):
    machine_id = serializers.UUIDField()

    class Meta:
        model = KitStop
        fields = ["machine_id", "outcome"]


class KitLineSerializer(serializers.ModelSerializer[KitLine]):
    product_id = serializers.UUIDField()

    class Meta:
        model = KitLine
        fields = ["product_id", "qty", "needed_qty", "picked"]
        read_only_fields = fields


class KitSerializer(serializers.ModelSerializer[Kit]):
    route_id = serializers.UUIDField()
    driver_uid = serializers.UUIDField(source="driver_id", allow_null=True)
    stops = KitStopSerializer(many=True)
    lines = KitLineSerializer(many=True)

    class Meta:
        model = Kit
        fields = [
            "id",
            "route_id",
            "driver_uid",
            "date",
            "status",
            "revision",
            "added_machine_ids",
            "excluded_machine_ids",
            "stops",
            "lines",
        ]
        read_only_fields = fields


class KitLineInputSerializer(serializers.Serializer[None]):
    product_id = serializers.UUIDField()
    qty = serializers.IntegerField(min_value=0, max_value=MAX_KIT_LINE_QTY)
    needed_qty = serializers.IntegerField(
        min_value=0, max_value=MAX_KIT_LINE_QTY, required=False, help_text="Defaults to qty"
    )
    picked = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {"needed_qty": attrs["qty"], **attrs}


class KitInputSerializer(serializers.Serializer[None]):
    route_id = serializers.UUIDField()
    date = serializers.DateField(validators=KIT_DATE_VALIDATORS)
    status = serializers.ChoiceField(KitStatus.choices)
    revision = serializers.IntegerField(
        min_value=0,
        max_value=MAX_REVISION,
        default=0,
        help_text="A draft with a lower revision than the stored draft is ignored",
    )
    added_machine_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_KIT_STOPS, default=list
    )
    excluded_machine_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_KIT_STOPS, default=list
    )
    stops = serializers.ListField(child=KitStopSerializer(), max_length=MAX_KIT_STOPS)
    lines = serializers.ListField(child=KitLineInputSerializer(), max_length=MAX_KIT_LINES)

    def validate_stops(self, stops: list[dict[str, Any]]) -> list[dict[str, Any]]:
        validate_distinct([stop["machine_id"] for stop in stops])
        return stops

    def validate_lines(self, lines: list[dict[str, Any]]) -> list[dict[str, Any]]:
        validate_distinct([line["product_id"] for line in lines])
        return lines
