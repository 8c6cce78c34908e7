import socket
from decimal import Decimal

import pytest
from django.core.cache import cache

from accounts.models import Role
from core.tests.factories import MemberFactory, OrganizationFactory, ProductFactory, create_client


@pytest.fixture(autouse=True)
def isolate_from_redis(settings):
    settings.CACHES = {**settings.CACHES, "default": settings.MEMORY_CACHE}
    settings.CHANNEL_LAYERS = {"default": settings.MEMORY_CHANNEL_LAYER}
    settings.CELERY_TASK_ALWAYS_EAGER = True
    settings.CELERY_TASK_EAGER_PROPAGATES = True
    cache.clear()


@pytest.fixture(autouse=True)
def isolate_media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture
def closed_port():
    """A loopback port that is reserved for the test and refuses connections."""
    with socket.socket() as reservation:
        reservation.bind(("127.0.0.1", 0))
        yield reservation.getsockname()[1]


@pytest.fixture
def organization(db):
    return OrganizationFactory()


@pytest.fixture
def manager(organization):
    return MemberFactory(organization=organization, role=Role.MANAGER)


@pytest.fixture
def driver(organization):
    return MemberFactory(organization=organization, role=Role.DRIVER)


@pytest.fixture
def manager_client(manager):
    return create_client(manager.user)


@pytest.fixture
def driver_client(driver):
    return create_client(driver.user)


@pytest.fixture
def product(organization):
    return ProductFactory(organization=organization)


@pytest.fixture
def cola(organization):
    return ProductFactory(
        organization=organization, name="Cola", price=Decimal("2.00"), cost=Decimal("0.80")
    )
