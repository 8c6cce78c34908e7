"""A client-generated id makes a POST safe to repeat after its response was lost."""

from uuid import UUID

from rest_framework import serializers

from core.locks import acquire_advisory_lock
from core.models import OrganizationModel


def create_client_id_field() -> serializers.UUIDField:
    return serializers.UUIDField(
        required=False, help_text="A repeat with the same id updates the record that it created"
    )


def is_repeated_create(
    model: type[OrganizationModel], *, organization_id: UUID, client_id: UUID | None
) -> bool:
    """Return whether an earlier request created the row. Waits for one that is still running."""
    if client_id is None:
        return False
    acquire_advisory_lock(f"create:{client_id}")
    row = model._default_manager.filter(id=client_id).first()
    if row is not None and row.organization_id != organization_id:
        raise serializers.ValidationError({"id": f"id = {client_id} is in use."}, code="unique")
    return row is not None
