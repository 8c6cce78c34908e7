from datetime import UTC, datetime

from core.tests.factories import SlotFactory
from visits.tests.uploads import build_line, upload_visit

OPENED_AT = datetime(2024, 1, 1, tzinfo=UTC)
WEEK = {"from": "2025-03-03", "to": "2025-03-09"}
# Wednesday of WEEK, 10:30 in New York.
MIDWEEK = "2025-03-05T15:30:00Z"


def create_full_slot(machine, product, **fields):
    return SlotFactory(machine=machine, product=product, level=10, level_at=OPENED_AT, **fields)


def record_sale(client, machine, product, unit_count, completed_at=MIDWEEK, **visit_fields):
    """Upload a visit that finds unit_count units of product sold from a new slot."""
    line = build_line(create_full_slot(machine, product), counted=10 - unit_count)
    return upload_visit(client, machine, [line], completed_at=completed_at, **visit_fields)


def get_sales(client, path="/sales", **params):
    response = client.get(path, WEEK | params)
    assert response.status_code == 200, response.json()
    return response.json()
