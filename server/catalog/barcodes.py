"""Barcodes are compared zero-padded, so the UPC-A, EAN-13 and GTIN-14 forms of a code are equal."""

from django.db.models import Value
from django.db.models.functions import LPad

BARCODE_MAX_LENGTH = 64
PADDED_BARCODE = LPad("barcode", BARCODE_MAX_LENGTH, Value("0"))


def pad_barcode(barcode: str) -> str:
    """Return the value that PADDED_BARCODE has for a product with this barcode."""
    return barcode.rjust(BARCODE_MAX_LENGTH, "0")
