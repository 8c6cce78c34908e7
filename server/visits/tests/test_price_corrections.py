from decimal import Decimal

import pytest

from catalog.models import PriceRecord
from core.tests.factories import MachineFactory, SlotFactory
from visits.tests.stored_sales import list_daily_sales
from visits.tests.uploads import upload_count


@pytest.fixture
def set_price(cola):
    cola.price_records.update(effective_at="2024-03-01T00:00Z")

    def add_record(price, effective_at, machine=None):
        PriceRecord.objects.create(
            product=cola, machine=machine, price=price, effective_at=effective_at
        )
        if machine is None:
            cola.price = price
            cola.save()

    return add_record


@pytest.fixture
def mistyped_visit(set_price, manager_client, slot):
    """A sale of 4 units at 25.00, after a sale of 5 units at the earlier price of 2.00."""
    set_price("25.00", "2024-03-05T00:00Z")
    upload_count(manager_client, slot, 3, "2024-03-04T10:00Z")
    return upload_count(manager_client, slot, 6, "2024-03-06T10:00Z")


@pytest.fixture
def other_slot(organization, cola):
    return SlotFactory(machine=MachineFactory(organization=organization), product=cola)


@pytest.fixture
def correct_price(manager_client, slot):
    def send_request(visit, price):
        body = {"slotId": slot.id, "price": price}
        return manager_client.post(f"/visits/{visit['id']}/price-correction", body).json()

    return send_request


def test_correction_reprices_the_sales_at_that_price_in_every_machine(
    correct_price, manager_client, mistyped_visit, other_slot
):
    upload_count(manager_client, other_slot, 7, "2024-03-07T10:00Z")

    visit = correct_price(mistyped_visit, "2.50")

    assert (visit["revenue"], visit["lines"][0]["unitPrice"]) == ("10.00", "2.50")
    assert list_daily_sales() == [
        ("2024-03-04", "Cola", 5, "10.00"),
        ("2024-03-06", "Cola", 4, "10.00"),
        ("2024-03-07", "Cola", 1, "2.50"),
    ]


def test_correction_spans_a_cost_edit_that_repeated_the_price(
    correct_price, set_price, manager_client, mistyped_visit, slot
):
    set_price("25.00", "2024-03-07T00:00Z")
    upload_count(manager_client, slot, 9, "2024-03-08T10:00Z")

    correct_price(mistyped_visit, "2.50")

    assert list_daily_sales()[-1] == ("2024-03-08", "Cola", 1, "2.50")


def test_second_correction_leaves_an_earlier_period_with_the_same_price(
    correct_price, mistyped_visit
):
    correct_price(mistyped_visit, "2.00")

    correct_price(mistyped_visit, "2.50")

    assert list_daily_sales() == [
        ("2024-03-04", "Cola", 5, "10.00"),
        ("2024-03-06", "Cola", 4, "10.00"),
    ]


def test_second_correction_spans_a_cost_edit_made_after_the_first(
    correct_price, manager_client, mistyped_visit, cola
):
    correct_price(mistyped_visit, "2.05")
    manager_client.patch(f"/products/{cola.id}", {"cost": "0.90"})

    correct_price(mistyped_visit, "2.50")

    cola.refresh_from_db()
    assert cola.price == Decimal("2.50")


def test_correction_leaves_an_equal_price_of_another_machine(
    correct_price, set_price, manager_client, mistyped_visit, other_slot
):
    set_price("25.00", "2024-03-05T00:00Z", other_slot.machine)
    upload_count(manager_client, other_slot, 7, "2024-03-07T10:00Z")

    correct_price(mistyped_visit, "2.50")

    assert list_daily_sales()[-1] == ("2024-03-07", "Cola", 1, "25.00")


def test_visit_that_arrives_later_gets_the_corrected_price(
    correct_price, set_price, manager_client, mistyped_visit, other_slot
):
    set_price("3.00", "2024-03-09T00:00Z")
    correct_price(mistyped_visit, "2.50")

    visit = upload_count(manager_client, other_slot, 7, "2024-03-07T10:00Z")

    assert (visit["revenue"], visit["corrections"]) == ("2.50", [])


def test_correction_of_the_current_price_updates_the_product(correct_price, mistyped_visit, cola):
    correct_price(mistyped_visit, "2.50")

    cola.refresh_from_db()
    assert cola.price == Decimal("2.50")


def test_correction_of_a_past_price_leaves_the_product(
    correct_price, set_price, mistyped_visit, cola
):
    set_price("3.00", "2024-03-09T00:00Z")

    correct_price(mistyped_visit, "2.50")

    cola.refresh_from_db()
    assert cola.price == Decimal("3.00")


def test_correction_of_a_machine_price_leaves_the_product(
    correct_price, set_price, manager_client, slot, cola
):
    set_price("25.00", "2024-03-05T00:00Z", slot.machine)

    visit = correct_price(upload_count(manager_client, slot, 6, "2024-03-06T10:00Z"), "2.50")

    cola.refresh_from_db()
    assert (visit["revenue"], cola.price) == ("5.00", Decimal("2.00"))


def test_correction_keeps_the_original_price(correct_price, mistyped_visit):
    [correction] = correct_price(mistyped_visit, "2.50")["corrections"]

    assert (correction["kind"], correction["productName"]) == ("price", "Cola")
    assert (correction["originalPrice"], correction["price"]) == ("25.00", "2.50")


def test_preview_describes_the_affected_sales(manager_client, mistyped_visit, slot, other_slot):
    upload_count(manager_client, other_slot, 7, "2024-03-07T10:00Z")

    response = manager_client.get(
        f"/visits/{mistyped_visit['id']}/price-correction?slotId={slot.id}&price=2.50"
    )

    assert response.json() == {
        "productName": "Cola",
        "originalPrice": "25.00",
        "isMachinePrice": False,
        "isCurrentPrice": True,
        "firstDate": "2024-03-06",
        "lastDate": "2024-03-07",
        "machineCount": 2,
        "visitCount": 2,
        "unitsSold": 5,
        "originalRevenue": "125.00",
        "correctedRevenue": "12.50",
    }
