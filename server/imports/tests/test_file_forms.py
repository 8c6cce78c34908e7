from decimal import Decimal
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from catalog.models import Product

CLEAN_CSV = "Name,Price,Barcode\nCafé crème,1.50,049000028904\nJalapeño chips,2.25,\n"
SEMICOLON_CSV = CLEAN_CSV.replace(",", ";")
EXPECTED_PRODUCTS = [
    ("Café crème", Decimal("1.50"), "049000028904"),
    ("Jalapeño chips", Decimal("2.25"), None),
]
CSV_BY_FORM = {
    "clean": CLEAN_CSV,
    "semicolons": SEMICOLON_CSV,
    "tabs": CLEAN_CSV.replace(",", "\t"),
    "decimal commas": SEMICOLON_CSV.replace(".", ","),
    "quoted decimal comma": CLEAN_CSV.replace("1.50", '"1,50"'),
    "currency signs": CLEAN_CSV.replace("1.50", "$1.50").replace("2.25", "2.25 €"),
    "BOM": CLEAN_CSV.replace("Name", '"Name"').encode("utf-8-sig"),
    "Windows-1252": CLEAN_CSV.replace("\n", "\r\n").encode("cp1252"),
    "UTF-16": CLEAN_CSV.encode("utf-16"),
    "title above the header": "Price list, January 2027\n\n" + SEMICOLON_CSV,
    "separator hint": "sep=;\n" + SEMICOLON_CSV,
    "empty rows": CLEAN_CSV.replace("\n", "\n\n,,\n  \n"),
    "header case": CLEAN_CSV.replace("Name,Price,Barcode", "PRODUCT NAME, price ($) ,upc"),
    "decomposed accents": CLEAN_CSV.replace("é", "e\N{COMBINING ACUTE ACCENT}"),
    "divider row": CLEAN_CSV + "-----,=====,\n",
    "repeated header": CLEAN_CSV + "Name,Price,Barcode\n",
}


def list_products():
    return list(Product.objects.order_by("name").values_list("name", "price", "barcode"))


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def save_workbook(workbook):
    buffer = BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()


@pytest.mark.parametrize("form", CSV_BY_FORM)
def test_csv_form_gives_the_clean_result(importer, form):
    importer.import_file("products", CSV_BY_FORM[form])

    assert list_products() == EXPECTED_PRODUCTS


def test_xlsx_with_a_zero_padded_number_gives_the_clean_result(importer):
    rows = [["Café crème", 1.5, 49000028904], ["Jalapeño chips", 2.25, None, None, "a side note"]]
    workbook = build_workbook([["Price list"], [], ["Name", "Price", "Barcode"], *rows])
    workbook.active["C4"].number_format = "000000000000"

    importer.import_file("products", save_workbook(workbook))

    assert list_products() == EXPECTED_PRODUCTS


def test_xlsx_number_with_three_decimals_is_not_ambiguous(importer):
    workbook = build_workbook([["Name", "Price"], ["Cola", 1.125]])

    importer.import_file("products", save_workbook(workbook))

    assert list_products() == [("Cola", Decimal("1.125"), None)]


def test_xlsx_line_break_becomes_a_space(importer):
    workbook = build_workbook([["Name", "Price"], ["Cola_x000D_\n330 ml", 2]])

    importer.import_file("products", save_workbook(workbook))

    assert list_products() == [("Cola 330 ml", Decimal(2), None)]


def test_worksheet_with_the_best_header_is_read(importer):
    workbook = build_workbook([["Read me first"]])
    worksheet = workbook.create_sheet("Snacks")
    worksheet.append(["Name", "Price"])
    worksheet.append(["Cola", 1.5])

    assert importer.upload_file("products", save_workbook(workbook))["sheetName"] == "Snacks"


def test_file_without_a_header_keeps_its_first_row(importer):
    job = importer.upload_file("products", "Cola,1.50\nWater,1.00\n")

    assert job["rowCount"] == 2


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("Nazwa;Cena\nCola, zero, puszka;3,50\nSok;4,00\n", id="commas in a name"),
        pytest.param("Nazwa;Cena\nWoda 0,5 l;3,50 zł\nSok;4,00 zł\n", id="currency suffix"),
        pytest.param("Nazwa;Cena;\nWoda;3,50 zł;\nSok;4,00 zł;nowość\n", id="untitled note"),
    ],
)
def test_semicolon_file_with_unknown_titles_keeps_its_header_and_rows(importer, content):
    job = importer.upload_file("products", content)

    assert [column["title"] for column in job["columns"][:2]] == ["Nazwa", "Cena"]
    assert job["rowCount"] == 2


def test_refusal_names_the_row_as_the_spreadsheet_numbers_it(importer):
    content = "Price list\n\nName,Price,Barcode\n\nCola,1.50,4.9E+10\n"

    assert importer.list_refusals("products", content) == [(5, "scientific_notation", "barcode")]


def test_unquoted_decimal_comma_is_refused(importer):
    content = "Name,Price,Cost\nCola,1,50,\n"

    assert importer.list_refusals("products", content) == [(2, "extra_cells", None)]


def test_unclosed_quote_names_its_row(importer):
    job = importer.upload_file("products", 'Name,Price\nCola,1\n"Water,1\nJuice,2\n')

    assert (job["errorCode"], job["errorRowNumber"]) == ("unbalanced_quote", 3)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "no_rows", id="empty"),
        pytest.param(b"Name,Price\n", "no_rows", id="header only"),
        pytest.param(bytes(range(256)) * 8, "unreadable_file", id="binary"),
        pytest.param(b"PK\x03\x04truncated", "unreadable_file", id="damaged XLSX"),
        pytest.param(b"Name\n" + b"Cola\n" * 250_001, "too_many_rows", id="too many rows"),
    ],
)
def test_unusable_file_fails_with_its_cause(importer, content, expected_code):
    job = importer.upload_file("products", content)

    assert (job["status"], job["errorCode"]) == ("failed", expected_code)


def test_small_xlsx_that_expands_hugely_is_refused(importer):
    buffer = BytesIO(save_workbook(build_workbook([["Name", "Price"], ["Cola", 1.5]])))
    with ZipFile(buffer, "a", ZIP_DEFLATED) as archive:
        archive.writestr("xl/worksheets/sheet2.xml", b"<c/>" * 2_000_000)

    assert importer.upload_file("products", buffer.getvalue())["errorCode"] == "file_too_large"


def test_file_above_the_size_limit_is_refused_at_upload(importer):
    response = importer.upload_file("products", b"x" * 30_000_001)

    assert response["errors"][0]["code"] == "request_too_large"
