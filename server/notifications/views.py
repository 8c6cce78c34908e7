from django.db.models import Count
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import IsMember, get_session
from core.scoping import ScopedViewSet
from core.serializers import validate_query
from notifications.models import Notification
from notifications.push import list_recent_messages
from notifications.serializers import (
    NotificationInputSerializer,
    NotificationQuerySerializer,
    NotificationSerializer,
    PushMessagesSerializer,
    UnreadCountSerializer,
)
from notifications.services import mark_notifications


class NotificationViewSet(ScopedViewSet[Notification]):
    """The caller's notifications."""

    model = Notification
    permission_classes = [IsMember]
    serializer_class = NotificationSerializer

    @extend_schema(operation_id="listNotifications", parameters=[NotificationQuerySerializer])
    def list(self, request: Request) -> Response:
        filters = validate_query(NotificationQuerySerializer, request)
        notifications = self.get_queryset().filter(**filters).select_related("machine", "visit")
        page = self.paginate_queryset(notifications.order_by("-created_at", "id"))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(
        operation_id="markNotifications",
        request=NotificationInputSerializer,
        responses=UnreadCountSerializer,
    )
    def mark_read(self, request: Request) -> Response:
        # validate_body would treat this PATCH as partial, but `read` is required.
        serializer = NotificationInputSerializer(data=request.data, context={"request": request})
        serializer.is_valid(raise_exception=True)
        mark_notifications(member=self.member, **serializer.validated_data)
        return self.count_unread(request)

    @extend_schema(operation_id="getUnreadCount", responses=UnreadCountSerializer)
    def count_unread(self, request: Request) -> Response:
        unread = self.get_queryset().filter(read=False)
        count_by_type = dict(unread.values_list("type").annotate(Count("id")))
        return Response(
            {"unread_count": sum(count_by_type.values()), "unread_count_by_type": count_by_type}
        )

    @extend_schema(operation_id="listPushMessages", responses=PushMessagesSerializer)
    def list_push_messages(self, request: Request) -> Response:
        messages = list_recent_messages(session=get_session(request), member=self.member)
        return Response(PushMessagesSerializer({"messages": messages}).data)
