"""Price corrections that have too many lines for one request."""

from datetime import timedelta
from decimal import Decimal
from unittest.mock import DEFAULT, Mock

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from catalog.models import PriceRecord
from core.tests.factories import MachineFactory
from sales.tests.api import get_sales, record_sale
from visits import repricing
from visits.models import VisitLine
from visits.tasks import reprice_product, resume_repricing


@pytest.fixture
def visits(small_repricing_batches, manager_client, organization, cola):
    """A sale of one unit at 2.00 in each of three machines."""
    machines = MachineFactory.create_batch(3, organization=organization)
    return [record_sale(manager_client, machine, cola, 1) for machine in machines]


@pytest.fixture
def correct_price(manager_client, visits):
    """Correct from the first visit. Its task runs only if the test executes on_commit callbacks."""

    def send_request(price):
        body = {"slotId": visits[0]["lines"][0]["slotId"], "price": price}
        return manager_client.post(f"/visits/{visits[0]['id']}/price-correction", body).json()

    return send_request


@pytest.fixture
def resume_after(time_machine):
    def resume(*, minutes):
        time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
        resume_repricing()

    return resume


def test_response_has_the_visit_repriced_and_the_correction_pending(correct_price):
    visit = correct_price("2.50")

    assert (visit["revenue"], visit["corrections"][0]["isPending"]) == ("2.50", True)


def test_task_reprices_the_other_machines(
    correct_price, manager_client, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        correct_price("2.50")

    sales = get_sales(manager_client)
    assert (sales["revenue"], [row["revenue"] for row in sales["machines"]]) == (
        "7.50",
        ["2.50"] * 3,
    )


def test_lost_task_is_resumed(correct_price, resume_after, manager_client):
    correct_price("2.50")

    resume_after(minutes=3)

    assert get_sales(manager_client)["revenue"] == "7.50"


def test_task_that_died_after_a_batch_is_resumed(
    correct_price, resume_after, manager_client, cola, monkeypatch
):
    correct_price("2.50")
    failing_lock = Mock(wraps=repricing.lock_machines, side_effect=[DEFAULT, SystemExit])
    with monkeypatch.context() as patch:
        patch.setattr(repricing, "lock_machines", failing_lock)
        with pytest.raises(SystemExit):
            reprice_product(cola.id)

    resume_after(minutes=3)

    assert get_sales(manager_client)["revenue"] == "7.50"


def test_correction_is_accepted_while_redis_is_down(
    correct_price, monkeypatch, django_capture_on_commit_callbacks
):
    monkeypatch.setattr(reprice_product, "delay", Mock(side_effect=OperationalError))

    with django_capture_on_commit_callbacks(execute=True):
        visit = correct_price("2.50")

    assert visit["revenue"] == "2.50"


def test_task_reprices_sales_from_before_and_after_a_cost_edit(
    correct_price, manager_client, machine, cola
):
    PriceRecord.objects.update(effective_at="2025-03-01T00:00Z")
    PriceRecord.objects.create(product=cola, price="2.00", cost=1, effective_at="2025-03-06T00:00Z")
    record_sale(manager_client, machine, cola, 1, "2025-03-07T15:00Z")
    correct_price("2.50")

    reprice_product(cola.id)

    assert get_sales(manager_client)["revenue"] == "10.00"


def test_sales_reports_repricing_until_the_task_ends(correct_price, manager_client, cola):
    correct_price("2.50")
    assert get_sales(manager_client)["isRepricing"] is True

    reprice_product(cola.id)

    assert get_sales(manager_client)["isRepricing"] is False


def test_preview_starts_from_the_pending_price(correct_price, manager_client, visits):
    correct_price("2.50")
    query = {"slotId": visits[1]["lines"][0]["slotId"]}

    preview = manager_client.get(f"/visits/{visits[1]['id']}/price-correction", query).json()

    assert (preview["originalPrice"], preview["originalRevenue"]) == ("2.50", "7.50")


def test_correction_with_a_recent_heartbeat_is_left_to_its_worker(
    correct_price, resume_after, manager_client
):
    correct_price("2.50")

    resume_after(minutes=1)

    assert get_sales(manager_client)["revenue"] == "6.50"


def test_finished_correction_is_not_pending(correct_price, resume_after, manager_client):
    visit = correct_price("2.50")

    resume_after(minutes=3)

    [correction] = manager_client.get(f"/visits/{visit['id']}").json()["corrections"]
    assert correction["isPending"] is False


def test_finished_correction_advances_the_sync_cursor(correct_price, resume_after, manager_client):
    correct_price("2.50")
    cursor = manager_client.get("/sync").json()["cursor"]

    resume_after(minutes=3)

    assert manager_client.get("/sync").json()["cursor"] == cursor + 1


def test_pending_correction_can_be_reverted_from_a_visit_that_it_has_not_reached(
    correct_price, resume_after, manager_client, visits
):
    correct_price("2.50")
    body = {"slotId": visits[1]["lines"][0]["slotId"], "price": "2.00"}

    manager_client.post(f"/visits/{visits[1]['id']}/price-correction", body)
    resume_after(minutes=3)

    assert get_sales(manager_client)["revenue"] == "6.00"


def test_task_of_an_earlier_correction_does_not_undo_a_later_one(
    correct_price, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks() as callbacks:
        correct_price("2.50")
        correct_price("3.00")

    for callback in reversed(callbacks):
        callback()

    assert {line.unit_price for line in VisitLine.objects.all()} == {Decimal("3.00")}
