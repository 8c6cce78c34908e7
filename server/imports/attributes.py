"""Copies values between rows and records."""

from collections.abc import Mapping

from django.db.models import Model

from imports.fields import Field
from imports.report import Change, list_changes
from imports.rows import RowValues

# Maps the fields that a record takes from a row to its attribute names.
Attributes = Mapping[Field, str]


def select_values(values: RowValues, attributes: Attributes) -> RowValues:
    return {field: values[field] for field in attributes if field in values}


def update_record(record: Model, values: RowValues, attributes: Attributes) -> list[Change]:
    """Set values on record in memory, and return those that differed."""
    old_values = {field: getattr(record, attributes[field], None) for field in values}
    changes = list_changes(old_values, values)
    for change in changes:
        setattr(record, attributes[change.field], change.new_value)
    return changes
