import pytest

from visits.tests.stored_sales import list_daily_sales
from visits.tests.uploads import build_swap_line, upload_count, upload_visit


@pytest.fixture
def upload_swap(driver_client):
    def send_request(slot, product, counted, completed_at="2024-03-06T10:00Z", **fields):
        line = build_swap_line(slot, product, counted=counted, **fields)
        return upload_visit(driver_client, slot.machine, [line], completed_at=completed_at)

    return send_request


@pytest.fixture
def planned_slot(slot, water):
    slot.planned_product = water
    slot.planned_at = "2024-03-05T00:00Z"
    slot.save()
    return slot


def test_swap_books_sales_to_the_old_product(upload_swap, slot, water):
    [line] = upload_swap(slot, water, 2)["lines"]

    slot.refresh_from_db()
    assert (slot.product, slot.level) == (water, 10)
    assert (line["productName"], line["swappedFromProductName"]) == ("Water", "Cola")
    assert list_daily_sales() == [("2024-03-06", "Cola", 6, "12.00")]


def test_stock_taken_back_in_a_swap_is_not_waste(upload_swap, slot, water):
    assert upload_swap(slot, water, 2)["wasteUnits"] == 0


def test_loading_an_unused_slot_sets_its_product(upload_swap, unused_slot, water):
    upload_swap(unused_slot, water, 0)

    unused_slot.refresh_from_db()
    assert (unused_slot.product, unused_slot.level) == (water, 10)


def test_second_load_of_an_unused_slot_wins_and_books_no_sales(
    upload_swap, unused_slot, cola, water
):
    upload_swap(unused_slot, water, 0, "2024-03-06T14:00Z", isSwap=True)
    upload_swap(unused_slot, cola, 0, "2024-03-06T10:00Z", isSwap=True)

    unused_slot.refresh_from_db()
    assert unused_slot.product == water
    assert list_daily_sales() == []


def test_plain_line_with_the_old_product_does_not_undo_a_swap(
    driver_client, upload_swap, slot, water
):
    upload_swap(slot, water, 2)
    upload_count(driver_client, slot, 6, "2024-03-07T10:00Z")

    slot.refresh_from_db()
    assert slot.product == water


def test_planned_swap_is_cleared_once_carried_out(upload_swap, planned_slot, water):
    upload_swap(planned_slot, water, 2)

    planned_slot.refresh_from_db()
    assert (planned_slot.planned_product, planned_slot.planned_at) == (None, None)


def test_planned_swap_survives_a_plain_line(driver_client, planned_slot, water):
    upload_count(driver_client, planned_slot, 2)

    planned_slot.refresh_from_db()
    assert planned_slot.planned_product == water
