from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.template.loader import render_to_string
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from core.scoping import ScopedViewSet
from core.serializers import validate_body, validate_query
from imports import services
from imports.models import ImportJob
from imports.serializers import (
    ApplyImportInputSerializer,
    ImportInputSerializer,
    ImportJobSerializer,
    ImportKindSerializer,
    ImportOptionsInputSerializer,
)


class ImportViewSet(ScopedViewSet[ImportJob]):
    """An import runs in a worker. Poll it until its status is ready, applied or failed."""

    model = ImportJob
    serializer_class = ImportJobSerializer

    def get_queryset(self) -> QuerySet[ImportJob]:
        return super().get_queryset().defer("packed_rows")

    def retrieve(self, request: Request, pk: UUID) -> Response:
        job = self.get_object()
        services.fail_abandoned_step(job=job)
        return Response(self.get_serializer(job).data)

    @extend_schema(
        operation_id="uploadImport",
        request=ImportInputSerializer,
        responses={201: ImportJobSerializer},
    )
    @action(["post"], detail=False, url_path="upload", parser_classes=[MultiPartParser])
    def upload_file(self, request: Request) -> Response:
        body = validate_body(ImportInputSerializer, request)
        job = services.start_import(organization=self.member.organization, **body)
        return Response(self.get_serializer(job).data, status.HTTP_201_CREATED)

    @extend_schema(operation_id="previewImport", request=ImportOptionsInputSerializer)
    @action(["post"], detail=True, url_path="preview")
    def preview_import(self, request: Request, pk: UUID) -> Response:
        job = self.get_object()
        options = validate_body(ImportOptionsInputSerializer, request)
        services.preview_import(job=job, options=options)
        return Response(self.get_serializer(job).data)

    @extend_schema(operation_id="applyImport", request=ApplyImportInputSerializer)
    @action(["post"], detail=True, url_path="apply")
    def apply_import(self, request: Request, pk: UUID) -> Response:
        job = self.get_object()
        services.apply_import(job=job, **validate_body(ApplyImportInputSerializer, request))
        return Response(self.get_serializer(job).data)

    @extend_schema(
        operation_id="getImportTemplate",
        parameters=[ImportKindSerializer],
        responses={(200, "text/csv"): str},
    )
    @action(detail=False, url_path="template")
    def get_template(self, request: Request) -> HttpResponse:
        """An example file to fill in."""
        kind = validate_query(ImportKindSerializer, request)["kind"]
        return HttpResponse(render_to_string(f"imports/{kind}.csv"), content_type="text/csv")
