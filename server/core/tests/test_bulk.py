from datetime import UTC, date, datetime
from decimal import Decimal

import pytest
from django.db import IntegrityError
from django.forms import model_to_dict

from catalog.models import PriceRecord, Product, Warehouse
from core.bulk import insert_rows, update_rows
from core.tests.factories import MachineFactory, ProductFactory
from machines.models import Machine

SPECIAL_TEXT = "Café 🍫\t\\N\n'\"; %s"


def test_insert_keeps_special_characters(organization):
    insert_rows(Warehouse, [Warehouse(organization=organization, name=SPECIAL_TEXT)])

    assert Warehouse.objects.get().name == SPECIAL_TEXT


def test_insert_generates_ids_in_row_order(cola):
    effective_at = datetime(2025, 3, 5, tzinfo=UTC)
    records = [
        PriceRecord(product=cola, effective_at=effective_at, price=price) for price in [5, 3]
    ]

    insert_rows(PriceRecord, records)

    assert [record.price for record in cola.price_records.order_by("id")] == [2, 5, 3]


def test_insert_of_a_duplicate_raises_django_integrity_error(cola):
    with pytest.raises(IntegrityError):
        insert_rows(Product, [cola])


def test_update_keeps_each_value_exactly(organization):
    values = {
        "name": SPECIAL_TEXT,
        "lat": 0.1 + 0.2,
        "lng": 5e-324,
        "last_visit_at": datetime.fromisoformat("2025-03-05T10:30:00.000001-05:00"),
        "archived": True,
        "overdue_on": date.min,
        "empty_on": None,
    }
    machine = MachineFactory(organization=organization, empty_on=date.max, overdue_on=date.max)

    update_rows(Machine, [Machine(id=machine.id, **values)], list(values))

    assert model_to_dict(Machine.objects.get(), values) == values


def test_update_gives_each_row_its_own_value(organization):
    products = ProductFactory.create_batch(3, organization=organization, price=1)
    products[0].price, products[1].price = Decimal("999999999.999"), Decimal("0.001")

    update_rows(Product, products[:2], ["price"])

    prices = [str(Product.objects.get(id=product.id).price) for product in products]
    assert prices == ["999999999.999", "0.001", "1.000"]


def test_update_leaves_other_fields(cola):
    cola.name, cola.price = "Water", 3

    update_rows(Product, [cola], ["price"])

    assert Product.objects.get().name == "Cola"
