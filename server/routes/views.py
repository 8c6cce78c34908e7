from uuid import UUID

from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsManagerOrReadOnly, IsMember
from core.scoping import ScopedViewSet
from core.search import build_search_filter
from core.serializers import validate_body, validate_query
from routes.kits import save_kit
from routes.models import Kit, Route
from routes.queries import prefetch_route_details, prefetch_route_summaries
from routes.serializers import (
    KitInputSerializer,
    KitSerializer,
    RouteDetailSerializer,
    RouteInputSerializer,
    RouteQuerySerializer,
    RouteSummarySerializer,
    RouteUpdateSerializer,
)
from routes.services import create_route, update_route


class RouteViewSet(ScopedViewSet[Route]):
    model = Route
    permission_classes = [IsManagerOrReadOnly]
    serializer_class = RouteDetailSerializer

    @extend_schema(parameters=[RouteQuerySerializer], responses=RouteSummarySerializer(many=True))
    def list(self, request: Request) -> Response:
        query = validate_query(RouteQuerySerializer, request)
        routes = self.get_queryset().filter(
            build_search_filter(query["search"], "name", "driver__display_name"),
            archived=query["archived"],
        )
        routes = prefetch_route_summaries(routes, self.member.organization.get_today())
        page = self.paginate_queryset(routes.order_by(Lower("name"), "id"))
        return self.get_paginated_response(RouteSummarySerializer(page, many=True).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self._build_detail_response(self.get_object())

    @extend_schema(request=RouteInputSerializer, responses={201: RouteDetailSerializer})
    def create(self, request: Request) -> Response:
        fields = validate_body(RouteInputSerializer, request)
        route = create_route(organization_id=self.member.organization_id, **fields)
        return self._build_detail_response(route, status.HTTP_201_CREATED)

    @extend_schema(request=RouteUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        route = self.get_object()
        fields = validate_body(RouteUpdateSerializer, request)
        return self._build_detail_response(update_route(route=route, **fields))

    def _build_detail_response(
        self, route: Route, status_code: int = status.HTTP_200_OK
    ) -> Response:
        route = prefetch_route_details(Route.objects.all()).get(id=route.id)
        return Response(RouteDetailSerializer(route).data, status_code)


class KitViewSet(ScopedViewSet[Kit]):
    model = Kit
    permission_classes = [IsMember]
    serializer_class = KitSerializer

    @extend_schema(request=KitInputSerializer, responses={200: KitSerializer, 201: KitSerializer})
    def update(self, request: Request, pk: UUID) -> Response:
        upload = validate_body(KitInputSerializer, request)
        kit, is_created = save_kit(member=self.member, kit_id=pk, upload=upload)
        status_code = status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
        return Response(KitSerializer(kit).data, status_code)
