import pytest

from core.tests.factories import SlotFactory
from core.tests.responses import get_errors
from machines.models import Slot
from machines.tests.responses import get_slot_values


@pytest.fixture
def slot(machine):
    return SlotFactory(machine=machine, code="A1")


@pytest.fixture
def visited_slot(machine):
    return SlotFactory(machine=machine, code="A1", is_rate_measured=True)


def test_omitted_slots_are_kept(patch_machine, slot):
    response = patch_machine(name="Gym entrance")

    assert response.json()["name"] == "Gym entrance"
    assert get_slot_values(response, "code") == [("A1",)]


def test_save_stamps_the_machine_for_sync(patch_machine, machine):
    patch_machine(archived=True)

    machine.refresh_from_db()
    assert (machine.archived, machine.sync_version) == (True, 1)


def test_two_slots_can_exchange_codes(patch_machine, machine, slot):
    other_slot = SlotFactory(machine=machine, code="A2")

    response = patch_machine(
        slots=[{"id": slot.id, "code": "A2"}, {"id": other_slot.id, "code": "A1"}]
    )

    assert get_slot_values(response, "code", "id") == [
        ("A1", str(other_slot.id)),
        ("A2", str(slot.id)),
    ]


def test_entry_without_id_selects_the_slot_with_its_code(patch_machine, slot):
    response = patch_machine(slots=[{"code": "a1", "capacity": 10}])

    assert get_slot_values(response, "id", "code") == [(str(slot.id), "a1")]


def test_new_slot_can_take_the_code_of_a_renamed_slot(patch_machine, slot):
    response = patch_machine(slots=[{"code": "A1", "capacity": 5}, {"id": slot.id, "code": "B1"}])

    assert get_slot_values(response, "code", "level") == [("A1", 0), ("B1", 8)]


def test_removed_slot_is_archived(patch_machine, slot):
    response = patch_machine(slots=[])

    assert response.json()["slots"] == []
    assert Slot.objects.get(id=slot.id).archived


def test_new_slot_requires_code_and_capacity(patch_machine):
    assert get_errors(patch_machine(slots=[{}])) == [
        ("slots.0.code", "required"),
        ("slots.0.capacity", "required"),
    ]


def test_slot_of_another_machine_is_refused(patch_machine):
    response = patch_machine(slots=[{"id": SlotFactory().id}])

    assert get_errors(response) == [("slots.0.id", "does_not_exist")]


def test_repeated_slot_id_is_refused(patch_machine, slot):
    response = patch_machine(slots=[{"id": slot.id}, {"id": slot.id, "code": "A2"}])

    assert get_errors(response) == [("slots.1.id", "does_not_exist")]


def test_refused_slot_saves_no_other_field(patch_machine, machine, slot):
    patch_machine(serviceIntervalDays=3, slots=[{"id": slot.id, "par": 11}])

    machine.refresh_from_db()
    assert machine.service_interval_days == 7


def test_level_of_a_stored_slot_is_ignored(patch_machine, slot):
    response = patch_machine(slots=[{"id": slot.id, "level": 2}])

    assert get_slot_values(response, "level") == [(8,)]


def test_lowering_the_capacity_keeps_the_level(patch_machine, slot):
    response = patch_machine(slots=[{"id": slot.id, "capacity": 6}])

    assert get_slot_values(response, "capacity", "level") == [(6, 8)]


def test_only_a_changed_capacity_is_recorded(patch_machine, slot):
    patch_machine(slots=[{"id": slot.id, "capacity": 6}])
    patch_machine(slots=[{"id": slot.id, "capacity": 6}])

    assert [change.previous_capacity for change in slot.capacity_changes.all()] == [10]


@pytest.mark.parametrize(("par", "capacity", "expected"), [(10, 12, 12), (7, 12, 7), (7, 5, 5)])
def test_omitted_par_follows_the_capacity(patch_machine, machine, par, capacity, expected):
    slot = SlotFactory(machine=machine, capacity=10, par=par)

    response = patch_machine(slots=[{"id": slot.id, "capacity": capacity}])

    assert get_slot_values(response, "par") == [(expected,)]


def test_unvisited_slot_changes_its_opening_product(patch_machine, slot, product):
    patch_machine(slots=[{"id": slot.id, "productId": product.id}])

    slot.refresh_from_db()
    assert (slot.product, slot.opening_product, slot.planned_product) == (product, product, None)


def test_visited_slot_gets_a_planned_swap(patch_machine, visited_slot, product):
    response = patch_machine(slots=[{"id": visited_slot.id, "productId": product.id}])

    assert get_slot_values(response, "productId", "plannedProductId") == [
        (str(visited_slot.product_id), str(product.id))
    ]


def test_omitted_product_keeps_the_planned_swap(patch_machine, visited_slot, product):
    patch_machine(slots=[{"id": visited_slot.id, "productId": product.id}])

    response = patch_machine(slots=[{"id": visited_slot.id, "capacity": 12}])

    assert get_slot_values(response, "plannedProductId") == [(str(product.id),)]


def test_current_product_cancels_the_planned_swap(patch_machine, visited_slot, product):
    patch_machine(slots=[{"id": visited_slot.id, "productId": product.id}])

    response = patch_machine(slots=[{"id": visited_slot.id, "productId": visited_slot.product_id}])

    assert get_slot_values(response, "plannedProductId") == [(None,)]


def test_visited_slot_cannot_lose_its_product(patch_machine, visited_slot):
    response = patch_machine(slots=[{"id": visited_slot.id, "productId": None}])

    assert get_errors(response) == [("slots.0.productId", "visited_slot_needs_product")]


def test_archived_product_can_stay_in_its_slot(patch_machine, machine):
    slot = SlotFactory(machine=machine, product__archived=True)

    response = patch_machine(slots=[{"id": slot.id, "productId": slot.product_id}])

    assert response.status_code == 200


def test_machine_can_keep_an_archived_warehouse(patch_machine, machine):
    machine.warehouse.archived = True
    machine.warehouse.save()

    assert patch_machine(warehouseId=machine.warehouse_id).status_code == 200


@pytest.mark.parametrize("slot_count", [1, 40])
def test_query_count_is_independent_of_slot_count(
    patch_machine, machine, product, slot_count, django_assert_max_num_queries
):
    slots = SlotFactory.create_batch(slot_count, machine=machine, product=None)
    entries = [{"id": slot.id, "productId": product.id, "capacity": 12} for slot in slots]

    with django_assert_max_num_queries(18):
        assert patch_machine(name="Gym entrance", slots=entries).status_code == 200
