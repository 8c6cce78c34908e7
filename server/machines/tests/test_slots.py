from datetime import date

from core.tests.factories import MachineFactory, SlotFactory
from core.tests.responses import get_errors


def post_slot(client, machine, **fields):
    return client.post("/slots", {"machineId": machine.id, "code": "Z1", "capacity": 10, **fields})


def test_list_has_a_machines_active_slots_in_natural_order(manager_client, machine, organization):
    for code in ["A10", "A2"]:
        SlotFactory(machine=machine, code=code)
    SlotFactory(machine=machine, code="A3", archived=True)
    SlotFactory(machine__organization=organization)

    response = manager_client.get("/slots", {"machineId": machine.id})

    assert [slot["code"] for slot in response.json()["results"]] == ["A2", "A10"]


def test_new_slot_refreshes_and_stamps_its_machine(manager_client, machine, product):
    response = post_slot(manager_client, machine, productId=product.id)

    machine.refresh_from_db()
    assert response.status_code == 201
    assert (machine.empty_on, machine.sync_version) == (date.min, 1)


def test_duplicate_code_is_refused(manager_client, machine):
    SlotFactory(machine=machine, code="z1")

    assert get_errors(post_slot(manager_client, machine)) == [("code", "duplicate_slot_code")]


def test_machine_of_another_organization_is_refused(manager_client):
    response = post_slot(manager_client, MachineFactory())

    assert get_errors(response) == [("machineId", "does_not_exist")]


def test_slot_201_is_refused(manager_client, machine):
    SlotFactory.create_batch(200, machine=machine, product=None)

    assert get_errors(post_slot(manager_client, machine)) == [(None, "too_many_slots")]


def test_capacity_change_is_recorded(manager_client, machine):
    slot = SlotFactory(machine=machine)

    manager_client.patch(f"/slots/{slot.id}", {"capacity": 6})

    assert slot.capacity_changes.get().previous_capacity == 10


def test_archived_slot_leaves_its_machine(manager_client, machine):
    slot = SlotFactory(machine=machine)

    manager_client.patch(f"/slots/{slot.id}", {"archived": True})

    assert manager_client.get(f"/machines/{machine.id}").json()["slots"] == []


def test_slot_whose_code_was_reused_cannot_be_restored(manager_client, machine):
    slot = SlotFactory(machine=machine, code="A1", archived=True)
    SlotFactory(machine=machine, code="A1")

    response = manager_client.patch(f"/slots/{slot.id}", {"archived": False})

    assert get_errors(response) == [("code", "duplicate_slot_code")]
