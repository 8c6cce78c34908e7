import pytest

from core.tests.factories import ProductFactory, SlotFactory
from core.tests.responses import get_errors
from machines.models import CapacityChange
from visits.models import Visit
from visits.tests.uploads import build_line, build_visit, put_visit


@pytest.fixture
def get_refusal(driver_client, machine):
    def send_request(lines=(), **fields):
        response = put_visit(driver_client, build_visit(machine, lines, **fields))
        assert response.status_code == 400
        assert not Visit.objects.exists()
        return get_errors(response)

    return send_request


@pytest.mark.parametrize(
    ("fields", "expected_error"),
    [
        ({"counted": 4, "filled": 7}, ("lines.1.filled", "capacity_exceeded")),
        ({"counted": 11, "filled": 0}, ("lines.1.counted", "counted_exceeds_capacity")),
        ({"counted": 1, "removed": 2, "filled": 0}, ("lines.1.removed", "removed_exceeds_counted")),
        ({"counted": -1, "filled": 0}, ("lines.1.counted", "min_value")),
        ({"counted": 1.5, "filled": 0}, ("lines.1.counted", "invalid")),
    ],
)
def test_invalid_quantity_points_at_its_line(get_refusal, machine, slot, fields, expected_error):
    lines = [build_line(SlotFactory(machine=machine), counted=3), build_line(slot, **fields)]

    assert get_refusal(lines) == [expected_error]


def test_slot_of_another_machine_is_refused(get_refusal, slot):
    line = build_line(slot, counted=3, slotId=SlotFactory().id)

    assert get_refusal([line]) == [("lines.0.slotId", "unknown_slot")]


@pytest.mark.parametrize("key", ["productId", "swappedFromProductId"])
def test_product_of_another_organization_is_refused(get_refusal, slot, key):
    line = build_line(slot, counted=3, **{key: ProductFactory().id})

    assert get_refusal([line]) == [(f"lines.0.{key}", "unknown_product")]


def test_second_line_for_a_slot_is_refused(get_refusal, slot):
    assert get_refusal([build_line(slot, counted=3)] * 2) == [("lines.1.slotId", "duplicate_slot")]


def test_leveling_visit_cannot_fill(get_refusal, slot):
    errors = get_refusal([build_line(slot, counted=3)], kind="leveling")

    assert errors == [("lines.0.filled", "leveling_changes_stock")]


def test_skipped_visit_needs_a_reason(get_refusal):
    assert get_refusal(kind="skipped", skipReason=" ") == [("skipReason", "skip_reason_required")]


def test_skipped_visit_cannot_have_lines(get_refusal, slot):
    errors = get_refusal([build_line(slot, counted=3)], kind="skipped", skipReason="Site closed")

    assert errors == [("lines", "lines_not_allowed")]


def test_timestamp_of_a_reset_clock_is_refused(get_refusal):
    assert get_refusal(completedAt="1970-01-01T00:05Z") == [("completedAt", "timestamp_too_early")]


@pytest.mark.parametrize(
    ("completed_at", "new_level", "expected_status"),
    [
        ("2024-03-04T10:00Z", 15, 201),
        ("2024-03-06T10:00Z", 15, 400),
        ("2024-03-06T10:00Z", 12, 201),
        ("2024-03-08T10:00Z", 12, 400),
    ],
)
def test_line_is_checked_against_the_capacity_at_completion(
    driver_client, machine, slot, completed_at, new_level, expected_status
):
    CapacityChange.objects.create(slot=slot, previous_capacity=15, changed_at="2024-03-05T00:00Z")
    CapacityChange.objects.create(slot=slot, previous_capacity=12, changed_at="2024-03-07T00:00Z")
    line = build_line(slot, counted=0, filled=new_level)

    response = put_visit(driver_client, build_visit(machine, [line], completed_at=completed_at))

    assert response.status_code == expected_status
