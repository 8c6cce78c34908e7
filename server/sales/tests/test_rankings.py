import pytest

from core.tests.factories import ProductFactory
from sales.tests.api import MIDWEEK, create_full_slot, get_sales, record_sale
from visits.tests.uploads import build_line, build_swap_line, upload_count, upload_visit


@pytest.fixture
def tied_products(manager_client, organization, library):
    """More products than one page holds, all with the same sales."""
    products = ProductFactory.create_batch(51, organization=organization)
    lines = [build_line(create_full_slot(library, product), counted=9) for product in products]
    upload_visit(manager_client, library, lines, completed_at=MIDWEEK)
    return products


def test_products_are_ranked_by_revenue(manager_client, library, cola, chips):
    record_sale(manager_client, library, chips, 5)
    record_sale(manager_client, library, cola, 3)

    assert get_sales(manager_client, "/sales/products")["results"] == [
        {
            "productId": str(cola.id),
            "name": "Cola",
            "revenue": "6.00",
            "unitsSold": 3,
            "wasteUnits": 0,
        },
        {
            "productId": str(chips.id),
            "name": "Chips",
            "revenue": "5.50",
            "unitsSold": 5,
            "wasteUnits": 0,
        },
    ]


def test_machines_are_ranked_by_revenue_with_their_cash(manager_client, library, gym, cola):
    record_sale(manager_client, library, cola, 1)
    record_sale(manager_client, gym, cola, 2, cashCollected="3.00")
    record_sale(manager_client, gym, cola, 2, cashCollected="4.50")

    rows = get_sales(manager_client, "/sales/machines")["results"]

    assert [(row["name"], row["revenue"], row["cashCollected"]) for row in rows] == [
        ("Gym", "8.00", "7.50"),
        ("Library", "2.00", None),
    ]


@pytest.mark.parametrize("is_filtered", [False, True])
def test_sales_of_a_swap_belong_to_the_old_product(
    manager_client, library, cola, chips, is_filtered
):
    line = build_swap_line(create_full_slot(library, cola), chips, counted=4)
    upload_visit(manager_client, library, [line], completed_at=MIDWEEK)

    sales = get_sales(manager_client, **({"machineId": library.id} if is_filtered else {}))

    assert [(row["name"], row["revenue"]) for row in sales["products"]] == [("Cola", "12.00")]


def test_product_without_sales_is_listed_only_if_wasted(manager_client, library, cola, chips):
    record_sale(manager_client, library, cola, 0)
    slot = create_full_slot(library, chips)
    upload_count(manager_client, slot, 10, MIDWEEK, removed=2, removalReason="damaged")

    rows = get_sales(manager_client)["products"]

    assert [(row["name"], row["wasteUnits"]) for row in rows] == [("Chips", 2)]


def test_archived_records_keep_their_history(manager_client, library, cola):
    record_sale(manager_client, library, cola, 5)
    for record in [library, cola]:
        record.archived = True
        record.save(update_fields=["archived"])

    sales = get_sales(manager_client)

    assert (sales["products"][0]["name"], sales["machines"][0]["name"]) == ("Cola", "Library")


def test_summary_has_the_top_five_rows(manager_client, tied_products):
    assert len(get_sales(manager_client)["products"]) == 5


def test_pages_list_each_tied_row_once(manager_client, tied_products):
    first_page = get_sales(manager_client, "/sales/products")
    second_page = manager_client.get(first_page["next"]).json()

    names = [row["name"] for row in first_page["results"] + second_page["results"]]
    assert sorted(names) == sorted(product.name for product in tied_products)


@pytest.mark.parametrize("path", ["/sales/products", "/sales/machines"])
def test_page_has_a_fixed_query_count(manager_client, filter_ids, django_assert_num_queries, path):
    with django_assert_num_queries(3):
        get_sales(manager_client, path)
