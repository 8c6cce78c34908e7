from typing import Any

from rest_framework import serializers

from accounts.models import Member, Organization


class OrganizationSerializer(serializers.ModelSerializer[Organization]):
    class Meta:
        model = Organization
        fields = ["id", "name", "currency", "time_zone", "restock_threshold_pct", "created_at"]
        read_only_fields = fields


class NotifyPrefsSerializer(serializers.Serializer[Any]):
    overdue = serializers.BooleanField(default=True)
    empty_slot = serializers.BooleanField(default=True)
    route_skipped = serializers.BooleanField(default=True)
    visit_completed = serializers.BooleanField(default=True)


class MemberSerializer(serializers.ModelSerializer[Member]):
    uid = serializers.UUIDField(source="id")
    org_id = serializers.UUIDField(source="organization_id")
    email = serializers.EmailField(source="user.email")
    notify_prefs = NotifyPrefsSerializer()

    class Meta:
        model = Member
        fields = ["uid", "org_id", "email", "display_name", "role", "notify_prefs", "active"]
        read_only_fields = fields
