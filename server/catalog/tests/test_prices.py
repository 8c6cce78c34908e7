from datetime import UTC, datetime
from decimal import Decimal

import pytest

from catalog.prices import get_prices_at
from core.tests.factories import MachineFactory, ProductFactory, SlotFactory


def get_timestamp(day):
    return datetime(2027, 1, day, 12, tzinfo=UTC)


def get_unit_price(machine, product, day):
    timestamp = get_timestamp(day)
    prices = get_prices_at(machine=machine, product_ids=[product.id], timestamp=timestamp)
    return prices[product.id]


@pytest.fixture
def product(organization, time_machine):
    time_machine.move_to(get_timestamp(5))
    return ProductFactory(organization=organization, name="Cola", price="2.00", cost="0.80")


@pytest.fixture
def machine(organization):
    return MachineFactory(organization=organization, name="Airport")


@pytest.fixture
def set_machine_price(manager_client, machine, product, time_machine):
    def send_request(price, day):
        time_machine.move_to(get_timestamp(day))
        body = {"prices": [{"productId": product.id, "price": price}]}
        assert manager_client.post(f"/machines/{machine.id}/prices", body).status_code == 204

    return send_request


@pytest.mark.parametrize(("day", "expected_price"), [(1, "2.00"), (9, "2.00"), (11, "2.50")])
def test_price_edit_applies_from_its_time_on(
    manager_client, machine, product, time_machine, day, expected_price
):
    time_machine.move_to(get_timestamp(10))
    manager_client.patch(f"/products/{product.id}", {"price": "2.50"})

    assert get_unit_price(machine, product, day).price == Decimal(expected_price)


def test_rename_adds_no_price_record(manager_client, product):
    manager_client.patch(f"/products/{product.id}", {"name": "Cola Zero", "price": "2.0"})

    assert product.price_records.count() == 1


@pytest.mark.parametrize(
    ("day", "expected_price"), [(1, "2.00"), (9, "2.00"), (11, "3.00"), (21, "2.00")]
)
def test_machine_price_applies_until_it_is_cleared(
    machine, product, set_machine_price, day, expected_price
):
    set_machine_price("3.00", day=10)
    set_machine_price(None, day=20)

    assert get_unit_price(machine, product, day).price == Decimal(expected_price)


def test_machine_price_outlasts_a_product_edit_and_takes_its_cost(
    manager_client, machine, product, set_machine_price
):
    set_machine_price("3.00", day=10)
    manager_client.patch(f"/products/{product.id}", {"price": "2.50", "cost": "0.90"})

    unit_price = get_unit_price(machine, product, 11)
    assert (unit_price.price, unit_price.cost) == (Decimal("3.00"), Decimal("0.90"))


def test_machine_price_of_zero_is_a_price(machine, product, set_machine_price):
    set_machine_price("0", day=10)

    assert get_unit_price(machine, product, 11).price == 0


def test_machine_price_leaves_other_machines_unchanged(organization, product, set_machine_price):
    set_machine_price("3.00", day=10)

    other_machine = MachineFactory(organization=organization)

    assert get_unit_price(other_machine, product, 11).price == Decimal("2.00")


def test_prices_of_many_products_take_one_query(machine, django_assert_num_queries):
    product_ids = [slot.product_id for slot in SlotFactory.create_batch(5, machine=machine)]

    with django_assert_num_queries(1):
        get_prices_at(machine=machine, product_ids=product_ids, timestamp=get_timestamp(1))


def test_machine_lists_its_held_and_priced_products(manager_client, machine, set_machine_price):
    SlotFactory(machine=machine, product__name="Water", product__price="1.25")
    set_machine_price("3.00", day=10)

    prices = manager_client.get(f"/machines/{machine.id}/prices").json()["prices"]

    assert [(row["productName"], row["productPrice"], row["price"]) for row in prices] == [
        ("Cola", "2.00", "3.00"),
        ("Water", "1.25", None),
    ]


@pytest.mark.parametrize(
    ("last_price", "expected_rows"), [("3.25", [("Airport", "3.25")]), (None, [])]
)
def test_product_lists_only_current_overrides(
    manager_client, product, set_machine_price, last_price, expected_rows
):
    set_machine_price("3.00", day=10)
    set_machine_price(last_price, day=11)

    rows = manager_client.get(f"/products/{product.id}/price-overrides").json()["results"]

    assert [(row["machineName"], row["price"]) for row in rows] == expected_rows


def test_product_lists_no_override_of_an_archived_machine(
    manager_client, machine, product, set_machine_price
):
    set_machine_price("3.00", day=10)

    manager_client.patch(f"/machines/{machine.id}", {"archived": True})

    assert manager_client.get(f"/products/{product.id}/price-overrides").json()["results"] == []


def test_price_for_another_organizations_product_is_refused(manager_client, machine):
    body = {"prices": [{"productId": ProductFactory().id, "price": "1.00"}]}

    response = manager_client.post(f"/machines/{machine.id}/prices", body)

    assert response.json()["errors"][0]["code"] == "does_not_exist"
