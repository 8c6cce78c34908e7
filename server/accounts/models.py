from datetime import date, datetime
from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser
from django.core.validators import MaxValueValidator
from django.db import models
from django.utils import timezone

from core.models import NAME_MAX_LENGTH, OrganizationModel, SyncedModel, UuidModel


class Role(models.TextChoices):
    MANAGER = "manager"
    DRIVER = "driver"


class User(UuidModel, AbstractBaseUser):
    """A verified e-mail address. Users sign in by link and have no usable password."""

    email = models.EmailField(unique=True)

    USERNAME_FIELD = "email"


class SignInLink(UuidModel):
    email = models.EmailField(db_index=True)
    token_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField()
    used_at = models.DateTimeField(null=True)


class DeviceSession(UuidModel):
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    push_token = models.CharField(max_length=64, blank=True)
    created_at = models.DateTimeField(auto_now_add=True)


class Organization(UuidModel):
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    currency = models.CharField(max_length=3)
    time_zone = models.CharField(max_length=64)
    restock_threshold_pct = models.PositiveSmallIntegerField(
        default=40, validators=[MaxValueValidator(100)]
    )
    created_at = models.DateTimeField(auto_now_add=True)
    sync_version = models.BigIntegerField(default=0, editable=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="organization_threshold_at_most_100",
                condition=models.Q(restock_threshold_pct__lte=100),
            )
        ]

    def get_local_date(self, timestamp: datetime) -> date:
        return timestamp.astimezone(ZoneInfo(self.time_zone)).date()

    def get_today(self) -> date:
        return self.get_local_date(timezone.now())


class Member(SyncedModel):
    """A user's membership of an organization.

    sync_version is stamped when the member's role or routes change, which forces a full sync.
    """

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="member")
    display_name = models.CharField(max_length=NAME_MAX_LENGTH)
    role = models.CharField(max_length=16, choices=Role)
    # Maps a snake_case notification type to whether it shows a banner; a missing key means true.
    notify_prefs = models.JSONField(default=dict)
    active = models.BooleanField(default=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="member_role_valid", condition=models.Q(role__in=Role.values)
            )
        ]

    @property
    def is_manager(self) -> bool:
        return self.role == Role.MANAGER


class Invite(OrganizationModel):
    code = models.CharField(max_length=6, unique=True)
    role = models.CharField(max_length=16, choices=Role)
    expires_at = models.DateTimeField()
    # used_at outlives used_by, so deleting the member does not make the code valid again.
    used_at = models.DateTimeField(null=True)
    used_by = models.ForeignKey(Member, null=True, on_delete=models.SET_NULL, related_name="+")
