from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers

from accounts.models import Role
from accounts.serializers import NotifyPrefsSerializer
from accounts.tokens import normalize_code
from core.serializers import NameField, SearchField


@cache
def get_time_zone_names() -> set[str]:
    # The two excluded files are in the zone directory, but phones cannot format dates in them.
    return available_timezones() - {"Factory", "localtime"}


def validate_time_zone(name: str) -> None:
    if name not in get_time_zone_names():
        raise serializers.ValidationError(
            "timeZone is not an IANA time zone name.", code="unknown_time_zone"
        )


class CodeField(serializers.CharField):
    """A typed sign-in or invite code."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_code(super().to_internal_value(data))


class SignInLinkInputSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        # Lower-casing can lengthen a non-ASCII string, so the result is validated again.
        return str(self.fields["email"].run_validation(email.lower()))


class VerifyInputSerializer(serializers.Serializer[None]):
    token = CodeField()
    leave_if_deactivated = serializers.BooleanField(
        default=False, help_text="Delete a deactivated membership instead of answering 403"
    )


class OrganizationSettingsInputSerializer(serializers.Serializer[None]):
    name = NameField()
    time_zone = serializers.CharField(max_length=64, validators=[validate_time_zone])
    restock_threshold_pct = serializers.IntegerField(min_value=0, max_value=100, required=False)


class OrganizationInputSerializer(OrganizationSettingsInputSerializer):
    currency = serializers.RegexField(r"^[A-Za-z]{3}$", help_text="An ISO 4217 code")
    display_name = NameField()

    def validate_currency(self, currency: str) -> str:
        return currency.upper()


class OrganizationDeletionQuerySerializer(serializers.Serializer[None]):
    name = NameField(help_text="The organization's name, as confirmation")


class InviteInputSerializer(serializers.Serializer[None]):
    role = serializers.ChoiceField(Role.choices)


class RedeemInputSerializer(serializers.Serializer[None]):
    code = CodeField()
    display_name = NameField()


class ProfileInputSerializer(serializers.Serializer[None]):
    display_name = NameField()
    notify_prefs = NotifyPrefsSerializer()
    push_token = serializers.CharField(
        max_length=64, allow_null=True, help_text="Stored for the calling device only"
    )


class MemberInputSerializer(serializers.Serializer[None]):
    display_name = NameField()
    role = serializers.ChoiceField(Role.choices)
    active = serializers.BooleanField()


class MemberQuerySerializer(serializers.Serializer[None]):
    search = SearchField()
    active = serializers.BooleanField(required=False)
    exclude_self = serializers.BooleanField(default=False)
