import gzip
import io
import zipfile

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from tests.support.fuel import build_row, format_price_list, import_rows, read_stations
from wayfill.cli import cli
from wayfill.feeds.context import ImportOptions
from wayfill.feeds.errors import FeedError, SourceBusyError
from wayfill.feeds.files import FeedFiles, LocalFile
from wayfill.feeds.importer import import_feed

PAST_TIME = "2026-01-01T00:00:00+00:00"
PRICE_LIST = format_price_list(
    build_row("a", name="Café, Nord", updated_at=PAST_TIME), build_row("b", updated_at=PAST_TIME)
).encode()


def compress_zip(content):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        archive.writestr("prices.csv", content)
    return output.getvalue()


@pytest.fixture
def write_file(tmp_path):
    def write_content(content):
        path = tmp_path / "input"
        path.write_bytes(content)
        return path

    return write_content


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(gzip.compress(PRICE_LIST), id="gzip"),
        pytest.param(compress_zip(PRICE_LIST), id="zip"),
        pytest.param(b"\xef\xbb\xbf" + PRICE_LIST.replace(b"\n", b"\r\n"), id="BOM and CRLF"),
        pytest.param(PRICE_LIST.replace(b"\n", b"\r"), id="CR"),
        pytest.param(PRICE_LIST.replace(b"station_id", b"STATION_ID"), id="header case"),
        pytest.param(b"Prices\n\n" + PRICE_LIST + b",,,\n\n", id="title and empty rows"),
        pytest.param(PRICE_LIST.replace(b",", b";").replace(b"; ", b", "), id="semicolons"),
    ],
)
def test_a_file_is_read_as_published_or_saved(feed_importer, engine, write_file, content):
    report = feed_importer.import_paths("fuel-csv", write_file(content))
    names = {station_id: station.name for station_id, station in read_stations(engine).items()}
    assert names == {"fuel-csv:a": "Café, Nord", "fuel-csv:b": None}
    assert not report.rejected_counts


@pytest.mark.parametrize(
    ("format_name", "content", "expected_message"),
    [
        ("fuel-csv", b"", "input: the file is empty"),
        ("fuel-csv", PRICE_LIST.splitlines()[0], "header but no rows"),
        ("fuel-csv", PRICE_LIST[:-40], "truncated in line 3"),
        ("fuel-csv", gzip.compress(PRICE_LIST)[:-9], "archive is truncated"),
        ("fuel-csv", compress_zip(PRICE_LIST)[:-30], "archive is truncated"),
        ("fuel-csv", PRICE_LIST.decode().encode("cp1252"), "not UTF-8"),
        ("fuel-csv", PRICE_LIST.replace(b",price,", b",cost,"), "has the columns price"),
        ("fuel-csv", PRICE_LIST.replace(b"E10", b"E85"), "all 2 records were rejected"),
        ("fuel-es", PRICE_LIST, "not UTF-8 JSON"),
        ("fuel-es", b'{"Fecha": "01/01/2026 1:00:00", "ListaEESSPrecio": [{', "truncated"),
        ("fuel-es", b'{"Fecha": "01/01/2026 1:00:00", "ListaEESSPrecio": []}', "no records"),
        ("fuel-es", b"[]", "Fecha and ListaEESSPrecio"),
        ("fuel-fr", b"<pdv_liste><pdv>", "truncated or not XML"),
        ("fuel-fr", b"<html/>", "expected <pdv_liste>"),
        ("fuel-fr", b'<!DOCTYPE a [<!ENTITY b "c">]><pdv_liste>&b;</pdv_liste>', "DOCTYPE"),
        ("fuel-it", PRICE_LIST, "takes 2 file.*stations, then prices"),
        ("osm", PRICE_LIST, "not an OSM extract"),
        ("fuel-xx", PRICE_LIST, "unknown format"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_a_refused_file_changes_nothing_and_names_the_cause(
    engine, clock, write_file, format_name, content, expected_message
):
    with engine.begin() as connection:
        with pytest.raises(FeedError, match=expected_message):
            import_feed(connection, format_name, [write_file(content)], ImportOptions(now=clock()))
        assert connection.scalar(text("SELECT count(*) FROM data_sources")) == 0


@pytest.mark.parametrize("compress", [bytes, gzip.compress, compress_zip])
def test_the_size_limit_applies_to_decompressed_data(write_file, compress):
    files = FeedFiles([LocalFile(write_file(compress(b"x" * 1001)), "input")], max_bytes=1000)
    with pytest.raises(FeedError, match="size limit of 1,000 bytes"):
        next(files).read()


def test_a_bad_record_is_counted_with_its_reason_and_skipped(feed_importer, engine):
    report = import_rows(feed_importer, build_row("a"), build_row("b", price="free"))
    assert read_stations(engine).keys() == {"club:a"}
    assert list(map(str, report.rejection_samples)) == ["price is not a number (line 3: 'free')"]


def test_importing_again_rewrites_no_row(feed_importer, engine):
    versions = text(
        "SELECT xmin::text FROM fuel_stations UNION ALL SELECT xmin::text FROM fuel_prices "
        "UNION ALL SELECT xmin::text FROM fuel_price_changes"
    )
    snapshots = []
    for _ in range(2):
        import_rows(feed_importer, build_row("a", 1.6), build_row("b", 1.8))
        with engine.connect() as connection:
            snapshots.append(connection.scalars(versions).all())
    assert snapshots[0] == snapshots[1]


def test_a_snapshot_that_deletes_most_stations_needs_permission(feed_importer, engine):
    import_rows(feed_importer, build_row("a"), build_row("b"), build_row("c"))
    with pytest.raises(FeedError, match="would delete 2 of the 3 fuel stations"):
        import_rows(feed_importer, build_row("a"))
    assert len(read_stations(engine)) == 3

    import_rows(feed_importer, build_row("a"), allow_mass_deletion=True)
    assert len(read_stations(engine)) == 1


def test_sources_of_one_format_coexist(feed_importer, engine):
    import_rows(feed_importer, build_row("a"), source="austria")
    import_rows(feed_importer, build_row("a"), source="switzerland")
    assert read_stations(engine).keys() == {"austria:a", "switzerland:a"}


def test_a_source_keeps_its_format(feed_importer):
    import_rows(feed_importer, build_row("a"))
    with pytest.raises(FeedError, match="has format fuel-csv"):
        feed_importer.import_documents("fuel-es", "{}", source="club")


def test_a_source_has_one_import_at_a_time(feed_importer, engine, clock, write_file):
    path = write_file(PRICE_LIST)
    with engine.begin() as connection:
        import_feed(connection, "fuel-csv", [path], ImportOptions(now=clock()))
        with pytest.raises(SourceBusyError):
            feed_importer.import_paths("fuel-csv", path)


def test_the_command_prints_counts_and_reasons(database_url, write_file):
    path = write_file(PRICE_LIST + b"c,,,,0,0,,E10,1.7,2026-01-01T00:00Z\n")
    result = CliRunner().invoke(
        cli, ["import", "fuel-csv", str(path)], env={"DATABASE_URL": database_url}
    )
    assert result.exit_code == 0
    assert "2 fuel stations" in result.output
    assert "1 lat is outside 27 to 82" in result.output
    assert "(line 4: '0')" in result.output


def test_the_command_fails_with_one_line(database_url):
    result = CliRunner().invoke(
        cli, ["import", "fuel-es", "missing.json"], env={"DATABASE_URL": database_url}
    )
    assert result.exit_code == 1
    assert result.output.strip() == "Import refused, nothing changed: missing.json: no such file"
