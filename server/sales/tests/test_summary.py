from decimal import Decimal

from core.tests.factories import ProductFactory
from sales.tests.api import MIDWEEK, create_full_slot, get_sales, record_sale
from visits.tests.uploads import build_line, build_swap_line, upload_count, upload_visit


def test_totals_add_up_the_visits(manager_client, library, gym, cola, chips):
    record_sale(manager_client, library, cola, 5)
    record_sale(manager_client, gym, chips, 3)

    sales = get_sales(manager_client)

    assert (sales["revenue"], sales["unitsSold"]) == ("13.30", 8)


def test_daily_totals_include_days_without_sales(manager_client, library, cola):
    record_sale(manager_client, library, cola, 5)

    assert get_sales(manager_client, to="2025-03-05")["dailyTotals"] == [
        {"date": "2025-03-03", "revenue": "0.00", "unitsSold": 0},
        {"date": "2025-03-04", "revenue": "0.00", "unitsSold": 0},
        {"date": "2025-03-05", "revenue": "10.00", "unitsSold": 5},
    ]


def test_period_runs_from_midnight_to_midnight_in_the_organizations_zone(
    manager_client, library, cola
):
    record_sale(manager_client, library, cola, 1, "2025-03-02T23:59:00-05:00")
    record_sale(manager_client, library, cola, 2, "2025-03-03T00:00:00-05:00")
    record_sale(manager_client, library, cola, 4, "2025-03-09T23:59:00-04:00")
    record_sale(manager_client, library, cola, 8, "2025-03-10T00:00:00-04:00")

    assert get_sales(manager_client)["unitsSold"] == 6


def test_previous_period_has_the_same_length(manager_client, library, cola):
    record_sale(manager_client, library, cola, 1, "2025-02-23T17:00:00Z")
    record_sale(manager_client, library, cola, 2, "2025-02-24T17:00:00Z")
    record_sale(manager_client, library, cola, 4, "2025-03-02T17:00:00Z")
    record_sale(manager_client, library, cola, 8, "2025-03-03T17:00:00Z")

    assert get_sales(manager_client)["previousPeriod"] == {"revenue": "12.00", "unitsSold": 6}


def test_new_organization_has_no_visits(manager_client):
    assert get_sales(manager_client)["hasVisits"] is False


def test_skipped_stop_is_not_a_completed_visit(manager_client, library):
    upload_visit(manager_client, library, kind="skipped", skipReason="Site closed")

    assert get_sales(manager_client)["hasVisits"] is False


def test_has_visits_ignores_the_period_and_filters(manager_client, library, gym, cola):
    record_sale(manager_client, library, cola, 5, "2024-06-01T12:00:00Z")

    assert get_sales(manager_client, machineId=gym.id)["hasVisits"] is True


def test_gross_profit_leaves_out_revenue_without_a_cost(manager_client, library, cola, chips):
    record_sale(manager_client, library, cola, 5)
    record_sale(manager_client, library, chips, 3)

    sales = get_sales(manager_client)

    assert (sales["grossProfit"], sales["grossMarginPct"]) == ("6.00", 60)
    assert sales["uncostedRevenue"] == "3.30"


def test_gross_profit_is_null_without_costs(manager_client, library, chips):
    record_sale(manager_client, library, chips, 3)

    assert get_sales(manager_client)["grossProfit"] is None


def test_free_product_makes_a_loss_without_a_margin(manager_client, organization, library):
    sample = ProductFactory(organization=organization, price=0, cost=Decimal("0.25"))
    record_sale(manager_client, library, sample, 4)

    sales = get_sales(manager_client)

    assert (sales["grossProfit"], sales["grossMarginPct"]) == ("-1.00", None)


def test_expired_units_are_waste_at_their_cost(manager_client, library, cola):
    slot = create_full_slot(library, cola)
    upload_count(manager_client, slot, 10, MIDWEEK, removed=3, removalReason="expired")

    sales = get_sales(manager_client)

    assert (sales["wasteUnits"], sales["wasteCost"], sales["unitsSold"]) == (3, "2.40", 0)


def test_stock_taken_back_in_a_swap_is_not_waste(manager_client, library, cola, chips):
    line = build_swap_line(create_full_slot(library, cola), chips, counted=4)
    upload_visit(manager_client, library, [line], completed_at=MIDWEEK)

    assert get_sales(manager_client)["wasteUnits"] == 0


def test_leveling_visit_adds_no_sales(manager_client, library, cola):
    line = build_line(create_full_slot(library, cola), counted=4, filled=0)
    upload_visit(manager_client, library, [line], kind="leveling", completed_at=MIDWEEK)

    assert get_sales(manager_client)["unitsSold"] == 0


def test_cash_is_totalled_for_the_period(manager_client, library, gym, cola):
    record_sale(manager_client, library, cola, 5, cashCollected="9.50")
    record_sale(manager_client, gym, cola, 1, cashCollected="0.70")

    assert get_sales(manager_client)["cashCollected"] == "10.20"


def test_cash_is_null_if_no_visit_recorded_any(manager_client, library, cola):
    record_sale(manager_client, library, cola, 5)

    assert get_sales(manager_client)["cashCollected"] is None


def test_product_has_no_cash(manager_client, library, cola):
    record_sale(manager_client, library, cola, 5, cashCollected="9.50")

    sales = get_sales(manager_client, productId=cola.id)

    assert (sales["cashCollected"], sales["machines"][0]["cashCollected"]) == (None, None)


def test_voided_visit_is_excluded_from_every_figure(manager_client, library, cola):
    visit = record_sale(manager_client, library, cola, 5, cashCollected="9.50")
    manager_client.post(f"/visits/{visit['id']}/void")

    sales = get_sales(manager_client)

    assert (sales["revenue"], sales["cashCollected"]) == ("0.00", None)
    assert (sales["products"], sales["machines"]) == ([], [])
    assert get_sales(manager_client, productId=cola.id)["machines"] == []


def test_summary_has_a_fixed_query_count(manager_client, filter_ids, django_assert_num_queries):
    with django_assert_num_queries(9):
        get_sales(manager_client)
