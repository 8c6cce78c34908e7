from uuid import UUID

from rest_framework import serializers

from routes.models import Kit, KitLine, KitStop, Route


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


class KitStopSerializer(serializers.ModelSerializer[KitStop]):
    machine_id = serializers.UUIDField()

    class Meta:
        model = KitStop
        fields = ["machine_id", "outcome"]


class KitLineSerializer(serializers.ModelSerializer[KitLine]):
    product_id = serializers.UUIDField()

    class Meta:
        model = KitLine
        fields = ["product_id", "qty", "picked"]


class KitSerializer(serializers.ModelSerializer[Kit]):
    route_id = serializers.UUIDField()
    driver_uid = serializers.UUIDField(source="driver_id", allow_null=True)
    stops = KitStopSerializer(many=True)
    lines = KitLineSerializer(many=True)

    class Meta:
        model = Kit
        fields = ["id", "route_id", "driver_uid", "date", "status", "stops", "lines"]
        read_only_fields = fields
