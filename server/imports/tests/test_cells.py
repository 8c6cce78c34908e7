from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from imports import cells
from imports.errors import RowError


def get_error_code(parse, *args):
    with pytest.raises(RowError) as raised:
        parse(*args)
    return raised.value.code


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("1.50", "1.5"),
        ("1,50", "1.5"),
        ("$.75", "0.75"),
        ("US$ 1.50", "1.5"),
        ("1,50 €", "1.5"),
        ("1.50 usd", "1.5"),
        ("12,50 kr.", "12.5"),
        ("12,50 TL", "12.5"),
        ("15,- Kč", "15"),
        ("2.\N{EN DASH}", "2"),
        ("1,250.50", "1250.5"),
        ("1.250,50", "1250.5"),
        ("1 250,50", "1250.5"),
        ("1,250,000", "1250000"),
        ("0,125", "0.125"),
        ("0.416666", "0.417"),
        ("1.5E+00", "1.5"),
    ],
)
def test_amount_is_read_in_any_notation(text, expected):
    assert cells.parse_money(text, "USD", None) == Decimal(expected)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1,250", "ambiguous_number"),
        ("$1.250", "ambiguous_number"),
        ("75¢", "invalid_number"),
        ("75p", "invalid_number"),
        ("Rs.50", "invalid_number"),
        ("about 2", "invalid_number"),
        ("2 for $3", "invalid_number"),
        ("1,-5", "invalid_number"),
        ("1.2.3", "invalid_number"),
        ("(1.50)", "invalid_number"),
        ("NaN", "invalid_number"),
        ("-1.50", "out_of_range"),
        ("1e30", "out_of_range"),
    ],
)
def test_unclear_amount_is_refused(text, expected_code):
    assert get_error_code(cells.parse_money, text, "USD", None) == expected_code


@pytest.mark.parametrize(("separator", "expected"), [(".", "1250"), (",", "1.25")])
def test_decimal_separator_decides_an_ambiguous_amount(separator, expected):
    assert cells.parse_money("1,250", "USD", separator) == Decimal(expected)


@pytest.mark.parametrize(("text", "currency"), [("¥1,200", "JPY"), ("$1.200", "CLP")])
def test_currency_without_decimals_has_no_ambiguous_amount(text, currency):
    assert cells.parse_money(text, currency, None) == Decimal(1200)


@settings(derandomize=True, deadline=None, database=None)
@given(st.text("0123456789.,' -+eE$", min_size=1, max_size=12))
def test_any_text_gives_a_storable_amount_or_a_row_error(text):
    try:
        amount = cells.parse_money(text, "USD", ",")
    except RowError:
        return
    assert 0 <= amount < 10**9


@pytest.mark.parametrize("text", ["12", "12.0", "12,00", "12 pcs"])
def test_integer_is_read_in_any_notation(text):
    assert cells.parse_integer(text, 1, 99) == 12


@pytest.mark.parametrize("text", ["0", "100", "1.5", "1.000"])
def test_integer_outside_its_range_is_refused(text):
    assert get_error_code(cells.parse_integer, text, 1, 99) == "out_of_range"


@pytest.mark.parametrize(
    "text",
    ["049000028904", "0 49000 02890 4", '="049000028904"', "'049000028904", "049000028904.0"],
)
def test_barcode_keeps_its_leading_zero(text):
    assert cells.parse_barcode(text) == "049000028904"


@pytest.mark.parametrize("text", ["4.9E+10", "4,9E+10", "5e+12"])
def test_barcode_in_scientific_notation_is_refused(text):
    assert get_error_code(cells.parse_barcode, text) == "scientific_notation"


@pytest.mark.parametrize("text", ["40.712, -74.006", "(40.712,-74.006)", "40,712; -74,006"])
def test_coordinates_are_read_from_one_cell(text):
    assert cells.parse_coordinates(text) == (40.712, -74.006)
