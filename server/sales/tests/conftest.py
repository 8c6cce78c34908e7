from decimal import Decimal

import pytest

from core.tests.factories import MachineFactory, ProductFactory, RouteFactory
from sales.tests.api import record_sale


@pytest.fixture
def chips(organization):
    """A product without a cost."""
    return ProductFactory(organization=organization, name="Chips", price=Decimal("1.10"))


@pytest.fixture
def library(organization):
    return MachineFactory(organization=organization, name="Library")


@pytest.fixture
def gym(organization):
    return MachineFactory(organization=organization, name="Gym")


@pytest.fixture
def filter_ids(manager_client, organization, library, gym, cola, chips):
    """Record sales of both products in both machines, and return a value for each filter.

    The unit counts are powers of two, so a total identifies the sales that it includes.
    """
    record_sale(manager_client, library, cola, 1)
    record_sale(manager_client, library, chips, 2)
    record_sale(manager_client, gym, cola, 4)
    record_sale(manager_client, gym, chips, 8)
    route = RouteFactory(organization=organization, machines=[library])
    return {"routeId": route.id, "machineId": gym.id, "productId": cola.id}
