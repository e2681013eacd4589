"""Files as spreadsheets save them."""

import csv
import io
import re
import zipfile

import pytest

from tests.support.uploads import MEMBER_HEADER, MEMBER_LIST, read_rows
from wayfill.uploads.csv_templates import get_template_path
from wayfill.uploads.enums import UploadKind

SITE_HEADER = "id,kind,name,lat,lng"
TARIFF_HEADER = "country,kind,vehicle_class,name\n"
SECTION_HEADER = "country,kind,vehicle_class,name,lat,lng,radius_m\n"
PRICE_HEADER = "station_id,lat,lng,fuel_type,price,updated_at\n"


def save_in_german_excel(template):
    header, *rows = csv.reader(io.StringIO(template.decode("utf-8-sig")))
    output = io.StringIO()
    writer = csv.writer(output, delimiter=";")
    writer.writerows([["Club data", ""], [], [name.replace("_", " ").title() for name in header]])
    for row in rows:
        cells = [re.sub(r"^(-?\d+)\.(\d+)$", r"\1,\2", cell) for cell in row]
        writer.writerow(re.sub(r"^(\d{4})-(\d\d)-(\d\d)", r"\3.\2.\1", cell) for cell in cells)
        writer.writerow([""] * len(header))
    return output.getvalue().encode("utf-8-sig")


def build_workbook():
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w") as archive:
        archive.writestr("[Content_Types].xml", "<Types/>")
    return output.getvalue()


@pytest.mark.usefixtures("known_places")
@pytest.mark.parametrize("kind", UploadKind)
def test_a_template_saved_in_excel_gives_the_same_rows(uploader, engine, kind):
    template = get_template_path(kind).read_bytes()
    uploader.apply_valid(kind, template, replace=True)
    expected_rows = read_rows(engine, kind)

    uploader.apply_valid(kind, save_in_german_excel(template), replace=True)

    assert len(expected_rows) == len(template.splitlines()) - 1
    assert read_rows(engine, kind) == expected_rows


@pytest.mark.parametrize("cell", ["00123", "'00123", '"=""00123"""'])
def test_a_member_number_keeps_its_leading_zeros(uploader, engine, cell):
    uploader.apply_valid("members", f"{MEMBER_HEADER}a@example.com,{cell},A,2027-12-31")
    assert [row.member_number for row in read_rows(engine, "members")] == ["00123"]


def test_leading_zeros_that_the_spreadsheet_removed_are_noticed(uploader):
    uploader.apply_valid("members", MEMBER_LIST)
    (error,) = uploader.apply("members", MEMBER_LIST.replace("007", "7")).errors
    assert "lost the leading zeros" in error.message


def test_each_invalid_cell_is_reported_with_its_spreadsheet_row(uploader):
    rows = 'a@example.com,1,"Two\nlines",2027-12-31\n\nnobody,2,,2027-12-31\n'
    errors = uploader.apply("members", f"Members\n{MEMBER_HEADER}{rows}").errors
    assert [(error.row, error.column) for error in errors] == [(5, "email"), (5, "holder_name")]


def test_errors_beyond_the_listed_ones_are_counted(uploader):
    result = uploader.apply("members", MEMBER_HEADER + "nobody,1,A,2027-12-31\n" * 150)
    assert (result.error_count, len(result.errors)) == (150, 100)


@pytest.mark.parametrize(
    ("kind", "content", "expected_message"),
    [
        ("members", b"", "the file is empty"),
        ("members", MEMBER_LIST.replace(",A,", ",Ä,").encode("cp1252"), "not UTF-8"),
        ("members", MEMBER_LIST.encode("utf-16"), "not UTF-8"),
        ("members", build_workbook(), "is a workbook"),
        ("members", MEMBER_LIST.replace("007", "4.71E+11"), "scientific notation"),
        ("members", MEMBER_LIST.replace("007", "123.456"), "thousands separators"),
        ("members", MEMBER_LIST.replace(",A,", ",#REF!,"), "spreadsheet error value"),
        ("members", MEMBER_LIST + "A@example.com,8,B,2027-12-31\n", "repeats an earlier row"),
        ("club-sites", MEMBER_LIST, "no header row has the columns id, kind"),
        ("club-sites", f"{SITE_HEADER},tel\na,BRANCH,A,47.5,9.5,1\n", "unknown column 'tel'"),
        ("club-sites", f"{SITE_HEADER},phone\na,BRANCH,A,47.5,9.5,49753112\n", "starts with +"),
        ("club-sites", f"{SITE_HEADER}\na,BRANCH,A,9.5,47.5\n", "order of lat and lng"),
        ("club-sites", f"{SITE_HEADER},opening_hours\na,BRANCH,A,47,9,mornings\n", "syntax"),
        ("campsite-ratings", "campsite_id,rating\nn1,4,5\n", "needs quotation marks"),
        ("campsite-ratings", "campsite_id,rating,,\nn1,4,5,\n", "needs quotation marks"),
        ("campsite-ratings", "campsite_id;rating\nn1;04. Mai\n", "turned it into a date"),
        ("toll-tariffs", "country;kind;vehicle_class;price\nAT;VIGNETTE;CAR;Dez 50\n", "a date"),
        ("toll-tariffs", SECTION_HEADER + "AT,SECTION,CAR,A,10.2,47.1,800\n", "order of lat"),
        ("campsite-ratings", "campsite_id,rating\nn1,6", "rating is outside 0 to 5"),
        ("campsite-ratings", "campsite_id,rating\nn1,4\n", "no known campsite"),
        ("fuel-benefits", "operator\nNobody\n", "operator has no known station"),
        ("fuel-benefits", "station_id\nosm:n1\n", "station_id names no known station"),
        ("toll-tariffs", TARIFF_HEADER + "AT,VIGNETTE,CAR,Day\nAT,VIGNETTE,CAR,Year\n", "repeats"),
        ("toll-tariffs", "country,kind,vehicle_class\nAT,SECTION,CAR\n", "needs name, lat"),
        ("fuel-prices", PRICE_HEADER + "a,47.5,9.5,E10,1.6,2030-01-01 08:00\n", "in the future"),
        ("fuel-prices", PRICE_HEADER + "a,47.5,9.5,E10,1.6,2026-10-25 02:30\n", "clocks changed"),
    ],
    ids=lambda value: value if isinstance(value, str) and "\n" not in value else "",
)
def test_a_refusal_names_its_cause(uploader, kind, content, expected_message):
    (error,) = uploader.apply(kind, content).errors
    assert expected_message in error.message
