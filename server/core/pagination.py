from typing import Any

from rest_framework import serializers
from rest_framework.pagination import BasePagination
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param
from rest_framework.views import APIView

from core.serializers import validate_query

PAGE_SIZE = 50
MAX_PAGE_NUMBER = 100_000


class PageQuerySerializer(serializers.Serializer[None]):
    page = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_NUMBER, default=1)


class PagePagination(BasePagination):
    """Numbered pages of {results, next}.

    Reads one row beyond the page instead of counting, so a page's cost does not grow with the
    table.
    """

    next_url: str | None = None

    def paginate_queryset(
        self, queryset: Any, request: Request, view: APIView | None = None
    ) -> list[Any]:
        page_number = validate_query(PageQuerySerializer, request)["page"]
        offset = (page_number - 1) * PAGE_SIZE
        rows = list(queryset[offset : offset + PAGE_SIZE + 1])
        if len(rows) > PAGE_SIZE:
            self.next_url = replace_query_param(request.get_full_path(), "page", page_number + 1)
        return rows[:PAGE_SIZE]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_url})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }

    def get_schema_operation_parameters(self, view: APIView) -> list[dict[str, Any]]:
        page_schema = {"type": "integer", "minimum": 1, "maximum": MAX_PAGE_NUMBER}
        return [{"name": "page", "in": "query", "required": False, "schema": page_schema}]
