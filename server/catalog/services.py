from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from catalog.models import BARCODE_CONSTRAINT_NAME, PriceRecord, Product, Warehouse
from catalog.prices import filter_current_overrides
from core.client_ids import is_repeated_create
from machines.models import Machine
from sync.versioning import publish_changes


def build_price_record(product: Product) -> PriceRecord:
    """Return an unsaved record that puts the product's price and cost in force now."""
    return PriceRecord(
        product=product, effective_at=timezone.now(), price=product.price, cost=product.cost
    )


def _save_product(product: Product, *, is_price_changed: bool) -> None:
    try:
        product.save()
    except IntegrityError as error:
        if BARCODE_CONSTRAINT_NAME not in str(error):
            raise
        message = f"barcode = {product.barcode} belongs to another active product."
        raise ValidationError({"barcode": message}, code="duplicate_barcode") from error
    if is_price_changed:
        build_price_record(product).save()
    publish_changes(product.organization_id, Product.objects.filter(id=product.id))


@transaction.atomic
def create_product(*, organization_id: UUID, fields: dict[str, Any]) -> Product:
    if is_repeated_create(Product, organization_id=organization_id, client_id=fields.get("id")):
        return update_product(product_id=fields["id"], changes=fields)
    product = Product(organization_id=organization_id, **fields)
    _save_product(product, is_price_changed=True)
    return product


@transaction.atomic
def update_product(*, product_id: UUID, changes: dict[str, Any]) -> Product:
    product = Product.objects.select_for_update(no_key=True).get(id=product_id)
    previous_amounts = (product.price, product.cost)
    for field_name, value in changes.items():
        setattr(product, field_name, value)
    _save_product(product, is_price_changed=(product.price, product.cost) != previous_amounts)
    return product


@transaction.atomic
def create_warehouse(*, organization_id: UUID, fields: dict[str, Any]) -> Warehouse:
    if is_repeated_create(Warehouse, organization_id=organization_id, client_id=fields.get("id")):
        return update_warehouse(warehouse_id=fields["id"], changes=fields)
    warehouse = Warehouse.objects.create(organization_id=organization_id, **fields)
    publish_changes(organization_id, Warehouse.objects.filter(id=warehouse.id))
    return warehouse


@transaction.atomic
def update_warehouse(*, warehouse_id: UUID, changes: dict[str, Any]) -> Warehouse:
    rows = Warehouse.objects.filter(id=warehouse_id)
    rows.update(**changes)
    warehouse = rows.get()
    publish_changes(warehouse.organization_id, rows)
    return warehouse


@transaction.atomic
def set_machine_prices(*, machine: Machine, prices: dict[UUID, Decimal | None]) -> None:
    """Give machine its own prices from now on. A price of None returns to the product's price."""
    products = Product.objects.filter(organization_id=machine.organization_id, id__in=prices)
    if unknown_ids := prices.keys() - products.values_list("id", flat=True):
        message = f"productId = {min(unknown_ids)} does not exist."
        raise ValidationError({"prices": message}, code="does_not_exist")

    overrides = filter_current_overrides(machine.price_records.all())
    current_prices = dict(overrides.values_list("product_id", "price"))
    effective_at = timezone.now()
    PriceRecord.objects.bulk_create(
        PriceRecord(product_id=product_id, machine=machine, effective_at=effective_at, price=price)
        for product_id, price in prices.items()
        if price != current_prices.get(product_id)
    )
    publish_changes(machine.organization_id)
