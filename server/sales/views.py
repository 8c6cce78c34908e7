from collections.abc import AsyncIterator, Iterator
from typing import Any

from channels.db import database_sync_to_async
from django.db.models import QuerySet
from django.http import StreamingHttpResponse
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.permissions import get_member
from catalog.models import Product
from core.serializers import validate_query
from machines.models import Machine
from sales.export import generate_csv_chunks
from sales.filters import SalesFilter
from sales.reports import add_names, get_sales_summary, rank_machines, rank_products
from sales.serializers import (
    MachineSalesSerializer,
    ProductSalesSerializer,
    SalesQuerySerializer,
    SalesSummarySerializer,
)


def parse_sales_filter(request: Request) -> SalesFilter:
    return SalesFilter(member=get_member(request), **validate_query(SalesQuerySerializer, request))


async def stream_chunks(chunks: Iterator[str]) -> AsyncIterator[str]:
    """Adapt chunks to ASGI, under which Django would load a synchronous iterator into memory.

    The database connection returns to the pool after each chunk, so a slow download holds none.
    """
    while (chunk := await database_sync_to_async(next)(chunks, None)) is not None:
        yield chunk


class SalesSummaryView(APIView):
    @extend_schema(
        operation_id="getSales", parameters=[SalesQuerySerializer], responses=SalesSummarySerializer
    )
    def get(self, request: Request) -> Response:
        return Response(SalesSummarySerializer(get_sales_summary(parse_sales_filter(request))).data)


class SalesTableView(ListAPIView[Any]):
    """The pages of a ranking whose rows are records of `model`."""

    model: type[Product | Machine]

    def paginate_queryset(self, queryset: Any) -> list[Any]:
        return add_names(list(super().paginate_queryset(queryset) or []), self.model)


@extend_schema_view(
    get=extend_schema(operation_id="listProductSales", parameters=[SalesQuerySerializer])
)
class ProductSalesView(SalesTableView):
    model = Product
    serializer_class = ProductSalesSerializer

    def get_queryset(self) -> QuerySet[Any, Any]:
        return rank_products(parse_sales_filter(self.request))


@extend_schema_view(
    get=extend_schema(operation_id="listMachineSales", parameters=[SalesQuerySerializer])
)
class MachineSalesView(SalesTableView):
    model = Machine
    serializer_class = MachineSalesSerializer

    def get_queryset(self) -> QuerySet[Any, Any]:
        return rank_machines(parse_sales_filter(self.request))


class SalesExportView(APIView):
    @extend_schema(
        operation_id="exportSales",
        parameters=[SalesQuerySerializer],
        responses={(200, "text/csv"): str},
    )
    def get(self, request: Request) -> StreamingHttpResponse:
        sales_filter = parse_sales_filter(request)
        file_name = f"sales-{sales_filter.start_date}-to-{sales_filter.end_date}.csv"
        return StreamingHttpResponse(
            stream_chunks(generate_csv_chunks(sales_filter)),
            content_type="text/csv; charset=utf-8",
            headers={
                "Content-Disposition": f'attachment; filename="{file_name}"',
                # Disables GZipMiddleware, which makes each asynchronous chunk a gzip member of its
                # own. HTTP clients decode only the first member.
                "Content-Encoding": "identity",
            },
        )

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # No renderer matches "Accept: text/csv", because only errors are rendered.
        return super().perform_content_negotiation(request, force=True)
