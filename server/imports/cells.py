"""Parsers of one cell's text. Each raises a RowError without a field."""

import re
import unicodedata
from decimal import ROUND_HALF_UP, Decimal

from catalog.barcodes import BARCODE_MAX_LENGTH
from imports.errors import RowError, RowErrorCode

MAX_AMOUNT = 999_999_999
MAX_NUMBER_LENGTH = 40
MONEY_PRECISION = Decimal("0.001")
TYPOGRAPHIC_SIGNS = str.maketrans("\N{MINUS SIGN}\N{RIGHT SINGLE QUOTATION MARK}", "-'")

# 1,250 and 1.250 each have two readings.
AMBIGUOUS_NUMBER = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
PLAIN_NUMBER = re.compile(r"[-+]?(\d+\.?\d*|\.\d+)([eE][-+]?\d{1,2})?")
GROUPED_INTEGER = re.compile(r"[1-9]\d{0,2}([ '.,])(\d{2,3}\1)*\d{3}")
# Signs of a subunit, such as ¢ or p, are left out: dropping one would multiply the amount by 100.
CURRENCY_SIGN = re.compile(
    r"[A-Z]{0,2}[$£¥฿\u20a0-\u20c0]|(kr|Fr|Rs|Rp|грн|лв|\u0440\u0443\u0431)\.?"
    r"|RM?|zł|Kč|Ft|lei|TL|円|元|원"
)
# The dash of "2,-" stands for a fraction of zero.
DASH_FRACTION = re.compile(r"(?<=\d)[.,][-\N{EN DASH}]{1,2}(?![-\d])")
# In these currencies 1,250 and 1.250 can only have a thousands separator.
WHOLE_UNIT_CURRENCIES = {"CLP", "COP", "HUF", "IDR", "ISK", "JPY", "KRW", "PYG", "VND"}
AMOUNT_WITH_AFFIXES = re.compile(r"(\D*?) ?([-+]?[.,]?\d(?:.*\d)?) ?(\D*)")
SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+e\+?|e\+)\d+", re.IGNORECASE)
# Exports write ="0490" or '0490 so that a spreadsheet keeps the leading zero.
ESCAPED_CODE = re.compile(r"""(?:="|')(.*?)"?""")


def parse_text(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise RowError(RowErrorCode.TOO_LONG)
    return text


def parse_code(text: str, max_length: int) -> str:
    match = ESCAPED_CODE.fullmatch(text)
    return parse_text(match[1].strip() if match else text, max_length)


def parse_barcode(text: str) -> str:
    barcode = parse_code(text, BARCODE_MAX_LENGTH)
    if SCIENTIFIC_NOTATION.fullmatch(barcode):
        raise RowError(RowErrorCode.SCIENTIFIC_NOTATION)
    if match := re.fullmatch(r"(\d[\d -]*)([.,]00?)?", barcode, re.ASCII):
        digits = re.sub("[ -]", "", match[1])
        # Exports write 0 for a product without a barcode.
        return digits if digits.strip("0") else ""
    if not re.fullmatch(r"([\w-]*\d[\w-]*)?", barcode, re.ASCII):
        raise RowError(RowErrorCode.INVALID_BARCODE)
    return barcode


def _find_decimal_separator(text: str) -> str:
    """Return the separator that comes last, unless it repeats and so separates thousands."""
    last_separator, other_separator = (
        (",", ".") if text.rfind(",") > text.rfind(".") else (".", ",")
    )
    return last_separator if text.count(last_separator) == 1 else other_separator


def _parse_decimal(text: str, decimal_separator: str | None) -> Decimal:
    """Accept either separator. decimal_separator is used only if the text has two readings."""
    if not AMBIGUOUS_NUMBER.fullmatch(text):
        decimal_separator = _find_decimal_separator(text)
    elif decimal_separator is None:
        raise RowError(RowErrorCode.AMBIGUOUS_NUMBER)

    integer_part, _, fraction = text.partition(decimal_separator)
    if match := GROUPED_INTEGER.fullmatch(integer_part):
        integer_part = integer_part.replace(match[1], "")
    plain_text = f"{integer_part}.{fraction}" if fraction else integer_part
    if not PLAIN_NUMBER.fullmatch(plain_text):
        raise RowError(RowErrorCode.INVALID_NUMBER)
    return Decimal(plain_text)


def _normalize_number(text: str) -> str:
    if len(text) > MAX_NUMBER_LENGTH:
        raise RowError(RowErrorCode.INVALID_NUMBER)
    return unicodedata.normalize("NFKC", text).translate(TYPOGRAPHIC_SIGNS)


def _check_range(number: Decimal, minimum: int, maximum: int) -> None:
    if not minimum <= number <= maximum:
        raise RowError(RowErrorCode.OUT_OF_RANGE)


def parse_integer(text: str, minimum: int, maximum: int, unit_pattern: str = "units?|pcs") -> int:
    digits = re.sub(rf"(?i) ?({unit_pattern})$", "", _normalize_number(text))
    number = _parse_decimal(digits, decimal_separator=".")
    if number != number.to_integral_value() or AMBIGUOUS_NUMBER.fullmatch(digits):
        raise RowError(RowErrorCode.OUT_OF_RANGE)
    _check_range(number, minimum, maximum)
    return int(number)


def parse_degrees(text: str, limit: int) -> float:
    digits = _normalize_number(text).removesuffix("°").replace(",", ".")
    degrees = _parse_decimal(digits, decimal_separator=".")
    _check_range(degrees, -limit, limit)
    return float(degrees)


def parse_coordinates(text: str) -> tuple[float, float]:
    """Parse a latitude and a longitude, such as "40.71, -74.01" or "40,71; -74,01"."""
    separator_pattern = " ?[,;] ?| " if "." in text else " ?; ?|,? "
    parts = re.split(separator_pattern, text.strip("()"))
    if len(parts) != 2:
        raise RowError(RowErrorCode.INVALID_NUMBER)
    return parse_degrees(parts[0], limit=90), parse_degrees(parts[1], limit=180)


def parse_money(text: str, currency: str, decimal_separator: str | None) -> Decimal:
    match = AMOUNT_WITH_AFFIXES.fullmatch(DASH_FRACTION.sub("", _normalize_number(text)))
    if not match:
        raise RowError(RowErrorCode.INVALID_NUMBER)
    prefix, digits, suffix = match.groups()
    has_only_currency_affixes = all(
        affix.upper() in ("", currency) or CURRENCY_SIGN.fullmatch(affix)
        for affix in (prefix, suffix)
    )
    # The point of "Rs.50" may end the abbreviation or start a fraction.
    if not has_only_currency_affixes or (prefix.isalpha() and digits.startswith(".")):
        raise RowError(RowErrorCode.INVALID_NUMBER)
    if currency in WHOLE_UNIT_CURRENCIES and AMBIGUOUS_NUMBER.fullmatch(digits):
        digits = re.sub("[.,]", "", digits)
    amount = _parse_decimal(digits, decimal_separator)
    _check_range(amount, 0, MAX_AMOUNT)
    return abs(amount).quantize(MONEY_PRECISION, ROUND_HALF_UP)
