from datetime import UTC, datetime, timedelta

from sqlalchemy import text

from dev.demo.fuel import generate_price_rows, load_fuel_prices

NOW = datetime(2027, 3, 28, 1, 30, tzinfo=UTC)


def test_prices_cover_all_five_fuels():
    fuel_types = {row["fuel_type"] for row in generate_price_rows(NOW, timedelta())}

    assert fuel_types == {"E10", "E5", "DIESEL", "CNG", "LPG"}


def test_prices_are_fresh_except_at_a_few_stations():
    ages = {
        row["station_id"]: NOW - datetime.fromisoformat(row["updated_at"])
        for row in generate_price_rows(NOW, timedelta())
    }

    assert min(ages.values()) >= timedelta()
    assert sum(age > timedelta(hours=24) for age in ages.values()) == 6


def test_loading_again_changes_some_prices(engine):
    query = text("SELECT station_id, fuel_type, price FROM fuel_prices")
    with engine.begin() as connection:
        load_fuel_prices(connection, NOW)
        previous_prices = set(connection.execute(query))

        load_fuel_prices(connection, NOW + timedelta(seconds=20))

        prices = set(connection.execute(query))
    assert len(prices) == len(previous_prices)
    assert 0 < len(prices - previous_prices) < len(prices) / 4
