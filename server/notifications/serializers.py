from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from accounts.permissions import get_member
from core.serializers import MoneyField, format_money
from notifications.models import Notification, NotificationType
from visits.models import VisitKind

MAX_MARKED_IDS = 500


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    org_id = serializers.UUIDField(source="organization_id")
    recipient_uid = serializers.UUIDField(source="recipient_id")
    machine_id = serializers.UUIDField()
    machine_name = serializers.CharField(source="machine.name")
    visit_id = serializers.UUIDField(allow_null=True)
    revenue = serializers.SerializerMethodField(help_text="A service visit's current revenue")

    class Meta:
        model = Notification
        fields = [
            "id",
            "org_id",
            "recipient_uid",
            "type",
            "machine_id",
            "machine_name",
            "visit_id",
            "text",
            "revenue",
            "read",
            "created_at",
        ]
        read_only_fields = fields

    @extend_schema_field(MoneyField(allow_null=True))
    def get_revenue(self, notification: Notification) -> str | None:
        visit = notification.visit
        is_manager = get_member(self.context["request"]).is_manager
        if is_manager and visit and visit.kind == VisitKind.SERVICE:
            return format_money(visit.revenue)
        return None


class NotificationQuerySerializer(serializers.Serializer[None]):
    read = serializers.BooleanField(required=False)
    type = serializers.ChoiceField(NotificationType.choices, required=False)


class NotificationInputSerializer(serializers.Serializer[None]):
    ids = serializers.ListField(
        child=serializers.UUIDField(),
        max_length=MAX_MARKED_IDS,
        required=False,
        help_text="Omit to mark every notification",
    )
    type = serializers.ChoiceField(
        NotificationType.choices,
        source="notification_type",
        required=False,
        help_text="Mark only this type",
    )
    read = serializers.BooleanField()

    def validate_ids(self, ids: list[UUID]) -> list[UUID]:
        notifications = get_member(self.context["request"]).notifications.filter(id__in=ids)
        if unknown_ids := set(ids) - set(notifications.values_list("id", flat=True)):
            raise serializers.ValidationError(
                f"No notification has id = {min(unknown_ids)}.", code="does_not_exist"
            )
        return ids


class UnreadCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()
    unread_count_by_type = serializers.DictField(
        child=serializers.IntegerField(), help_text="Omits a type whose count is 0"
    )


class PushMessageSerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    title = serializers.CharField()
    body = serializers.CharField()
    machine_id = serializers.UUIDField(allow_null=True)
    visit_id = serializers.UUIDField(allow_null=True)


class PushMessagesSerializer(serializers.Serializer[Any]):
    messages = PushMessageSerializer(many=True)
