from uuid import uuid4

from core.tests.factories import MachineFactory, WarehouseFactory


def list_rows(client, **query):
    results = client.get("/warehouses", query).json()["results"]
    return [(warehouse["name"], warehouse["machineCount"]) for warehouse in results]


def test_search_finds_a_created_warehouse(manager_client):
    manager_client.post("/warehouses", {"name": "North depot"})
    manager_client.post("/warehouses", {"name": "Garage"})

    assert list_rows(manager_client, search="DEPOT") == [("North depot", 0)]


def test_machine_count_excludes_archived_machines(manager_client, organization):
    warehouse = WarehouseFactory(organization=organization, name="Garage")
    MachineFactory(organization=organization, warehouse=warehouse)
    MachineFactory(organization=organization, warehouse=warehouse, archived=True)

    assert list_rows(manager_client) == [("Garage", 1)]


def test_restored_warehouse_returns_to_the_list(manager_client, organization):
    warehouse = WarehouseFactory(organization=organization, name="Garage", archived=True)

    manager_client.patch(f"/warehouses/{warehouse.id}", {"archived": False})

    assert list_rows(manager_client) == [("Garage", 0)]


def test_empty_update_returns_the_warehouse_unchanged(manager_client, organization):
    warehouse = WarehouseFactory(organization=organization, name="Garage")

    assert manager_client.patch(f"/warehouses/{warehouse.id}", {}).json()["name"] == "Garage"


def test_repeated_create_saves_its_name_to_the_same_warehouse(manager_client):
    body = {"id": uuid4(), "name": "Garage"}
    manager_client.post("/warehouses", body)

    manager_client.post("/warehouses", body | {"name": "North depot"})

    assert list_rows(manager_client) == [("North depot", 0)]
