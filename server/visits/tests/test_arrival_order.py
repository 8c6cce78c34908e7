import uuid

import pytest
import time_machine

from core.tests.responses import get_errors
from visits.tests.stored_sales import list_daily_sales
from visits.tests.uploads import build_line, build_visit, put_visit, upload_count, upload_visit

MORNING = (3, "2024-03-06T10:00-05:00")
AFTERNOON = (6, "2024-03-06T14:00-05:00")
VISIT_ID = uuid.UUID(int=1)


@pytest.mark.parametrize("counts", [[MORNING, AFTERNOON], [AFTERNOON, MORNING]])
def test_either_arrival_order_gives_the_same_numbers(driver_client, slot, counts):
    for counted, completed_at in counts:
        upload_count(driver_client, slot, counted, completed_at)

    slot.refresh_from_db()
    assert (slot.level, slot.avg_daily_units) == (10, 2.25)
    assert slot.machine.last_visit_at.isoformat() == "2024-03-06T19:00:00+00:00"
    assert list_daily_sales() == [("2024-03-06", "Cola", 9, "18.00")]


def test_late_leveling_visit_recalculates_the_next_visit(driver_client, machine, slot):
    later_visit = upload_count(driver_client, slot, 3, "2024-03-08T10:00Z")

    line = build_line(slot, counted=2, filled=0)
    upload_visit(driver_client, machine, [line], kind="leveling", completed_at="2024-03-06T10:00Z")

    visit = driver_client.get(f"/visits/{later_visit['id']}").json()
    assert (visit["revenue"], visit["lines"][0]["countAboveExpected"]) == ("0.00", True)
    assert list_daily_sales() == []


def test_higher_visit_id_wins_at_equal_completion_times(driver_client, machine, slot):
    for visit_number, filled in [(2, 1), (1, 7)]:
        line = build_line(slot, counted=3, filled=filled)
        body = build_visit(machine, [line], completed_at="2024-03-06T10:00Z")
        put_visit(driver_client, body, uuid.UUID(int=visit_number))

    slot.refresh_from_db()
    assert slot.level == 4


def test_repeat_answers_200_and_changes_nothing(driver_client, manager, machine, slot):
    body = build_visit(machine, [build_line(slot, counted=3)], completed_at="2024-03-06T10:00Z")

    responses = [put_visit(driver_client, body, VISIT_ID) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert responses[0].json() == responses[1].json()
    assert list_daily_sales() == [("2024-03-06", "Cola", 5, "10.00")]
    assert manager.notifications.count() == 1


def test_repeat_from_a_phone_whose_clock_is_ahead_answers_200(driver_client, machine):
    body = build_visit(machine, completed_at="2031-01-01T00:00Z")
    with time_machine.travel("2024-03-06T10:00:00+00:00", tick=False) as clock:
        put_visit(driver_client, body, VISIT_ID)
        clock.shift(60)
        response = put_visit(driver_client, body, VISIT_ID)

    assert (response.status_code, response.json()["completedAt"]) == (200, "2024-03-06T10:00:00Z")


def test_same_id_with_other_content_is_a_conflict(driver_client, machine):
    put_visit(driver_client, build_visit(machine, note="First"), VISIT_ID)

    response = put_visit(driver_client, build_visit(machine, note="Second"), VISIT_ID)

    assert (response.status_code, get_errors(response)) == (409, [(None, "visit_conflict")])


def test_same_upload_from_another_member_is_a_conflict(driver_client, manager_client, machine):
    body = build_visit(machine)
    put_visit(driver_client, body, VISIT_ID)

    assert put_visit(manager_client, body, VISIT_ID).status_code == 409
