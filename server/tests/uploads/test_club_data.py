"""What an upload keeps and replaces, and what later imports keep of it."""

from datetime import UTC, datetime

import pytest

from tests.support.fuel import (
    build_row,
    format_fuel_node,
    import_extract,
    import_rows,
    read_stations,
)
from tests.support.uploads import CAMPSITE_NODE, read_rows
from wayfill.tolls.service import read_default_tariffs
from wayfill.uploads.csv_templates import get_template_path
from wayfill.uploads.enums import UploadKind


def read_template(kind):
    return get_template_path(kind).read_bytes()


def read_first_row(kind):
    return b"".join(read_template(kind).splitlines(keepends=True)[:2])


@pytest.mark.usefixtures("known_places")
@pytest.mark.parametrize("kind", UploadKind)
def test_rows_that_the_file_lacks_are_deleted_only_on_request(uploader, engine, kind):
    uploader.apply_valid(kind, read_template(kind))
    all_rows = read_rows(engine, kind)

    uploader.apply_valid(kind, read_first_row(kind))
    assert read_rows(engine, kind) == all_rows

    uploader.apply_valid(kind, read_first_row(kind), replace=True)
    assert len(read_rows(engine, kind)) == 1


def test_a_dry_run_counts_the_rows_that_replacing_would_delete(uploader, engine):
    uploader.apply_valid("members", read_template("members"))
    result = uploader.apply_valid("members", read_first_row("members"), replace=True, dry_run=True)
    assert result.deleted_counts == {"members": 1}
    assert len(read_rows(engine, "members")) == 2


@pytest.mark.usefixtures("known_places")
def test_club_data_survives_the_next_osm_and_feed_import(uploader, engine, feed_importer):
    for kind in UploadKind:
        uploader.apply_valid(kind, read_template(kind))
    expected_rows = {kind: read_rows(engine, kind) for kind in UploadKind}

    import_extract(feed_importer, format_fuel_node(5), allow_mass_deletion=True)
    import_extract(feed_importer, CAMPSITE_NODE, format_fuel_node(5))
    import_rows(feed_importer, build_row("new", operator="EXAMPLE FUEL"), source="feed")

    assert {kind: read_rows(engine, kind) for kind in UploadKind} == expected_rows
    assert all(station.benefit_programme for station in read_stations(engine).values())


@pytest.mark.parametrize("valid_from", ["2026-01-01", ""])
def test_a_tariff_replaces_its_default_and_keeps_the_others(uploader, engine, valid_from):
    content = f"country,kind,vehicle_class,price,valid_from\nAT,VIGNETTE,CAR,10,{valid_from}\n"
    uploader.apply_valid("toll-tariffs", content)
    rows = read_rows(engine, "toll-tariffs")
    assert len(rows) == len(read_default_tariffs())
    assert [row.price for row in rows if row[:3] == ("AT", "VIGNETTE", "CAR")] == [10]


def test_a_price_without_an_offset_is_in_the_stations_time_zone(uploader, engine):
    uploader.apply_valid("fuel-prices", read_first_row("fuel-prices"))
    (row,) = read_rows(engine, "fuel-prices")
    assert row.updated_at == datetime(2026, 6, 30, 6, tzinfo=UTC)


def test_a_price_older_than_the_stored_one_is_an_error(uploader):
    content = read_first_row("fuel-prices")
    uploader.apply_valid("fuel-prices", content)
    (error,) = uploader.apply("fuel-prices", content.replace(b"06-30", b"06-29")).errors
    assert (error.row, error.message) == (2, "updated_at is older than the stored price")
