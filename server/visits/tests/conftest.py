from datetime import datetime
from decimal import Decimal

import pytest

from core.tests.factories import MachineFactory, ProductFactory, RouteFactory, SlotFactory

OPENED_AT = datetime.fromisoformat("2024-03-01T08:00-05:00")


@pytest.fixture
def machine(driver):
    machine = MachineFactory(organization=driver.organization, name="Library")
    RouteFactory(organization=driver.organization, driver=driver, machines=[machine])
    return machine


@pytest.fixture
def water(organization):
    return ProductFactory(organization=organization, name="Water", price=Decimal("1.25"))


@pytest.fixture
def slot(machine, cola):
    return SlotFactory(
        machine=machine, code="A1", product=cola, capacity=10, level=8, level_at=OPENED_AT
    )


@pytest.fixture
def unused_slot(machine):
    return SlotFactory(machine=machine, code="B1", product=None, level=0, level_at=OPENED_AT)


@pytest.fixture
def small_repricing_batches(monkeypatch):
    monkeypatch.setattr("visits.price_corrections.MAX_LINES_IN_REQUEST", 0)
    monkeypatch.setattr("visits.repricing.MACHINES_PER_BATCH", 2)
