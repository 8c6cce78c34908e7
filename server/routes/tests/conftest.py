import uuid

import pytest

from core.tests.factories import MachineFactory, RouteFactory


@pytest.fixture
def machines(organization):
    return MachineFactory.create_batch(3, organization=organization)


@pytest.fixture
def route(organization, driver, machines):
    return RouteFactory(
        organization=organization, name="Downtown", driver=driver, machines=machines
    )


@pytest.fixture
def patch_route(manager_client, route):
    def send_request(**fields):
        return manager_client.patch(f"/routes/{route.id}", fields)

    return send_request


@pytest.fixture
def put_kit(driver_client, organization, route, machines, product):
    """Return a function that uploads one kit. outcomes[i] belongs to machines[i]."""
    default_kit_id = uuid.uuid4()

    def send_request(
        status, outcomes, *, qty=10, client=driver_client, kit_id=default_kit_id, **fields
    ):
        body = {
            "routeId": route.id,
            "date": organization.get_today(),
            "status": status,
            "stops": [
                {"machineId": machine.id, "outcome": outcome}
                for machine, outcome in zip(machines, outcomes, strict=False)
            ],
            "lines": [{"productId": product.id, "qty": qty, "picked": True}],
        }
        return client.put(f"/kits/{kit_id}", body | fields)

    return send_request
