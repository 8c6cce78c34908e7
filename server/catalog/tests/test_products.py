from functools import partial
from uuid import uuid4

import pytest

from core.tests.concurrency import run_concurrently
from core.tests.factories import ProductFactory
from core.tests.responses import get_errors


def list_names(client, **query):
    return [product["name"] for product in client.get("/products", query).json()["results"]]


def test_created_product_is_returned_with_its_fields(manager_client):
    body = {"name": "Cola", "price": "1.50", "cost": "0.60", "caseSize": 24, "barcode": "0490"}

    response = manager_client.post("/products", body)

    assert response.status_code == 201
    assert response.json().items() >= body.items()


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"name": " "}, ("name", "blank")),
        ({"price": "-0.01"}, ("price", "min_value")),
        ({"price": "NaN"}, ("price", "invalid")),
        ({"caseSize": 0}, ("caseSize", "min_value")),
    ],
)
def test_invalid_field_is_refused(manager_client, fields, expected_error):
    response = manager_client.post("/products", {"name": "Cola", "price": "1.50"} | fields)

    assert get_errors(response) == [expected_error]


def test_list_is_sorted_by_name_ignoring_case(manager_client, organization):
    for name in ["Water", "apple juice", "Cola"]:
        ProductFactory(organization=organization, name=name)

    assert list_names(manager_client) == ["apple juice", "Cola", "Water"]


def test_search_matches_words_in_any_order(manager_client, organization):
    ProductFactory(organization=organization, name="Cola Zero 330 ml")
    ProductFactory(organization=organization, name="Cola 500 ml")

    assert list_names(manager_client, search="330 cola") == ["Cola Zero 330 ml"]


def test_barcode_filter_matches_upc_a_reported_as_ean_13(manager_client, organization):
    ProductFactory(organization=organization, name="Cola", barcode="049000028904")
    ProductFactory(organization=organization, name="Water", barcode="149000028904")

    assert list_names(manager_client, barcode="0049000028904") == ["Cola"]


def test_barcode_of_another_active_product_is_refused(manager_client, organization):
    ProductFactory(organization=organization, barcode="049000028904")

    body = {"name": "Cola", "price": "1.50", "barcode": "0049000028904"}

    assert get_errors(manager_client.post("/products", body)) == [("barcode", "duplicate_barcode")]


def test_blank_barcode_is_stored_as_null(manager_client):
    response = manager_client.post("/products", {"name": "Cola", "price": "1", "barcode": ""})

    assert response.json()["barcode"] is None


def test_archived_product_moves_to_the_archived_list(manager_client, organization):
    product = ProductFactory(organization=organization, name="Cola")

    manager_client.patch(f"/products/{product.id}", {"archived": True})

    assert list_names(manager_client) == []
    assert list_names(manager_client, archived=True) == ["Cola"]


def test_restore_is_refused_when_the_barcode_was_reused(manager_client, organization):
    product = ProductFactory(organization=organization, barcode="4006381", archived=True)
    ProductFactory(organization=organization, barcode="4006381")

    response = manager_client.patch(f"/products/{product.id}", {"archived": False})

    assert get_errors(response) == [("barcode", "duplicate_barcode")]


def test_driver_receives_no_cost(driver_client, organization):
    ProductFactory(organization=organization, cost="0.60")

    assert "cost" not in driver_client.get("/products").json()["results"][0]


def test_edited_product_reaches_the_next_sync(manager_client, driver_client, organization):
    product, _ = ProductFactory.create_batch(2, organization=organization)
    cursor = driver_client.get("/sync").json()["cursor"]

    manager_client.patch(f"/products/{product.id}", {"name": "Cola Zero"})

    changes = driver_client.get("/sync", {"since": cursor}).json()
    assert [product["name"] for product in changes["products"]] == ["Cola Zero"]


def test_list_needs_no_query_per_product(
    manager_client, organization, django_assert_max_num_queries
):
    ProductFactory.create_batch(10, organization=organization)

    with django_assert_max_num_queries(2):
        manager_client.get("/products")


def test_repeated_create_saves_its_values_to_the_same_product(manager_client):
    body = {"id": uuid4(), "name": "Cola", "price": "1.50", "barcode": "0490"}
    manager_client.post("/products", body)

    manager_client.post("/products", body | {"name": "Cola Zero"})

    assert list_names(manager_client) == ["Cola Zero"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_with_one_id_add_one_product(manager_client):
    body = {"id": uuid4(), "name": "Cola", "price": "1.50"}

    responses = run_concurrently(*[partial(manager_client.post, "/products", body)] * 2)

    assert [response.status_code for response in responses] == [201, 201]
    assert list_names(manager_client) == ["Cola"]


def test_id_of_another_organizations_product_is_refused(manager_client):
    body = {"id": ProductFactory().id, "name": "Cola", "price": "1.50"}

    assert get_errors(manager_client.post("/products", body)) == [("id", "unique")]
