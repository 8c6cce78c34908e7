from decimal import Decimal

import time_machine
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.renderers import JSONRenderer
from rest_framework.serializers import ModelSerializer

from catalog.models import PriceRecord
from core.tests.factories import SlotFactory
from visits.models import Visit
from visits.serializers import VisitLineSerializer
from visits.tests.stored_sales import list_daily_sales
from visits.tests.uploads import build_line, upload_count, upload_visit


def test_service_visit_books_the_drop_in_level_as_sales(driver_client, slot):
    visit = upload_count(driver_client, slot, 3, "2024-03-06T10:00Z")

    slot.refresh_from_db()
    assert slot.level == 10
    assert (visit["lines"][0]["unitsSold"], visit["lines"][0]["revenue"]) == (5, "10.00")
    assert (visit["unitsSold"], visit["unitsFilled"], visit["revenue"]) == (5, 7, "10.00")
    assert list_daily_sales() == [("2024-03-06", "Cola", 5, "10.00")]


def test_rate_blends_the_measured_rate_with_the_old_one(driver_client, slot):
    upload_count(driver_client, slot, 3, "2024-03-06T10:00Z")
    upload_count(driver_client, slot, 4, "2024-03-08T06:00Z")

    slot.refresh_from_db()
    assert (slot.avg_daily_units, slot.is_rate_measured) == (1.75, True)


def test_first_fill_of_a_slot_that_opened_empty_measures_no_rate(driver_client, machine):
    slot = SlotFactory(machine=machine, level=0)

    upload_count(driver_client, slot, 0)

    slot.refresh_from_db()
    assert not slot.is_rate_measured


def test_count_above_the_previous_level_is_flagged_and_sells_nothing(driver_client, slot):
    [line] = upload_count(driver_client, slot, 9)["lines"]

    assert (line["unitsSold"], line["countAboveExpected"]) == (0, True)


def test_uncounted_slot_keeps_its_state(driver_client, machine, slot):
    upload_count(driver_client, SlotFactory(machine=machine), 3)

    slot.refresh_from_db()
    assert (slot.level, slot.level_at) == (8, slot.opening_level_at)


def test_leveling_visit_sets_only_the_level(driver_client, machine, slot):
    upload_visit(driver_client, machine, [build_line(slot, counted=3, filled=0)], kind="leveling")

    slot.refresh_from_db()
    assert (slot.level, slot.avg_daily_units, slot.machine.last_visit_at) == (3, 0, None)
    assert list_daily_sales() == []


def test_skipped_visit_notifies_the_manager(driver_client, manager, machine):
    upload_visit(driver_client, machine, kind="skipped", skipReason="Site closed")

    machine.refresh_from_db()
    assert machine.last_visit_at is None
    assert [notification.type for notification in manager.notifications.all()] == ["routeSkipped"]


def test_service_visit_refreshes_the_forecast(driver_client, machine, slot):
    upload_count(driver_client, slot, 3, "2024-03-06T10:00Z")

    machine.refresh_from_db()
    assert (str(machine.overdue_on), str(machine.empty_on)) == ("2024-03-13", "2024-03-25")


def test_visit_is_in_the_next_sync(driver_client, slot):
    cursor = driver_client.get("/sync").json()["cursor"]

    upload_count(driver_client, slot, 3)

    [machine] = driver_client.get(f"/sync?since={cursor}").json()["machines"]
    assert machine["slots"][0]["level"] == 10


def test_sale_is_dated_in_the_organizations_time_zone(driver_client, slot):
    assert upload_count(driver_client, slot, 3, "2024-03-07T02:30Z")["localDate"] == "2024-03-06"


def test_recalculation_after_a_time_zone_change_keeps_the_sale_date(
    driver_client, organization, slot
):
    upload_count(driver_client, slot, 3, "2024-03-07T02:30Z")
    organization.time_zone = "Asia/Tokyo"
    organization.save(update_fields=["time_zone"])

    upload_count(driver_client, slot, 8, "2024-03-04T10:00Z")

    assert list_daily_sales() == [("2024-03-06", "Cola", 7, "14.00")]


@time_machine.travel("2024-03-06T10:00:00+00:00", tick=False)
def test_future_timestamps_become_the_time_of_receipt(driver_client, slot):
    visit = upload_count(driver_client, slot, 3, "2031-01-01T00:00Z")

    assert visit["startedAt"] == visit["completedAt"] == "2024-03-06T10:00:00Z"


def test_line_uses_the_price_in_force_at_completion(driver_client, slot, cola):
    cola.price_records.update(effective_at="2024-03-01T00:00Z")
    PriceRecord.objects.create(product=cola, price="3.00", effective_at="2024-03-07T00:00Z")

    assert upload_count(driver_client, slot, 3, "2024-03-06T10:00Z")["revenue"] == "10.00"


def test_expired_units_are_waste_and_not_sales(driver_client, slot):
    upload_count(driver_client, slot, 3, removed=2, removalReason="expired")

    visit = Visit.objects.get()
    assert (visit.units_sold, visit.cost_of_sales) == (5, Decimal("4.00"))
    assert (visit.waste_units, visit.waste_cost) == (2, Decimal("1.60"))


def test_revenue_of_a_product_without_cost_is_uncosted(driver_client, machine, water):
    upload_count(driver_client, SlotFactory(machine=machine, product=water), 4)

    assert Visit.objects.get().uncosted_revenue == Decimal("5.00")


def test_cash_collected_is_stored(driver_client, machine):
    assert upload_visit(driver_client, machine, cashCollected="42.5")["cashCollected"] == "42.50"


def test_line_json_equals_that_of_the_declared_fields(driver_client, slot):
    upload_count(driver_client, slot, 3)
    [line] = Visit.objects.get().line_list
    serializer = VisitLineSerializer(line)
    render = JSONRenderer().render

    assert render(serializer.data) == render(ModelSerializer.to_representation(serializer, line))


def test_query_count_does_not_depend_on_the_line_count(driver_client, manager, machine):
    slots = SlotFactory.create_batch(41, machine=machine)
    lines = [build_line(slot, counted=3) for slot in slots]

    def count_queries(lines):
        with CaptureQueriesContext(connection) as queries:
            upload_visit(driver_client, machine, lines)
        return len(queries)

    assert count_queries(lines[:1]) == count_queries(lines[1:]) <= 21
