from uuid import UUID

from django.db.models import Count, Q
from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsManager, IsManagerOrReadOnly
from catalog import services
from catalog.barcodes import PADDED_BARCODE, pad_barcode
from catalog.models import Product, Warehouse
from catalog.prices import filter_current_overrides, list_machine_prices
from catalog.serializers import (
    CatalogQuerySerializer,
    MachinePricesInputSerializer,
    MachinePricesSerializer,
    PriceOverrideSerializer,
    ProductInputSerializer,
    ProductQuerySerializer,
    ProductSerializer,
    ProductUpdateSerializer,
    WarehouseInputSerializer,
    WarehouseSerializer,
    WarehouseSummarySerializer,
    WarehouseUpdateSerializer,
)
from core.pagination import PagePagination
from core.scoping import ScopedViewSet
from core.search import build_search_filter
from core.serializers import validate_body, validate_query
from machines.models import Machine


class ProductViewSet(RetrieveModelMixin, ScopedViewSet[Product]):
    model = Product
    serializer_class = ProductSerializer
    permission_classes = [IsManagerOrReadOnly]

    @extend_schema(parameters=[ProductQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_query(ProductQuerySerializer, request)
        products = self.get_queryset().filter(
            build_search_filter(query["search"], "name", "barcode"), archived=query["archived"]
        )
        if "barcode" in query:
            products = products.alias(padded_barcode=PADDED_BARCODE).filter(
                padded_barcode=pad_barcode(query["barcode"])
            )
        page = self.paginate_queryset(products.order_by(Lower("name"), "id"))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(request=ProductInputSerializer)
    def create(self, request: Request) -> Response:
        product = services.create_product(
            organization_id=self.member.organization_id,
            fields=validate_body(ProductInputSerializer, request),
        )
        return Response(self.get_serializer(product).data, status.HTTP_201_CREATED)

    @extend_schema(request=ProductUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        product = services.update_product(
            product_id=self.get_object().id, changes=validate_body(ProductUpdateSerializer, request)
        )
        return Response(self.get_serializer(product).data)

    @extend_schema(operation_id="listPriceOverrides", responses=PriceOverrideSerializer(many=True))
    @action(detail=True, url_path="price-overrides", permission_classes=[IsManager])
    def list_price_overrides(self, request: Request, pk: UUID) -> Response:
        """The active machines that have their own price for the product."""
        records = self.get_object().price_records.filter(machine__archived=False)
        overrides = filter_current_overrides(records)
        paginator = PagePagination()
        page = paginator.paginate_queryset(
            overrides.select_related("machine").order_by(Lower("machine__name"), "id"), request
        )
        return paginator.get_paginated_response(PriceOverrideSerializer(page, many=True).data)


class WarehouseViewSet(RetrieveModelMixin, ScopedViewSet[Warehouse]):
    model = Warehouse
    serializer_class = WarehouseSerializer
    permission_classes = [IsManagerOrReadOnly]

    @extend_schema(
        parameters=[CatalogQuerySerializer], responses=WarehouseSummarySerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        query = validate_query(CatalogQuerySerializer, request)
        warehouses = (
            self.get_queryset()
            .filter(build_search_filter(query["search"], "name"), archived=query["archived"])
            .annotate(machine_count=Count("machines", filter=Q(machines__archived=False)))
        )
        page = self.paginate_queryset(warehouses.order_by(Lower("name"), "id"))
        return self.get_paginated_response(WarehouseSummarySerializer(page, many=True).data)

    @extend_schema(request=WarehouseInputSerializer)
    def create(self, request: Request) -> Response:
        warehouse = services.create_warehouse(
            organization_id=self.member.organization_id,
            fields=validate_body(WarehouseInputSerializer, request),
        )
        return Response(self.get_serializer(warehouse).data, status.HTTP_201_CREATED)

    @extend_schema(request=WarehouseUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        warehouse = services.update_warehouse(
            warehouse_id=self.get_object().id,
            changes=validate_body(WarehouseUpdateSerializer, request),
        )
        return Response(self.get_serializer(warehouse).data)


class MachinePriceViewSet(ScopedViewSet[Machine]):
    model = Machine

    @extend_schema(operation_id="getMachinePrices", responses=MachinePricesSerializer)
    @action(detail=True, url_path="prices")
    def get_prices(self, request: Request, pk: UUID) -> Response:
        prices = list_machine_prices(self.get_object())
        return Response(MachinePricesSerializer({"prices": prices}).data)

    @extend_schema(
        operation_id="setMachinePrices", request=MachinePricesInputSerializer, responses={204: None}
    )
    @get_prices.mapping.post
    def set_prices(self, request: Request, pk: UUID) -> Response:
        machine = self.get_object()
        entries = validate_body(MachinePricesInputSerializer, request)["prices"]
        services.set_machine_prices(
            machine=machine, prices={entry["product_id"]: entry["price"] for entry in entries}
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
