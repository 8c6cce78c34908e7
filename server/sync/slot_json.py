"""SlotSerializer's JSON, built by PostgreSQL.

A full sync can hold 12,000 slots, and model instances and serializer fields would make it
several times slower. A test holds the two forms equal.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import JSONBAgg
from django.db.models import Case, F, Func, Q, TextField, Value, When
from django.db.models.functions import JSONObject

from machines.models import Machine, Slot
from machines.slot_codes import get_natural_order

# Django sets the time zone of its connections to UTC.
TIMESTAMP_FORMAT = Value('YYYY-MM-DD"T"HH24:MI:SS.US"Z"')
IS_IN_OPENING_STATE = Q(
    Q(product=F("opening_product")) | Q(product=None, opening_product=None),
    level=F("opening_level"),
    level_at=F("opening_level_at"),
    is_rate_measured=False,
)
SLOT_JSON = JSONObject(
    id="id",
    machineId="machine_id",
    code="code",
    productId="product_id",
    plannedProductId="planned_product_id",
    capacity="capacity",
    par="par",
    level="level",
    levelAt=Func("level_at", TIMESTAMP_FORMAT, function="to_char", output_field=TextField()),
    avgDailyUnits="avg_daily_units",
    isRateMeasured="is_rate_measured",
    hasVisits=Case(When(IS_IN_OPENING_STATE, then=False), default=True),
    archived="archived",
)


def load_slot_json(machines: Sequence[Machine]) -> dict[UUID, list[dict[str, Any]]]:
    """Return the active slots in shelf order, by the id of each machine that has any."""
    slots = Slot.objects.filter(machine__in=machines, archived=False)
    return dict(
        slots.values("machine_id")
        .annotate(json=JSONBAgg(SLOT_JSON, order_by=get_natural_order()))
        .values_list("machine_id", "json")
    )
