from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from core.tests.factories import ProductFactory, WarehouseFactory
from core.tests.responses import get_errors
from machines.models import Machine, Slot
from machines.tests.responses import get_slot_values
from visits.tests.uploads import upload_count


def build_entries(count, **fields):
    return [{"code": f"A{index + 1}", "capacity": 10, **fields} for index in range(count)]


def test_machine_is_created_with_its_slots(post_machine, product):
    response = post_machine(slots=build_entries(1, productId=product.id, par=6, level=4))

    assert response.status_code == 201
    assert get_slot_values(response, "code", "productId", "capacity", "par", "level") == [
        ("A1", str(product.id), 10, 6, 4)
    ]


def test_repeated_create_saves_its_slots_to_the_same_machine(post_machine):
    machine_id = uuid4()
    post_machine(id=machine_id, slots=build_entries(1))

    response = post_machine(id=machine_id, slots=build_entries(2, capacity=12))

    assert Machine.objects.get().id == machine_id
    assert get_slot_values(response, "code", "capacity") == [("A1", 12), ("A2", 12)]


def test_repeated_create_saves_an_edited_opening_level(post_machine):
    machine_id = uuid4()
    post_machine(id=machine_id, slots=build_entries(1, level=2))

    response = post_machine(id=machine_id, slots=build_entries(1, level=6))

    assert get_slot_values(response, "level", "hasVisits") == [(6, False)]


def test_repeated_create_keeps_the_level_of_a_visit(post_machine, manager_client, product):
    fields = {"id": uuid4(), "slots": build_entries(1, productId=product.id, level=2)}
    post_machine(**fields)
    upload_count(manager_client, Slot.objects.get(), 1, timezone.now())

    assert get_slot_values(post_machine(**fields), "level") == [(10,)]


def test_new_slot_defaults_to_empty_with_par_at_capacity(post_machine):
    response = post_machine(slots=build_entries(1))

    assert get_slot_values(response, "par", "level", "avgDailyUnits", "hasVisits") == [
        (10, 0, 0, False)
    ]


def test_slots_are_returned_in_natural_order(post_machine):
    response = post_machine(slots=[{"code": code, "capacity": 5} for code in ["B1", "A10", "a2"]])

    assert get_slot_values(response, "code") == [("a2",), ("A10",), ("B1",)]


@time_machine.travel("2027-01-11T14:00:00Z", tick=False)
def test_future_level_at_is_stored_as_now(post_machine):
    response = post_machine(slots=build_entries(1, levelAt="2030-01-01T00:00:00Z"))

    assert get_slot_values(response, "levelAt") == [("2027-01-11T14:00:00Z",)]


@pytest.mark.parametrize("codes", [["A1", "a1"], ["A1", " A1 "], ["İ1", "i1"]])
def test_codes_must_differ_without_regard_to_case(post_machine, codes):
    response = post_machine(slots=[{"code": code, "capacity": 5} for code in codes])

    assert get_errors(response) == [("slots.1.code", "duplicate_slot_code")]


def test_refused_slot_saves_no_machine(post_machine):
    post_machine(slots=build_entries(1, par=11))

    assert not Machine.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"code": ""}, ("slots.0.code", "blank")),
        ({"code": "123456789"}, ("slots.0.code", "max_length")),
        ({"capacity": 0}, ("slots.0.capacity", "min_value")),
        ({"capacity": 100}, ("slots.0.capacity", "max_value")),
        ({"par": 11}, ("slots.0.par", "par_exceeds_capacity")),
        ({"level": 11}, ("slots.0.level", "level_exceeds_capacity")),
        ({"levelAt": "0001-01-01T00:00:00Z"}, ("slots.0.levelAt", "min_value")),
    ],
)
def test_invalid_slot_is_refused_at_its_field(post_machine, fields, expected):
    assert get_errors(post_machine(slots=build_entries(1, **fields))) == [expected]


@pytest.mark.parametrize(
    ("fields", "expected_attr"),
    [
        ({"name": " "}, "name"),
        ({"serviceIntervalDays": 0}, "serviceIntervalDays"),
        ({"serviceIntervalDays": 61}, "serviceIntervalDays"),
        ({"lat": 91, "lng": 0}, "lat"),
        ({"lat": 40.7}, "lat"),
        ({"lat": 40.7, "lng": None}, "lat"),
        ({"lat": "NaN", "lng": 0}, "lat"),
    ],
)
def test_invalid_machine_is_refused_at_its_field(post_machine, fields, expected_attr):
    assert [attr for attr, _ in get_errors(post_machine(**fields))] == [expected_attr]


def test_200_slots_are_accepted(post_machine):
    assert post_machine(slots=build_entries(200)).status_code == 201


def test_201_slots_are_refused(post_machine):
    response = post_machine(slots=build_entries(201))

    assert get_errors(response) == [("slots.nonFieldErrors", "max_length")]


def test_product_of_another_organization_is_refused(post_machine):
    response = post_machine(slots=build_entries(1, productId=ProductFactory().id))

    assert get_errors(response) == [("slots.0.productId", "does_not_exist")]


def test_archived_product_is_refused(post_machine, organization):
    product = ProductFactory(organization=organization, archived=True)

    response = post_machine(slots=build_entries(1, productId=product.id))

    assert get_errors(response) == [("slots.0.productId", "does_not_exist")]


def test_warehouse_of_another_organization_is_refused(post_machine):
    response = post_machine(warehouseId=WarehouseFactory().id)

    assert get_errors(response) == [("warehouseId", "does_not_exist")]


def test_archived_warehouse_is_refused(post_machine, organization):
    warehouse = WarehouseFactory(organization=organization, archived=True)

    assert get_errors(post_machine(warehouseId=warehouse.id)) == [("warehouseId", "does_not_exist")]


@pytest.mark.parametrize("slot_count", [1, 200])
def test_query_count_is_independent_of_slot_count(
    post_machine, product, slot_count, django_assert_max_num_queries
):
    with django_assert_max_num_queries(16):
        post_machine(slots=build_entries(slot_count, productId=product.id))
