import pytest

from core.tests.responses import get_errors
from visits.tests.uploads import upload_visit


@pytest.fixture
def visit(driver_client, machine):
    return upload_visit(
        driver_client, machine, completed_at="2024-03-06T10:00Z", cashCollected="1245"
    )


@pytest.fixture
def correct_cash(manager_client, visit):
    path = f"/visits/{visit['id']}/cash-correction"
    return lambda amount: manager_client.post(path, {"cashCollected": amount})


@pytest.mark.parametrize("amount", ["12.45", None])
def test_corrected_cash_replaces_the_amount_in_sales(correct_cash, manager_client, amount):
    correct_cash(amount)

    sales = manager_client.get("/sales?from=2024-03-06&to=2024-03-06").json()
    assert sales["cashCollected"] == amount


def test_correction_keeps_the_original_amount(correct_cash):
    [correction] = correct_cash("12.45").json()["corrections"]

    assert correction["originalCashCollected"] == "1245.00"
    assert (correction["kind"], correction["cashCollected"]) == ("cash", "12.45")


def test_repeated_correction_is_recorded_once(correct_cash):
    correct_cash("12.45")

    assert len(correct_cash("12.45").json()["corrections"]) == 1


def test_cash_of_a_voided_visit_cannot_be_corrected(correct_cash, manager_client, visit):
    manager_client.post(f"/visits/{visit['id']}/void")

    assert get_errors(correct_cash("12.45")) == [(None, "visit_voided")]
