from django.db.models import QuerySet
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.input_serializers import InviteInputSerializer, RedeemInputSerializer
from accounts.models import Invite
from accounts.permissions import get_session
from accounts.serializers import InviteSerializer, MemberSerializer
from accounts.services.invites import create_invite, redeem_invite, revoke_invite
from accounts.throttling import AuthThrottle, UserThrottle
from core.scoping import ScopedViewSet
from core.serializers import validate_body


class InviteViewSet(mixins.ListModelMixin, mixins.DestroyModelMixin, ScopedViewSet[Invite]):
    """The invites that can still be redeemed."""

    model = Invite
    serializer_class = InviteSerializer

    def get_queryset(self) -> QuerySet[Invite]:
        invites = super().get_queryset().filter(used_at=None, expires_at__gt=timezone.now())
        return invites.order_by("-expires_at", "id")

    @extend_schema(request=InviteInputSerializer, responses={201: InviteSerializer})
    def create(self, request: Request) -> Response:
        role = validate_body(InviteInputSerializer, request)["role"]
        invite = create_invite(organization=self.member.organization, role=role)
        return Response(InviteSerializer(invite).data, status=status.HTTP_201_CREATED)

    def perform_destroy(self, instance: Invite) -> None:
        revoke_invite(invite=instance)

    @extend_schema(
        operation_id="redeemInvite", request=RedeemInputSerializer, responses=MemberSerializer
    )
    @action(
        detail=False,
        methods=["post"],
        permission_classes=[IsAuthenticated],
        throttle_classes=[AuthThrottle, UserThrottle],
    )
    def redeem(self, request: Request) -> Response:
        fields = validate_body(RedeemInputSerializer, request)
        member = redeem_invite(user=get_session(request).user, **fields)
        return Response(MemberSerializer(member).data)
