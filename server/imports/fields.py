"""The values that a file can supply, and the column titles that usually hold them."""

from django.db import models


class ImportKind(models.TextChoices):
    PRODUCTS = "products"
    MACHINES = "machines"


class Field(models.TextChoices):
    PRODUCT = "product"
    PRICE = "price"
    COST = "cost"
    BARCODE = "barcode"
    CASE_SIZE = "caseSize"
    MACHINE = "machine"
    LOCATION = "location"
    ACCESS_NOTES = "accessNotes"
    WAREHOUSE = "warehouse"
    SERVICE_INTERVAL = "serviceInterval"
    COORDINATES = "coordinates"
    LATITUDE = "latitude"
    LONGITUDE = "longitude"
    SLOT = "slot"
    CAPACITY = "capacity"
    PAR = "par"
    LEVEL = "level"


# The field without which no row of that kind can be imported.
NAME_FIELD_BY_KIND: dict[str, Field] = {
    ImportKind.PRODUCTS: Field.PRODUCT,
    ImportKind.MACHINES: Field.MACHINE,
}

PRODUCT_TITLES = "product name, item name, product, item, article"
PRICE_TITLES = "vend price, selling price, sale price, sell price, price, retail price, unit price"
BARCODE_TITLES = "barcode, upc, ean, gtin, upc code, ean code, upc-a, ean-13, upc/ean"

# Each field's titles are separated by commas, with the best match first.
TITLES_BY_KIND: dict[str, dict[Field, str]] = {
    ImportKind.PRODUCTS: {
        Field.PRODUCT: f"name, {PRODUCT_TITLES}, description, title",
        Field.PRICE: PRICE_TITLES,
        Field.COST: "unit cost, cost, cost price, cost per unit, purchase price, wholesale price",
        Field.BARCODE: BARCODE_TITLES,
        Field.CASE_SIZE: "case size, units per case, case pack, case qty, case count, pack size",
    },
    ImportKind.MACHINES: {
        Field.MACHINE: "machine name, machine, name, machine id, machine number, asset, asset id",
        Field.LOCATION: "location, site, address, building, venue, customer",
        Field.ACCESS_NOTES: "access notes, directions, instructions, notes, note",
        Field.WAREHOUSE: "warehouse, depot, branch",
        Field.SERVICE_INTERVAL: "service interval (days), service interval, interval",
        Field.COORDINATES: "coordinates, gps, gps coordinates, lat/lng, lat/long",
        Field.LATITUDE: "latitude, lat",
        Field.LONGITUDE: "longitude, lng, lon, long",
        Field.SLOT: "slot code, slot, slot number, coil, selection, spiral, column",
        Field.PRODUCT: PRODUCT_TITLES,
        Field.BARCODE: BARCODE_TITLES,
        Field.PRICE: PRICE_TITLES,
        Field.CAPACITY: "capacity, slot capacity, max capacity, max, depth",
        Field.PAR: "par, par level",
        Field.LEVEL: "level, in it now, current level, on hand, stock, quantity, qty, count",
    },
}
