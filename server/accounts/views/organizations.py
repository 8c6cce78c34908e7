from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.input_serializers import (
    OrganizationDeletionQuerySerializer,
    OrganizationInputSerializer,
    OrganizationSettingsInputSerializer,
)
from accounts.permissions import get_member, get_session
from accounts.serializers import MemberSerializer, OrganizationSerializer
from accounts.services.deletion import delete_organization
from accounts.services.organizations import create_organization, update_organization
from core.serializers import validate_body, validate_query


class OrganizationsView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="createOrganization",
        request=OrganizationInputSerializer,
        responses={201: MemberSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_body(OrganizationInputSerializer, request)
        member = create_organization(user=get_session(request).user, **fields)
        return Response(MemberSerializer(member).data, status=status.HTTP_201_CREATED)


class CurrentOrganizationView(APIView):
    @extend_schema(
        operation_id="updateOrganization",
        request=OrganizationSettingsInputSerializer,
        responses=OrganizationSerializer,
    )
    def patch(self, request: Request) -> Response:
        organization = update_organization(
            organization=get_member(request).organization,
            changes=validate_body(OrganizationSettingsInputSerializer, request),
        )
        return Response(OrganizationSerializer(organization).data)

    @extend_schema(
        operation_id="deleteOrganization",
        parameters=[OrganizationDeletionQuerySerializer],
        responses={204: None},
    )
    def delete(self, request: Request) -> Response:
        query = validate_query(OrganizationDeletionQuerySerializer, request)
        delete_organization(member=get_member(request), name=query["name"])
        return Response(status=status.HTTP_204_NO_CONTENT)
