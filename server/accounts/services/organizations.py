from typing import Any

from django.db import transaction

from accounts.models import Member, Organization, Role, User
from accounts.services.members import create_member
from machines.tasks import queue_forecast_refresh
from sync.versioning import publish_changes


@transaction.atomic
def create_organization(*, user: User, display_name: str, **fields: Any) -> Member:
    organization = Organization.objects.create(**fields)
    return create_member(
        user=user, organization=organization, role=Role.MANAGER, display_name=display_name
    )


def update_organization(*, organization: Organization, changes: dict[str, Any]) -> Organization:
    changed_fields = {
        name for name, value in changes.items() if getattr(organization, name) != value
    }
    for name in changed_fields:
        setattr(organization, name, changes[name])
    with transaction.atomic():
        organization.save(update_fields=changed_fields)
        publish_changes(organization.id)
    if changed_fields & {"time_zone", "restock_threshold_pct"}:
        queue_forecast_refresh(organization.id)
    return organization
