import json
from datetime import date, datetime

import pytest
from django.conf import settings
from djangorestframework_camel_case.util import underscoreize

from accounts.models import Organization
from core.tests.factories import SlotFactory
from machines.models import Machine, Slot
from machines.rules import estimate_level, get_machine_status, validate_visit_line
from machines.slot_codes import get_natural_order


def parse_timestamps(fields):
    return {
        key: datetime.fromisoformat(value) if key.endswith("At") and value else value
        for key, value in fields.items()
    }


CASES_PATH = settings.BASE_DIR.parent / "rule-cases.json"
CASES = underscoreize(json.loads(CASES_PATH.read_text(), object_hook=parse_timestamps))


def parametrize_cases(key):
    return pytest.mark.parametrize("case", CASES[key], ids=lambda case: case["name"])


@parametrize_cases("estimates")
def test_estimate_level(case):
    slot = Slot(**{field: case[field] for field in ("level", "capacity", "avg_daily_units")})

    assert estimate_level(slot, case["day_count"]) == case["expected"]


@parametrize_cases("statuses")
def test_get_machine_status(case):
    defaults = CASES["status_defaults"]

    status = get_machine_status(
        machine=Machine(**defaults["machine"] | case.get("machine", {})),
        slots=[Slot(**defaults["slot"] | fields) for fields in case["slots"]],
        organization=Organization(**defaults["organization"] | case.get("organization", {})),
        today=date.fromisoformat(case.get("today", defaults["today"])),
    )

    assert {field: getattr(status, field) for field in case["expected"]} == case["expected"]


@parametrize_cases("visit_lines")
def test_validate_visit_line(case):
    error = validate_visit_line(**case["line"], capacity=case["capacity"])

    assert (error and {"field": error.field, "code": error.code}) == case["expected"]


@parametrize_cases("slot_orders")
def test_get_natural_order(case, machine):
    for code in reversed(case["expected"]):
        SlotFactory(machine=machine, code=code, product=None)

    codes = machine.slots.order_by(*get_natural_order()).values_list("code", flat=True)

    assert list(codes) == case["expected"]
