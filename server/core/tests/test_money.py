from decimal import Decimal

import pytest

from core.serializers import format_money


@pytest.mark.parametrize(
    ("amount", "expected"), [("10", "10.00"), ("1.5", "1.50"), ("0.125", "0.125"), ("0", "0.00")]
)
def test_money_has_a_third_decimal_only_when_needed(amount, expected):
    assert format_money(Decimal(amount)) == expected
