from datetime import date
from decimal import Decimal

import pytest
from django.utils import timezone

from catalog.models import Product, Warehouse
from catalog.prices import list_machine_prices
from core.tests.factories import MachineFactory, ProductFactory, RouteFactory, SlotFactory
from machines.models import Machine, Slot
from visits.tests.uploads import upload_count

SLOT_HEADER = "Machine,Slot,Product,Price,Capacity,Level\n"


@pytest.fixture
def slot(organization):
    machine = MachineFactory(organization=organization, name="Lobby")
    return SlotFactory(machine=machine, code="A1", product__name="Cola", capacity=10, level=8)


def list_slots():
    slots = Slot.objects.order_by("machine__name", "code")
    return list(slots.values_list("machine__name", "code", "product__name", "capacity", "level"))


def test_row_without_a_slot_adds_a_machine(importer):
    header = "Machine,Site,Depot,Interval,GPS,Notes\n"

    importer.import_file("machines", header + 'Lobby,Library,North,14,"40.7, -74.1",Ring twice')

    machine = Machine.objects.get()
    assert (machine.name, machine.location_text) == ("Lobby", "Library")
    assert (machine.warehouse.name, machine.service_interval_days) == ("North", 14)
    assert (machine.lat, machine.lng, machine.access_notes) == (40.7, -74.1, "Ring twice")


def test_new_machines_share_the_default_warehouse(importer):
    importer.import_file("machines", "Machine\nLobby\nGym")

    assert Warehouse.objects.get(name="Main warehouse").machines.count() == 2


def test_rows_of_a_machine_need_not_be_adjacent(importer):
    rows = "Lobby,0002,Cola,1.50,10,6\nGym,A1,Cola,,12,\nlobby,0003,,,8,"

    importer.import_file("machines", SLOT_HEADER + rows)

    assert list_slots() == [
        ("Gym", "A1", "Cola", 12, 0),
        ("Lobby", "0002", "Cola", 10, 6),
        ("Lobby", "0003", None, 8, 0),
    ]


def test_slot_row_without_a_name_continues_the_machine_above(importer):
    importer.import_file("machines", SLOT_HEADER + "Lobby,A1,,,10,\n,A2,,,10,")

    assert Machine.objects.get().slots.count() == 2


def test_several_columns_can_form_the_name(importer):
    job = importer.upload_file("machines", "Building,Type\nLibrary,Drinks\nLibrary,Snacks")
    assignments = [{"field": "machine", "columnIndexes": [0, 1]}]

    rows = importer.set_options(job, assignments=assignments)["report"]["rows"]

    assert [row["name"] for row in rows] == ["Library Drinks", "Library Snacks"]


def test_preview_marks_a_value_that_it_shortens(importer):
    job = importer.upload_file("machines", "Machine,Notes\nLobby," + "x" * 200)

    assert job["report"]["rows"][0]["changes"][-1]["newValue"] == "x" * 139 + "…"


def test_default_capacity_applies_only_to_new_slots(importer, slot):
    job = importer.upload_file("machines", "Machine,Slot\nLobby,a1\nLobby,A2")

    importer.apply_job(importer.set_options(job, defaultCapacity=15))

    assert list_slots() == [("Lobby", "A1", "Cola", 10, 8), ("Lobby", "A2", None, 15, 0)]


def test_second_import_adds_nothing(importer):
    content = SLOT_HEADER + "Lobby,A1,Cola,1.50,10,6\nGym,A1,Cola,2.00,10,6\nPool,,,,,"
    importer.import_file("machines", content)

    report = importer.import_file("machines", content)

    assert report["rowCounts"] == {"added": 0, "changed": 0, "unchanged": 3, "refused": 0}


def test_differing_price_becomes_the_machines_own(importer, slot):
    importer.import_file("machines", SLOT_HEADER + "Lobby,A1,Cola,2.75,10,")

    product = list_machine_prices(slot.machine).get()
    assert (product.price, product.machine_price) == (Decimal("2.00"), Decimal("2.75"))


def test_unvisited_slot_takes_the_product_but_keeps_its_level(importer, slot):
    importer.import_file("machines", SLOT_HEADER + "Lobby,A1,Water,1.00,10,2")

    assert list_slots() == [("Lobby", "A1", "Water", 10, 8)]


def test_visited_slot_keeps_its_level_and_product(importer, manager_client, slot):
    upload_count(manager_client, slot, 3, timezone.now())

    report = importer.import_file("machines", SLOT_HEADER + "Lobby,A1,Water,1.00,12,2")

    assert list_slots() == [("Lobby", "A1", "Cola", 12, 10)]
    assert report["totals"]["keptProductCount"] == 1


def test_planned_swap_survives_an_import(importer, organization, slot):
    Slot.objects.update(planned_product=ProductFactory(organization=organization, name="Juice"))

    importer.import_file("machines", SLOT_HEADER + "Lobby,A1,Cola,,12,")

    assert Slot.objects.get().planned_product.name == "Juice"


def test_capacity_edit_is_recorded_for_queued_visits(importer, slot):
    importer.import_file("machines", SLOT_HEADER + "Lobby,A1,,,6,")

    assert slot.capacity_changes.get().previous_capacity == 10


def test_empty_slot_enters_the_forecast(importer):
    importer.import_file("machines", SLOT_HEADER + "Lobby,A1,Cola,1.50,10,0")

    assert Machine.objects.get().empty_on == date.min


def test_changes_reach_the_drivers_next_sync(importer, driver, driver_client, slot):
    RouteFactory(organization=driver.organization, driver=driver, machines=[slot.machine])
    cursor = driver_client.get("/sync").json()["cursor"]

    importer.import_file("machines", SLOT_HEADER + "Lobby,A2,Water,1.00,10,")

    changes = driver_client.get("/sync", {"since": cursor}).json()
    assert [product["name"] for product in changes["products"]] == ["Water"]
    assert [slot["code"] for slot in changes["machines"][0]["slots"]] == ["A1", "A2"]


@pytest.mark.parametrize(
    ("row", "expected_code", "expected_field"),
    [
        ("Lobby,a1,Cola,,10,", "duplicate_slot", "slot"),
        ("Lobby,,Cola,,10,", "missing_value", "slot"),
        ("Lobby,A2,Cola,,,", "missing_value", "capacity"),
        (",,Cola,,,", "missing_value", "machine"),
        ("Lobby,A2,Cola,,100,", "out_of_range", "capacity"),
        ("Lobby,A2,Cola,,10,11", "exceeds_capacity", "level"),
        ("Lobby,A2,Kola,,10,", "unknown_product", "product"),
        ("Lobby,A2,Cola,1.75,10,", "conflicting_rows", "price"),
    ],
)
def test_invalid_row_is_refused_with_its_cause(importer, row, expected_code, expected_field):
    refusals = importer.list_refusals("machines", f"{SLOT_HEADER}Lobby,A1,Cola,1.50,10,\n{row}")

    assert refusals == [(3, expected_code, expected_field)]


def test_one_name_at_two_locations_is_refused(importer):
    refusals = importer.list_refusals("machines", "Machine,Location\nSnacks,Gym\nSnacks,Pool")

    assert refusals == [(3, "conflicting_rows", "location")]


def test_latitude_without_a_longitude_is_refused(importer):
    refusals = importer.list_refusals("machines", "Machine,Lat,Lng\nLobby,40.7,")

    assert refusals == [(2, "missing_value", "longitude")]


def test_slot_beyond_the_machines_limit_is_refused(importer):
    rows = "".join(f"Lobby,{code},,,10,\n" for code in range(201))

    assert importer.list_refusals("machines", SLOT_HEADER + rows) == [(202, "too_many_slots", None)]


def test_skipped_row_leaves_no_record(importer):
    job = importer.upload_file("machines", SLOT_HEADER + "Lobby,A1,Cola,1.50,10,11")

    importer.apply_job(job, skipRefusedRows=True)

    assert [model.objects.count() for model in (Machine, Product, Warehouse)] == [0, 0, 0]


def test_more_machines_than_the_limit_are_refused(importer):
    content = "Machine\n" + "".join(f"Lobby {index}\n" for index in range(10_001))

    assert importer.upload_file("machines", content)["errorCode"] == "too_many_records"


def test_apply_needs_no_query_per_row(importer, django_assert_max_num_queries):
    rows = "".join(f"Lobby {index},A1,Cola {index},1.50,10,\n" for index in range(50))
    job = importer.upload_file("machines", SLOT_HEADER + rows)

    with django_assert_max_num_queries(35):
        assert importer.apply_job(job)["status"] == "applied"
