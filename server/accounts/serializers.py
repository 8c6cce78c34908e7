from typing import Any

from rest_framework import serializers

from accounts.models import Invite, Member, Organization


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


class TeamMemberSerializer(MemberSerializer):
    route_count = serializers.IntegerField()
    has_unfinished_route = serializers.BooleanField()

    class Meta(MemberSerializer.Meta):
        fields = [*MemberSerializer.Meta.fields, "route_count", "has_unfinished_route"]


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    member = MemberSerializer(allow_null=True)


class InviteSerializer(serializers.ModelSerializer[Invite]):
    org_id = serializers.UUIDField(source="organization_id")

    class Meta:
        model = Invite
        fields = ["id", "code", "org_id", "role", "expires_at", "used_by"]
        read_only_fields = fields
