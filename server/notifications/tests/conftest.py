import pytest

from core.tests.factories import RouteFactory, SlotFactory


@pytest.fixture
def slot(driver):
    """The only slot of "Library lobby", which is on the driver's route and has had no visit."""
    slot = SlotFactory(
        machine__organization=driver.organization, machine__name="Library lobby", code="A1", level=8
    )
    RouteFactory(organization=driver.organization, driver=driver, machines=[slot.machine])
    return slot


@pytest.fixture
def machine(slot):
    return slot.machine
