from typing import Any

from django.db import transaction

from accounts.models import Member, Organization, Role, User
from accounts.services.members import create_member
from sync.versioning import publish_changes


@transaction.atomic
def create_organization(*, user: User, display_name: str, **fields: Any) -> Member:
    organization = Organization.objects.create(**fields)
    return create_member(
        user=user, organization=organization, role=Role.MANAGER, display_name=display_name
    )


@transaction.atomic
def update_organization(*, organization: Organization, changes: dict[str, Any]) -> Organization:
    Organization.objects.filter(id=organization.id).update(**changes)
    publish_changes(organization.id)
    organization.refresh_from_db()
    return organization
