from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsManager, IsMember
from core.scoping import ScopedViewSet
from core.serializers import validate_body, validate_query
from visits import corrections, price_corrections
from visits.input_serializers import (
    CashCorrectionInputSerializer,
    LineCorrectionInputSerializer,
    PhotoInputSerializer,
    PhotoQuerySerializer,
    PriceCorrectionInputSerializer,
    PriceCorrectionQuerySerializer,
    VisitInputSerializer,
    VisitQuerySerializer,
)
from visits.models import Visit, VisitPhoto
from visits.photos import add_photo
from visits.queries import load_summaries
from visits.serializers import (
    PriceCorrectionPreviewSerializer,
    VisitPhotoSerializer,
    VisitSerializer,
    VisitSummarySerializer,
)
from visits.services import hash_request, record_visit

PHOTO_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    # Disables GZipMiddleware, which would spend 30 ms on a JPEG and save nothing.
    "Content-Encoding": "identity",
}


class VisitViewSet(ScopedViewSet[Visit]):
    model = Visit
    serializer_class = VisitSerializer
    permission_classes = [IsMember]

    def get_queryset(self) -> QuerySet[Visit]:
        return super().get_queryset().select_related("machine", "driver")

    @extend_schema(parameters=[VisitQuerySerializer], responses=VisitSummarySerializer(many=True))
    def list(self, request: Request) -> Response:
        visits = self.get_queryset().filter(**validate_query(VisitQuerySerializer, request))
        page = self.paginate_queryset(load_summaries(visits.order_by("-completed_at", "-id")))
        return self.get_paginated_response(VisitSummarySerializer(page, many=True).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(VisitSerializer(self.get_object()).data)

    @extend_schema(
        request=VisitInputSerializer, responses={200: VisitSerializer, 201: VisitSerializer}
    )
    def update(self, request: Request, pk: UUID) -> Response:
        visit, is_created = record_visit(
            member=self.member,
            visit_id=pk,
            fields=validate_body(VisitInputSerializer, request),
            request_hash=hash_request(request.data),
        )
        return Response(VisitSerializer(visit).data, _get_upload_status(is_created))

    @extend_schema(
        operation_id="uploadVisitPhoto",
        request=PhotoInputSerializer,
        responses={200: VisitPhotoSerializer, 201: VisitPhotoSerializer},
    )
    @action(["post"], detail=True, url_path="photos", parser_classes=[MultiPartParser])
    def upload_photo(self, request: Request, pk: UUID) -> Response:
        visit = self.get_object()
        body = validate_body(PhotoInputSerializer, request)
        photo, is_created = add_photo(
            member=self.member, visit=visit, photo_id=body["id"], file=body["file"]
        )
        return Response(VisitPhotoSerializer(photo).data, _get_upload_status(is_created))

    @extend_schema(operation_id="correctVisitLine", request=LineCorrectionInputSerializer)
    @action(["post"], detail=True, url_path="corrections", permission_classes=[IsManager])
    def correct_line(self, request: Request, pk: UUID) -> Response:
        visit = self.get_object()
        body = validate_body(LineCorrectionInputSerializer, request)
        corrections.correct_line(member=self.member, visit=visit, **body)
        return self.retrieve(request, pk)

    @extend_schema(operation_id="correctVisitCash", request=CashCorrectionInputSerializer)
    @action(["post"], detail=True, url_path="cash-correction", permission_classes=[IsManager])
    def correct_cash(self, request: Request, pk: UUID) -> Response:
        visit = self.get_object()
        body = validate_body(CashCorrectionInputSerializer, request)
        corrections.correct_cash(member=self.member, visit=visit, **body)
        return self.retrieve(request, pk)

    @extend_schema(operation_id="voidVisit", request=None)
    @action(["post"], detail=True, url_path="void", permission_classes=[IsManager])
    def void_visit(self, request: Request, pk: UUID) -> Response:
        corrections.void_visit(member=self.member, visit=self.get_object())
        return self.retrieve(request, pk)

    @extend_schema(operation_id="correctPrice", request=PriceCorrectionInputSerializer)
    @action(["post"], detail=True, url_path="price-correction", permission_classes=[IsManager])
    def correct_price(self, request: Request, pk: UUID) -> Response:
        visit = self.get_object()
        body = validate_body(PriceCorrectionInputSerializer, request)
        price_corrections.correct_price(member=self.member, visit=visit, **body)
        return self.retrieve(request, pk)

    @extend_schema(
        operation_id="previewPriceCorrection",
        parameters=[PriceCorrectionQuerySerializer],
        responses=PriceCorrectionPreviewSerializer,
    )
    @correct_price.mapping.get
    def preview_price_correction(self, request: Request, pk: UUID) -> Response:
        visit = self.get_object()
        query = validate_query(PriceCorrectionQuerySerializer, request)
        preview = price_corrections.preview_price_correction(visit=visit, **query)
        return Response(PriceCorrectionPreviewSerializer(preview).data)


class PhotoViewSet(ScopedViewSet[VisitPhoto]):
    model = VisitPhoto
    serializer_class = VisitPhotoSerializer
    permission_classes = [IsMember]

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # Image loaders send "Accept: image/*", which the JSON renderer would answer with 406.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(parameters=[PhotoQuerySerializer])
    def list(self, request: Request) -> Response:
        machine_id = validate_query(PhotoQuerySerializer, request)["machine_id"]
        photos = self.get_queryset().filter(visit__machine_id=machine_id)
        page = self.paginate_queryset(photos.order_by("-visit__completed_at", "created_at", "id"))
        return self.get_paginated_response(VisitPhotoSerializer(page, many=True).data)

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def retrieve(self, request: Request, pk: UUID) -> HttpResponse:
        with self.get_object().file.open() as file:
            return HttpResponse(file.read(), "image/jpeg", headers=PHOTO_HEADERS)


def _get_upload_status(is_created: bool) -> int:
    return status.HTTP_201_CREATED if is_created else status.HTTP_200_OK
