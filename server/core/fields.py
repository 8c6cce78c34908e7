from decimal import Decimal
from typing import Any

from django.db import models


class IntegerMoneyField(models.Field):
    """A Decimal amount stored in thousandths, which PostgreSQL compares faster than numeric."""

    def db_type(self, connection: Any) -> str:
        return "bigint"

    def get_prep_value(self, value: Any) -> int | None:
        return None if value is None else int(value * 1000)

    def from_db_value(self, value: Decimal | int | None, *args: Any) -> Decimal | None:
        return None if value is None else Decimal(value).scaleb(-3)
