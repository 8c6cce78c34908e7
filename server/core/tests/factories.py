"""Factories for the rows that tests start from. Visits are uploaded through the API instead."""

import secrets
from decimal import Decimal

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory
from rest_framework.test import APIClient

from accounts.models import DeviceSession, Member, Organization, Role, User
from accounts.tokens import hash_token
from catalog.models import PriceRecord, Product, Warehouse
from machines.models import Machine, Slot
from routes.models import WEEKDAYS, Route, RouteStop


def create_client(user):
    """Return an API client that holds a new session of user."""
    token = secrets.token_urlsafe()
    DeviceSession.objects.create(user=user, token_hash=hash_token(token))
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def get_session_token(client):
    return client.defaults["HTTP_AUTHORIZATION"].removeprefix("Bearer ")


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")


class OrganizationFactory(DjangoModelFactory):
    class Meta:
        model = Organization

    name = "Harbor Vending"
    currency = "USD"
    time_zone = "America/New_York"


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member

    organization = factory.SubFactory(OrganizationFactory)
    user = factory.SubFactory(UserFactory)
    display_name = factory.Sequence(lambda index: f"Member {index}")
    role = Role.DRIVER


class ProductFactory(DjangoModelFactory):
    class Meta:
        model = Product
        skip_postgeneration_save = True

    organization = factory.SubFactory(OrganizationFactory)
    name = factory.Sequence(lambda index: f"Product {index}")
    price = Decimal("2.00")

    @factory.post_generation
    def create_price_record(self, create, extracted):
        PriceRecord.objects.create(
            product=self, price=self.price, cost=self.cost, effective_at=timezone.now()
        )


class WarehouseFactory(DjangoModelFactory):
    class Meta:
        model = Warehouse

    organization = factory.SubFactory(OrganizationFactory)
    name = factory.Sequence(lambda index: f"Warehouse {index}")


class MachineFactory(DjangoModelFactory):
    class Meta:
        model = Machine

    organization = factory.SubFactory(OrganizationFactory)
    warehouse = factory.SubFactory(
        WarehouseFactory, organization=factory.SelfAttribute("..organization")
    )
    name = factory.Sequence(lambda index: f"Machine {index}")
    location_text = "Main Library"
    service_interval_days = 7


class SlotFactory(DjangoModelFactory):
    class Meta:
        model = Slot

    machine = factory.SubFactory(MachineFactory)
    organization = factory.SelfAttribute("machine.organization")
    code = factory.Sequence(lambda index: f"A{index}")
    capacity = 10
    par = factory.SelfAttribute("capacity")
    product = factory.SubFactory(
        ProductFactory, organization=factory.SelfAttribute("..organization")
    )
    level = 8
    level_at = factory.LazyFunction(timezone.now)
    opening_product = factory.SelfAttribute("product")
    opening_level = factory.SelfAttribute("level")
    opening_level_at = factory.SelfAttribute("level_at")


class RouteFactory(DjangoModelFactory):
    class Meta:
        model = Route
        skip_postgeneration_save = True

    organization = factory.SubFactory(OrganizationFactory)
    name = factory.Sequence(lambda index: f"Route {index}")
    weekdays = WEEKDAYS

    @factory.post_generation
    def machines(self, create, extracted):
        for index, machine in enumerate(extracted or []):
            RouteStop.objects.create(route=self, machine=machine, index=index)
