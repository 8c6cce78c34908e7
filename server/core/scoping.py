"""The one place that decides which rows a member may see."""

from collections.abc import Callable
from typing import Any, TypeVar

from django.db.models import Q, QuerySet
from rest_framework import serializers
from rest_framework.viewsets import GenericViewSet

from accounts.models import Member
from accounts.permissions import get_member
from catalog.models import Product, Warehouse
from core.models import OrganizationModel
from machines.models import Machine, Slot
from notifications.models import Notification
from routes.models import Kit, Route, RouteStop
from visits.models import Visit, VisitPhoto

ModelT = TypeVar("ModelT", bound=OrganizationModel)


def get_assigned_machine_ids(member: Member) -> QuerySet[RouteStop, Any]:
    """Return a subquery of the ids of the machines on the member's own routes."""
    return RouteStop.objects.filter(route__driver=member, route__archived=False).values_list(
        "machine_id", flat=True
    )


# A driver sees no row of a model that is missing here.
DRIVER_FILTERS: dict[type[OrganizationModel], Callable[[Member], Q]] = {
    Product: lambda driver: Q(),
    Warehouse: lambda driver: Q(),
    Route: lambda driver: Q(driver=driver),
    Kit: lambda driver: Q(driver=driver),
    Machine: lambda driver: Q(id__in=get_assigned_machine_ids(driver)),
    Slot: lambda driver: Q(machine_id__in=get_assigned_machine_ids(driver)),
    Visit: lambda driver: Q(driver=driver) | Q(machine_id__in=get_assigned_machine_ids(driver)),
    VisitPhoto: lambda driver: Q(visit__in=get_visible_rows(Visit, driver)),
}


def get_visible_rows(model: type[ModelT], member: Member) -> QuerySet[ModelT]:
    rows = model._default_manager.filter(organization_id=member.organization_id)
    if model is Notification:
        return rows.filter(Q(recipient=member))
    if member.is_manager:
        return rows
    if model in DRIVER_FILTERS:
        return rows.filter(DRIVER_FILTERS[model](member))
    return rows.none()


class ScopedViewSet(GenericViewSet[ModelT]):
    """A viewset over the rows of `model` that the caller may see."""

    model: type[ModelT]
    lookup_value_converter = "uuid"

    @property
    def member(self) -> Member:
        return get_member(self.request)

    def get_queryset(self) -> QuerySet[ModelT]:
        # drf-spectacular sets swagger_fake_view while it generates the schema without a caller.
        if getattr(self, "swagger_fake_view", False):
            return self.model._default_manager.none()
        return get_visible_rows(self.model, self.member)


class ScopedRelatedField(serializers.PrimaryKeyRelatedField[ModelT]):
    """The id of a row that the caller may see. Costs one query, so it is not for use in lists."""

    def __init__(self, model: type[ModelT], **kwargs: Any) -> None:
        self.model = model
        super().__init__(
            queryset=model._default_manager.none(), pk_field=serializers.UUIDField(), **kwargs
        )

    def get_queryset(self) -> QuerySet[ModelT]:
        return get_visible_rows(self.model, get_member(self.context["request"]))
