from datetime import UTC, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

import numpy as np

from wayfill.price_history.advice import build_advice
from wayfill.price_history.schemas import PriceStep

BERLIN = ZoneInfo("Europe/Berlin")
# The 60 days before this include the change to summer time.
NOW = datetime(2027, 4, 20, 10, tzinfo=UTC)
ALWAYS_OPEN = np.ones((7, 24), dtype=bool)


def advise(get_price, day_count=60, open_hours=ALWAYS_OPEN):
    """`get_price` takes the local time of each hourly step."""
    times = [NOW - timedelta(hours=hours) for hours in range(day_count * 24, 0, -1)]
    steps = [PriceStep(starts_at=time, price=get_price(time.astimezone(BERLIN))) for time in times]
    return build_advice(steps, NOW, BERLIN, open_hours)


def test_evening_discount_is_found_in_local_time():
    hours = advise(lambda time: 1.64 if time.hour in (19, 20) else 1.70).hours

    assert (hours.start_hour, hours.end_hour, hours.saving_per_unit) == (19, 21, 0.055)


def test_hours_in_which_the_station_is_closed_are_not_advised():
    open_hours = np.zeros((7, 24), dtype=bool)
    open_hours[:, 6:22] = True
    prices = {2: 1.50, 3: 1.50, 12: 1.66, 13: 1.66}

    advice = advise(lambda time: prices.get(time.hour, 1.70), open_hours=open_hours)

    assert advice.hours.start_hour == 12


def test_cheap_weekday_is_found_despite_a_trend():
    def get_price(time):
        return 1.5 + time.timetuple().tm_yday * 0.004 - (0.03 if time.weekday() == 1 else 0)

    assert advise(get_price).weekday.weekday == 1


def test_flat_price_gives_no_advice():
    assert advise(lambda _time: 1.70).status == "NO_PATTERN"


def test_random_prices_give_no_advice():
    random = Random(1)

    assert advise(lambda _time: random.uniform(1.65, 1.75)).status == "NO_PATTERN"


def test_one_cheap_evening_is_no_pattern():
    def get_price(time):
        return 1.0 if (time.month, time.day) == (4, 6) and time.hour in (19, 20) else 1.70

    assert advise(get_price).status == "NO_PATTERN"


def test_less_than_a_week_is_too_little_data():
    assert advise(lambda time: 1.6 + time.hour / 100, day_count=5).status == "TOO_LITTLE_DATA"


def test_weekday_needs_four_weeks():
    assert advise(lambda time: 1.6 if time.weekday() == 1 else 1.7, day_count=20).weekday is None
