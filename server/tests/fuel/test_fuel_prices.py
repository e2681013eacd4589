from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from tests.support.fuel import build_row, import_rows, read_history, read_prices, read_stations
from tests.support.live import watch_area
from wayfill.feeds.errors import FeedError
from wayfill.fuel.history import delete_old_price_changes
from wayfill.fuel.models import FuelPrice

EARLIER = "2027-01-12T08:00:00+00:00"
LATER = "2027-01-12T09:30:00+00:00"


def read_levels(engine):
    with engine.connect() as connection:
        query = select(FuelPrice.level).order_by(FuelPrice.station_id)
        return connection.scalars(query).all()


@pytest.mark.parametrize(
    ("prices", "expected_levels"),
    [
        ([1.5, 1.6, 1.7, 1.8, 1.9, 2.0], "LOW LOW MID MID HIGH HIGH"),
        ([1.5, 1.7, 1.7, 1.7, 1.7, 2.0], "LOW MID MID MID MID HIGH"),
        ([1.7, 1.7, 1.7], "MID MID MID"),
        ([1.7], "MID"),
    ],
)
def test_the_level_is_the_tercile(feed_importer, engine, prices, expected_levels):
    import_rows(feed_importer, *(build_row(n, price, n * 2000) for n, price in enumerate(prices)))
    assert read_levels(engine) == expected_levels.split()


def test_the_level_ignores_distant_prices_and_other_fuels(feed_importer, engine):
    import_rows(
        feed_importer,
        build_row("a", 1.9),
        build_row("b", 1.0, fuel_type="LPG"),
        build_row("c", 1.5, north_m=40_000),
    )
    assert read_levels(engine) == ["MID", "MID", "MID"]


def test_equal_prices_on_both_sides_of_a_cell_border_have_equal_levels(feed_importer, engine):
    import_rows(
        feed_importer,
        build_row("a", 1.7, lat=48.099),
        build_row("b", 1.7, lat=48.101),
        build_row("cheap-south", 1.5, lat=47.88),
        build_row("dear-north", 1.9, lat=48.32),
    )
    first_level, second_level, *_ = read_levels(engine)
    assert first_level == second_level


def test_a_neighbour_from_another_source_changes_the_level(feed_importer, engine):
    import_rows(feed_importer, build_row("a", 1.9), source="first")
    import_rows(feed_importer, build_row("b", 1.5, north_m=15_000), source="second")
    assert read_levels(engine) == ["HIGH", "LOW"]


def test_a_price_outside_the_plausible_range_is_rejected(feed_importer, engine):
    rows = [build_row(n, price) for n, price in enumerate([0.299, 0.3, 5, 5.001, "nan"])]
    report = import_rows(feed_importer, *rows)
    assert read_stations(engine).keys() == {"club:1", "club:2"}
    assert report.rejected_counts.total() == 3


def test_a_price_dated_in_the_future_is_rejected(feed_importer, engine):
    future_row = build_row("a", fuel_type="E5", updated_at="2072-01-12T09:00:00Z")
    report = import_rows(feed_importer, build_row("a"), future_row)
    assert read_prices(engine, "club:a") == {"E10": 1.7}
    assert report.rejected_counts == {"price is dated in the future": 1}


def test_history_has_one_row_per_change(feed_importer, engine):
    import_rows(feed_importer, build_row("a", 1.7, updated_at=EARLIER))
    import_rows(feed_importer, build_row("a", 1.7))
    for _ in range(2):
        import_rows(feed_importer, build_row("a", 1.6, updated_at=LATER))
    assert read_history(engine, "club:a") == [1.7, 1.6]


def test_the_newest_of_several_rows_is_the_current_price(feed_importer, engine):
    import_rows(feed_importer, build_row("a", 1.6), build_row("a", 1.8, updated_at=EARLIER))
    assert read_prices(engine, "club:a") == {"E10": 1.6}
    assert read_history(engine, "club:a") == [1.8, 1.6]


def test_withdrawn_fuels_and_stations_disappear(feed_importer, engine):
    kept_rows = [build_row("a"), build_row("b")]
    import_rows(feed_importer, *kept_rows, build_row("a", fuel_type="E5"), build_row("c"))
    import_rows(feed_importer, *(row | {"updated_at": LATER} for row in kept_rows))
    assert read_stations(engine).keys() == {"club:a", "club:b"}
    assert read_prices(engine, "club:a") == {"E10": 1.7}
    assert read_history(engine, "club:a", "E5") == [1.7, None]


def test_an_older_capture_is_refused(feed_importer, engine):
    import_rows(feed_importer, build_row("a", 1.7))
    with pytest.raises(FeedError, match="older than the loaded one"):
        import_rows(feed_importer, build_row("a", 1.5, updated_at=EARLIER))
    assert read_prices(engine, "club:a") == {"E10": 1.7}


def test_an_older_price_in_a_newer_capture_is_ignored(feed_importer, engine):
    import_rows(feed_importer, build_row("a", 1.7))
    rows = [build_row("a", 1.5, updated_at=EARLIER), build_row("b", updated_at=LATER)]
    import_rows(feed_importer, *rows)
    assert read_prices(engine, "club:a") == {"E10": 1.7}


def test_a_snapshot_that_withdraws_most_prices_is_refused(feed_importer):
    import_rows(feed_importer, *(build_row("a", fuel_type=fuel) for fuel in ("E10", "E5", "LPG")))
    with pytest.raises(FeedError, match="would delete 2 of the 3 fuel prices"):
        import_rows(feed_importer, build_row("a"))


def test_only_changed_stations_are_pushed(feed_importer, client):
    import_rows(feed_importer, build_row("a"), build_row("b"))
    with watch_area(client) as websocket:
        rows = [build_row("a", updated_at=LATER), build_row("b", 1.6, updated_at=LATER)]
        import_rows(feed_importer, *rows)
        message = websocket.receive_json()
    assert message == {"type": "placesChanged", "layer": "fuel", "ids": ["club:b"]}


def test_retention_keeps_the_price_that_applied_at_the_cutoff(feed_importer, engine):
    prices_by_day = {1: 1.5, 3: 1.6, 7: 1.7}
    rows = [
        build_row("a", price, updated_at=f"2027-01-0{day}T00:00Z")
        for day, price in prices_by_day.items()
    ]
    import_rows(feed_importer, *rows, build_row("flat", updated_at="2026-01-01T00:00Z"))
    with engine.begin() as connection:
        delete_old_price_changes(connection, datetime(2027, 1, 5, tzinfo=UTC))
    assert read_history(engine, "club:a") == [1.6, 1.7]
    assert read_history(engine, "club:flat") == [1.7]
