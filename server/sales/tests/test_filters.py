import pytest

from core.tests.factories import (
    MachineFactory,
    MemberFactory,
    ProductFactory,
    RouteFactory,
    create_client,
)
from core.tests.responses import get_errors
from sales.tests.api import WEEK, get_sales, record_sale

PATHS = ["/sales", "/sales/products", "/sales/machines", "/sales/export"]
FILTER_CASES = [
    ([], 15),
    (["routeId"], 3),
    (["machineId"], 12),
    (["productId"], 5),
    (["routeId", "productId"], 1),
    (["machineId", "productId"], 4),
    (["routeId", "machineId"], 0),
]


@pytest.mark.parametrize(("filter_names", "expected_units"), FILTER_CASES)
def test_filters_apply_to_every_part_of_the_summary(
    manager_client, filter_ids, filter_names, expected_units
):
    sales = get_sales(manager_client, **{name: filter_ids[name] for name in filter_names})

    assert sales["unitsSold"] == expected_units
    for table in ["dailyTotals", "products", "machines"]:
        assert sum(row["unitsSold"] for row in sales[table]) == expected_units


@pytest.mark.parametrize(("filter_names", "expected_units"), FILTER_CASES)
def test_filters_apply_to_the_previous_period(
    manager_client, filter_ids, filter_names, expected_units
):
    next_week = {"from": "2025-03-10", "to": "2025-03-16"}

    sales = get_sales(
        manager_client, **next_week, **{name: filter_ids[name] for name in filter_names}
    )

    assert sales["previousPeriod"]["unitsSold"] == expected_units


def test_route_filter_means_its_current_machines(manager_client, filter_ids, gym):
    route_id = filter_ids["routeId"]
    manager_client.patch(f"/routes/{route_id}", {"machineIds": [gym.id]})

    assert get_sales(manager_client, routeId=route_id)["unitsSold"] == 12


def test_route_without_machines_has_no_sales(manager_client, organization, filter_ids):
    sales = get_sales(manager_client, routeId=RouteFactory(organization=organization).id)

    assert (sales["revenue"], sales["previousPeriod"]["revenue"]) == ("0.00", "0.00")


def test_machine_on_two_routes_is_counted_once(manager_client, organization, library, cola):
    route, _ = RouteFactory.create_batch(2, organization=organization, machines=[library])
    record_sale(manager_client, library, cola, 5)

    assert get_sales(manager_client, routeId=route.id)["unitsSold"] == 5


def test_other_organization_sees_none_of_the_sales(filter_ids):
    sales = get_sales(create_client(MemberFactory(role="manager").user))

    assert (sales["unitsSold"], sales["products"], sales["machines"]) == (0, [], [])


@pytest.mark.parametrize(
    ("name", "factory"),
    [("routeId", RouteFactory), ("machineId", MachineFactory), ("productId", ProductFactory)],
)
def test_record_of_another_organization_is_refused(manager_client, name, factory):
    response = manager_client.get("/sales", WEEK | {name: factory().id})

    assert get_errors(response) == [(name, "does_not_exist")]


@pytest.mark.parametrize("path", PATHS)
def test_driver_is_refused(driver_client, path):
    assert driver_client.get(path, WEEK).status_code == 403


def test_period_may_have_366_days(manager_client):
    sales = get_sales(manager_client, **{"from": "2024-01-01", "to": "2024-12-31"})

    assert len(sales["dailyTotals"]) == 366


@pytest.mark.parametrize(
    ("params", "expected_error"),
    [
        ({"from": "2024-01-01", "to": "2025-01-01"}, ("to", "period_too_long")),
        ({"from": "2025-03-04", "to": "2025-03-03"}, ("to", "period_reversed")),
        ({"from": "0001-01-01", "to": "0001-01-07"}, ("from", "min_value")),
        ({"from": "2025-02-30", "to": "2025-03-03"}, ("from", "invalid")),
        ({"to": "2025-03-03"}, ("from", "required")),
        (WEEK | {"routeId": "downtown"}, ("routeId", "invalid")),
    ],
)
def test_invalid_query_is_refused(manager_client, params, expected_error):
    assert get_errors(manager_client.get("/sales", params)) == [expected_error]
