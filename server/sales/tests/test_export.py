import csv
import io
from decimal import Decimal

import pytest
from asgiref.sync import async_to_sync

from core.tests.factories import MachineFactory, MemberFactory, ProductFactory, create_client
from sales import export
from sales.tests.api import MIDWEEK, WEEK, create_full_slot, get_sales, record_sale
from visits.tests.uploads import build_line, build_swap_line, upload_count, upload_visit

# The export returns its connection to the pool, which a test's enclosing transaction would prevent.
pytestmark = pytest.mark.django_db(transaction=True)


@async_to_sync
async def read_chunks(response):
    return [chunk async for chunk in response.streaming_content]


def export_rows(client, **params):
    content = b"".join(read_chunks(client.get("/sales/export", WEEK | params)))
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"), newline="")))


def sum_column(rows, column):
    return sum(Decimal(row[column] or 0) for row in rows)


def test_row_describes_a_visit_line(manager_client, manager, library, cola):
    slot = create_full_slot(library, cola, code="0002")
    line = build_line(slot, counted=5, removed=2, removalReason="expired")
    visit = upload_visit(manager_client, library, [line], completed_at=MIDWEEK, cashCollected="9.5")

    assert export_rows(manager_client) == [
        {
            "Date": "2025-03-05",
            "Time": "10:30",
            "Machine": "Library",
            "Driver": manager.display_name,
            "Visit type": "service",
            "Slot": "0002",
            "Product": "Cola",
            "Units sold": "5",
            "Unit price": "2.00",
            "Revenue": "10.00",
            "Unit cost": "0.80",
            "Gross profit": "6.00",
            "Counted": "5",
            "Removed": "2",
            "Filled": "7",
            "Swapped to": "",
            "Waste reason": "expired",
            "Waste units": "2",
            "Waste cost": "1.60",
            "Cash collected": "9.50",
            "Currency": "USD",
            "Visit ID": visit["id"],
        }
    ]


@pytest.mark.parametrize(
    "filter_names", [[], ["routeId"], ["machineId"], ["productId"], ["routeId", "productId"]]
)
def test_sums_equal_the_summary(manager_client, filter_ids, library, cola, chips, filter_names):
    lines = [
        build_line(
            create_full_slot(library, product), counted=3, removed=1, removalReason="damaged"
        )
        for product in [cola, chips]
    ]
    upload_visit(manager_client, library, lines, completed_at=MIDWEEK, cashCollected="20.10")
    filters = {name: filter_ids[name] for name in filter_names}

    rows = export_rows(manager_client, **filters)
    sales = get_sales(manager_client, **filters)

    for column, key in [
        ("Revenue", "revenue"),
        ("Units sold", "unitsSold"),
        ("Gross profit", "grossProfit"),
        ("Waste units", "wasteUnits"),
        ("Waste cost", "wasteCost"),
        ("Cash collected", "cashCollected"),
    ]:
        assert sum_column(rows, column) == Decimal(sales[key] or 0), column


def test_swap_row_has_the_sales_of_the_old_product(manager_client, library, cola, chips):
    line = build_swap_line(create_full_slot(library, cola), chips, counted=4)
    upload_visit(manager_client, library, [line], completed_at=MIDWEEK)

    [row] = export_rows(manager_client)

    assert (row["Product"], row["Revenue"], row["Swapped to"]) == ("Cola", "12.00", "Chips")


def test_visit_with_only_cash_has_a_row(manager_client, library):
    upload_visit(manager_client, library, completed_at=MIDWEEK, cashCollected="7.25")

    [row] = export_rows(manager_client)

    assert (row["Product"], row["Cash collected"]) == ("", "7.25")


def test_voided_visit_is_left_out(manager_client, library, cola):
    visit = record_sale(manager_client, library, cola, 5, cashCollected="9.50")
    manager_client.post(f"/visits/{visit['id']}/void")

    assert export_rows(manager_client) == []


def test_other_organization_exports_none_of_the_sales(filter_ids):
    assert export_rows(create_client(MemberFactory(role="manager").user)) == []


@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_name_that_starts_like_a_formula_stays_text(organization, name):
    member = MemberFactory(organization=organization, role="manager", display_name=name)
    client = create_client(member.user)
    machine = MachineFactory(organization=organization, name=name)
    product = ProductFactory(organization=organization, name=name)
    upload_count(client, create_full_slot(machine, product, code=name), 5, MIDWEEK)

    [row] = export_rows(client)

    assert {row["Machine"], row["Driver"], row["Slot"], row["Product"]} == {f"'{name}"}


def test_name_keeps_commas_quotes_and_accents(manager_client, organization, library):
    product = ProductFactory(organization=organization, name='Café, 12" 抹茶')
    record_sale(manager_client, library, product, 1)

    assert export_rows(manager_client)[0]["Product"] == 'Café, 12" 抹茶'


def test_chunks_hold_every_visit_once_in_time_order(manager_client, library, cola, monkeypatch):
    monkeypatch.setattr(export, "VISITS_PER_CHUNK", 2)
    for timestamp in ["06T14:00", "05T15:30", "05T15:30", "05T15:30", "05T16:00", "04T20:00"]:
        record_sale(manager_client, library, cola, 1, f"2025-03-{timestamp}:00Z")

    rows = export_rows(manager_client)

    assert [row["Time"] for row in rows] == ["15:00", "10:30", "10:30", "10:30", "11:00", "09:00"]
    assert len({row["Visit ID"] for row in rows}) == 6


def test_response_streams_one_chunk_for_each_batch(manager_client, filter_ids, monkeypatch):
    monkeypatch.setattr(export, "VISITS_PER_CHUNK", 3)

    response = manager_client.get("/sales/export", WEEK)

    assert [chunk.count(b"\r\n") for chunk in read_chunks(response)] == [1, 3, 1]


def test_download_is_plain_csv_for_a_client_that_accepts_gzip(manager_client):
    headers = {"Accept": "text/csv", "Accept-Encoding": "gzip"}

    response = manager_client.get("/sales/export", WEEK, headers=headers)

    assert response["Content-Type"] == "text/csv; charset=utf-8"
    assert read_chunks(response)[0].startswith(b"\xef\xbb\xbfDate,Time,Machine")
