"""Writes many model instances in one statement.

bulk_create and bulk_update compile an expression for every value, which takes several times as
long as the write. These functions apply no auto_now and accept no expressions.
"""

import json
from collections.abc import Iterable
from operator import attrgetter
from typing import TypeVar

from django.db import connection
from django.db.models import Model

ModelT = TypeVar("ModelT", bound=Model)


def insert_rows(model: type[ModelT], rows: Iterable[ModelT]) -> None:
    """Insert the rows' unconverted attributes, in order. The instances get no generated id."""
    fields = [field for field in model._meta.concrete_fields if field is not model._meta.auto_field]
    columns = ", ".join(f'"{field.column}"' for field in fields)
    records = list(map(attrgetter(*[field.attname for field in fields]), rows))
    if not records:
        return
    with (
        connection.cursor() as cursor,
        connection.wrap_database_errors,
        cursor.copy(f"COPY {model._meta.db_table} ({columns}) FROM STDIN") as copy,
    ):
        for record in records:
            copy.write_row(record)


def update_rows(model: type[ModelT], rows: Iterable[ModelT], field_names: list[str]) -> None:
    """Save the named fields of stored rows."""
    table = model._meta.db_table
    field_by_name = {field.name: field for field in model._meta.concrete_fields}
    fields = [field_by_name[name] for name in field_names]
    records = [
        {"id": row.pk}
        | {field.column: field.get_prep_value(getattr(row, field.attname)) for field in fields}
        for row in rows
    ]
    if not records:
        return
    assignments = ", ".join(f'"{field.column}" = source."{field.column}"' for field in fields)
    with connection.cursor() as cursor:
        cursor.execute(
            f"UPDATE {table} AS target SET {assignments}"
            f" FROM json_populate_recordset(NULL::{table}, %s) AS source"
            " WHERE target.id = source.id",
            [json.dumps(records, default=str, ensure_ascii=False)],
        )
