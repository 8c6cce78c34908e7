import pytest

from core.tests.factories import MachineFactory, WarehouseFactory


@pytest.fixture
def machine(organization):
    return MachineFactory(organization=organization)


@pytest.fixture
def post_machine(manager_client, organization):
    warehouse = WarehouseFactory(organization=organization)

    def send_request(**fields):
        defaults = {"name": "Library lobby", "warehouseId": warehouse.id, "serviceIntervalDays": 7}
        return manager_client.post("/machines", defaults | fields)

    return send_request


@pytest.fixture
def patch_machine(manager_client, machine):
    return lambda **fields: manager_client.patch(f"/machines/{machine.id}", fields)
