from decimal import Decimal

import pytest

from catalog.models import Product
from core.tests.factories import ProductFactory


def test_import_adds_a_product_with_every_field(importer):
    importer.import_file("products", "Name,Price,Cost,Barcode,Case size\nCola,1.50,0.60,0490,24")

    fields = Product.objects.values_list("name", "price", "cost", "barcode", "case_size").get()
    assert fields == ("Cola", Decimal("1.50"), Decimal("0.60"), "0490", 24)


def test_second_import_adds_nothing(importer):
    content = "Name,Price,Barcode\nCola,1.50,0490\nCola,2.00,0491\nWater,1.00,"
    importer.import_file("products", content)

    report = importer.import_file("products", content)

    assert report["rowCounts"] == {"added": 0, "changed": 0, "unchanged": 3, "refused": 0}


def test_preview_shows_the_old_and_the_new_value(importer, organization):
    ProductFactory(organization=organization, name="Cola", price="1.50", cost="0.60")

    job = importer.upload_file("products", "Name,Price,Cost\nCOLA,1.75,")

    assert job["report"]["rows"][0]["changes"] == [
        {"field": "price", "oldValue": "1.50", "newValue": "1.75"}
    ]


def test_changed_price_extends_the_price_history(importer, organization):
    product = ProductFactory(organization=organization, name="Cola", price="1.50")

    importer.import_file("products", "Name,Price\nCola,1.75")

    prices = product.price_records.order_by("id").values_list("price", flat=True)
    assert list(prices) == [Decimal("1.50"), Decimal("1.75")]


def test_barcode_that_lost_its_leading_zero_still_matches(importer, organization):
    ProductFactory(organization=organization, name="Cola", barcode="049000028904")

    importer.import_file("products", "Name,Price,UPC\nCOLA 12OZ CAN,1.75,49000028904")

    fields = Product.objects.values_list("name", "price", "barcode").get()
    assert fields == ("Cola", Decimal("1.75"), "049000028904")


def test_default_price_applies_only_to_new_products(importer, organization):
    ProductFactory(organization=organization, name="Cola", price="1.50")
    job = importer.upload_file("products", "Name\nCola\nWater")

    importer.apply_job(importer.set_options(job, defaultPrice="2.25"))

    prices = dict(Product.objects.values_list("name", "price"))
    assert prices == {"Cola": Decimal("1.50"), "Water": Decimal("2.25")}


@pytest.mark.parametrize(
    ("row", "expected_code", "expected_field"),
    [
        (",1.50", "missing_value", "product"),
        ("Water,", "missing_value", "price"),
        ("Water,free", "invalid_number", "price"),
        ("Water,#REF!", "formula_error", "price"),
        ("W" * 121 + ",1", "too_long", "product"),
        ("cola,1.75", "conflicting_rows", "price"),
        ("Total,1.50", "totals_row", None),
    ],
)
def test_invalid_row_is_refused_with_its_cause(importer, row, expected_code, expected_field):
    refusals = importer.list_refusals("products", f"Name,Price\nCola,1.50\n{row}")

    assert refusals == [(3, expected_code, expected_field)]


def test_archived_product_is_neither_restored_nor_duplicated(importer, organization):
    ProductFactory(organization=organization, name="Cola", archived=True)

    refusals = importer.list_refusals("products", "Name,Price\nCola,1.50")

    assert refusals == [(2, "archived_record", "product")]


def test_name_of_two_products_is_refused(importer, organization):
    ProductFactory.create_batch(2, organization=organization, name="Cola")

    refusals = importer.list_refusals("products", "Name,Price\nCola,1.50")

    assert refusals == [(2, "ambiguous_name", "product")]


def test_product_of_another_organization_is_not_matched(importer):
    ProductFactory(name="Cola", barcode="0490")

    report = importer.import_file("products", "Name,Price,Barcode\nCola,1.50,0490")

    assert report["rowCounts"]["added"] == 1


def test_barcode_of_zero_is_no_barcode(importer):
    importer.import_file("products", "Name,Price,UPC\nCola,1.50,0\nWater,1.50,0")

    assert dict(Product.objects.values_list("name", "barcode")) == {"Cola": None, "Water": None}


def test_second_name_for_one_barcode_is_refused(importer):
    refusals = importer.list_refusals("products", "Name,Price,UPC\nCola,1,490\nCola Zero,1,490")

    assert refusals == [(3, "duplicate_barcode", "barcode")]
