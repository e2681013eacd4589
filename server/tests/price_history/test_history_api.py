from datetime import timedelta

import pytest

from tests.support.fuel import build_row, import_rows


@pytest.fixture
def import_prices(feed_importer, clock):
    """A function that takes prices by their age in hours."""
    return lambda prices: import_rows(
        feed_importer,
        *(
            build_row("a", price, updated_at=(clock.now - timedelta(hours=age)).isoformat())
            for age, price in prices.items()
        ),
    )


def get_history(client, **parameters):
    return client.get("/fuel/club:a/history", params={"fuelType": "E10", **parameters})


def test_period_starts_with_the_price_that_held_before_it(client, import_prices):
    import_prices({72: 1.9, 48: 1.8, 6: 1.6})

    history = get_history(client, periodDays=1).json()

    assert [step["price"] for step in history["steps"]] == [1.8, 1.6]
    assert history["steps"][0]["startsAt"] == history["startsAt"]


def test_mean_is_weighted_by_time(client, import_prices):
    import_prices({48: 1.8, 6: 1.6})

    statistics = get_history(client, periodDays=1).json()["statistics"]

    assert statistics == {"minimum": 1.6, "mean": 1.75, "maximum": 1.8}


def test_time_before_the_first_price_has_no_weight(client, import_prices):
    import_prices({4: 1.8, 2: 1.6})

    assert get_history(client, periodDays=30).json()["statistics"]["mean"] == 1.7


def test_fuel_that_the_station_does_not_sell_has_no_history(client, import_prices):
    import_prices({4: 1.8})

    history = get_history(client, fuelType="LPG").json()

    assert (history["steps"], history["statistics"]) == ([], None)
    assert history["advice"]["status"] == "TOO_LITTLE_DATA"


def test_unknown_station_answers_404(client):
    assert get_history(client).status_code == 404


def test_period_past_the_limit_is_refused(client):
    assert get_history(client, periodDays=91).json()["parameter"] == "periodDays"
