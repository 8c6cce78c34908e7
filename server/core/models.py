"""Abstract models and fields that every app builds on."""

import uuid
from decimal import Decimal
from typing import Any

from django.core.validators import MinValueValidator
from django.db import models

NAME_MAX_LENGTH = 120


def create_money_field(*, max_digits: int = 12, **options: Any) -> "models.DecimalField[Any, Any]":
    """Return a field for a non-negative amount, with the 3 decimals that ISO 4217 can require."""
    return models.DecimalField(
        max_digits=max_digits,
        decimal_places=3,
        validators=[MinValueValidator(Decimal(0))],
        **options,
    )


class UuidModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class OrganizationModel(UuidModel):
    """A row that belongs to one organization."""

    organization = models.ForeignKey("accounts.Organization", on_delete=models.CASCADE)

    class Meta:
        abstract = True


class SyncedModel(OrganizationModel):
    """A row that phones download. sync.versioning.publish_changes sets sync_version."""

    sync_version = models.BigIntegerField(default=0, editable=False)

    class Meta:
        abstract = True
