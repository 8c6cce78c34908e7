from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet
from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.input_serializers import (
    MemberInputSerializer,
    MemberQuerySerializer,
    ProfileInputSerializer,
)
from accounts.models import Member
from accounts.permissions import get_member, get_session
from accounts.serializers import MemberSerializer, TeamMemberSerializer
from accounts.services.deletion import delete_account
from accounts.services.members import update_member
from accounts.services.sign_in import set_push_token
from core.scoping import ScopedViewSet
from core.search import build_search_filter
from core.serializers import validate_body, validate_query
from routes.models import Kit, KitStatus


class MeView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getMe", responses=MemberSerializer)
    def get(self, request: Request) -> Response:
        return Response(MemberSerializer(get_member(request)).data)

    @extend_schema(
        operation_id="updateMe", request=ProfileInputSerializer, responses=MemberSerializer
    )
    def patch(self, request: Request) -> Response:
        member = get_member(request)
        changes = validate_body(ProfileInputSerializer, request)
        if "push_token" in changes:
            set_push_token(session=get_session(request), push_token=changes.pop("push_token"))
        if changes:
            member = update_member(member=member, changes=changes)
        return Response(MemberSerializer(member).data)

    @extend_schema(operation_id="deleteMe", responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_session(request).user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MemberViewSet(mixins.RetrieveModelMixin, ScopedViewSet[Member]):
    """The organization's managers and drivers."""

    model = Member
    serializer_class = TeamMemberSerializer

    def get_queryset(self) -> QuerySet[Member]:
        locked_kits = Kit.objects.filter(
            driver=OuterRef("id"),
            route__driver=OuterRef("id"),
            route__archived=False,
            status=KitStatus.LOCKED,
        )
        members = super().get_queryset().select_related("user")
        return members.annotate(
            route_count=Count("routes", filter=Q(routes__archived=False)),
            has_unfinished_route=Exists(locked_kits),
        )

    @extend_schema(parameters=[MemberQuerySerializer])
    def list(self, request: Request) -> Response:
        query = validate_query(MemberQuerySerializer, request)
        members = self.get_queryset().order_by(Lower("display_name"), "id")
        if query["exclude_self"]:
            members = members.exclude(id=self.member.id)
        if "active" in query:
            members = members.filter(active=query["active"])
        search_filter = build_search_filter(query["search"], "display_name", "user__email")
        page = self.paginate_queryset(members.filter(search_filter))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(request=MemberInputSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        member = self.get_object()
        update_member(member=member, changes=validate_body(MemberInputSerializer, request))
        return Response(self.get_serializer(self.get_object()).data)
