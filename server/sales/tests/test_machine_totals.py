import pytest

from accounts.models import Role
from core.tests.factories import MachineFactory, MemberFactory, ProductFactory, create_client
from sales.tests.api import MIDWEEK, create_full_slot, get_sales, record_sale
from visits.tests.uploads import upload_count, upload_visit

PREVIOUS_WEEK = "2025-02-26T15:30Z"
NEXT_WEEK = "2025-03-12T15:30Z"


def list_machine_rows(client, **params):
    rows = get_sales(client, "/sales/machines", **params)["results"]
    return [(row["name"], row["unitsSold"], row["revenue"], row["cashCollected"]) for row in rows]


def test_period_includes_its_first_and_last_date_only(manager_client, library, cola):
    for unit_count, day in [(1, "02"), (2, "03"), (4, "09"), (8, "10")]:
        completed_at = f"2025-03-{day}T15:30Z"
        record_sale(
            manager_client, library, cola, unit_count, completed_at, cashCollected=unit_count
        )

    assert list_machine_rows(manager_client) == [("Library", 6, "12.00", "6.00")]


def test_machine_visited_only_outside_the_period_is_not_listed(manager_client, library, cola):
    record_sale(manager_client, library, cola, 1, PREVIOUS_WEEK)
    record_sale(manager_client, library, cola, 2, NEXT_WEEK)

    assert list_machine_rows(manager_client) == []


def test_cash_total_ignores_a_machine_not_visited_in_the_period(manager_client, library, gym, cola):
    record_sale(manager_client, library, cola, 1, PREVIOUS_WEEK, cashCollected="5.00")
    record_sale(manager_client, gym, cola, 1, cashCollected="2.00")

    assert get_sales(manager_client)["cashCollected"] == "2.00"


@pytest.mark.parametrize("cash", [None, "0.00"])
def test_no_cash_and_zero_cash_differ_after_earlier_cash(manager_client, library, cola, cash):
    record_sale(manager_client, library, cola, 1, PREVIOUS_WEEK, cashCollected="5.00")
    record_sale(manager_client, library, cola, 2, cashCollected=cash)

    sales = get_sales(manager_client)

    assert (sales["cashCollected"], sales["machines"][0]["cashCollected"]) == (cash, cash)


def test_machine_with_only_cash_is_listed(manager_client, library):
    upload_visit(manager_client, library, completed_at=MIDWEEK, cashCollected="5.00")

    assert list_machine_rows(manager_client) == [("Library", 0, "0.00", "5.00")]


@pytest.mark.parametrize("cash", ["0.001", "999999999.999"])
def test_amount_keeps_every_digit(manager_client, library, cash):
    upload_visit(manager_client, library, completed_at=PREVIOUS_WEEK, cashCollected=cash)
    upload_visit(manager_client, library, completed_at=MIDWEEK, cashCollected=cash)

    sales = get_sales(manager_client)

    assert (sales["cashCollected"], sales["machines"][0]["cashCollected"]) == (cash, cash)


def test_voided_last_visit_leaves_the_earlier_sales(manager_client, library, cola):
    record_sale(manager_client, library, cola, 1)
    visit = record_sale(manager_client, library, cola, 2, "2025-03-07T15:30Z", cashCollected="5.00")

    manager_client.post(f"/visits/{visit['id']}/void")

    assert list_machine_rows(manager_client) == [("Library", 1, "2.00", None)]


def test_late_visit_changes_a_later_visit_that_has_an_earlier_local_date(
    manager_client, library, cola
):
    slot = create_full_slot(library, cola)
    upload_count(manager_client, slot, 2, "2025-03-09T20:00Z")
    manager_client.patch("/orgs/current", {"timeZone": "Asia/Tokyo"})

    # Already March 10 in Tokyo.
    upload_count(manager_client, slot, 5, "2025-03-09T19:00Z", filled=0)

    assert list_machine_rows(manager_client) == [("Library", 3, "6.00", None)]


def test_machine_of_another_organization_is_not_listed(manager_client):
    other_manager = MemberFactory(role=Role.MANAGER)
    machine = MachineFactory(organization=other_manager.organization)
    product = ProductFactory(organization=other_manager.organization)
    record_sale(create_client(other_manager.user), machine, product, 1)

    assert list_machine_rows(manager_client) == []
