"""Fuel prices. Each price is a pure function of station, fuel and time."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import Connection

from dev.demo.extract import DemoPlace, load_demo_region
from dev.demo.importing import format_csv, import_demo_text

BASE_PRICES = {"E10": 1.72, "E5": 1.78, "DIESEL": 1.64, "LPG": 1.05, "CNG": 1.39}
FUEL_AVAILABILITY = {"E10": 0.92, "E5": 1.0, "DIESEL": 1.0, "LPG": 0.3, "CNG": 0.2}
COUNTRY_SURCHARGES = {"DE": 0.0, "AT": -0.11, "CH": 0.07}
OPERATOR_SURCHARGES = {"Alpina": 0.03, "Orbis": 0.04, "Rapido": -0.03, "Tankwerk": -0.02}
MOTORWAY_SURCHARGE = 0.28
BENEFIT_OPERATORS = ("Seetank", "Alpina")

TIME_ZONE = ZoneInfo("Europe/Berlin")
PRICE_CHANGE_INTERVAL = timedelta(hours=3)
HISTORY_DURATION = timedelta(days=90)
# Elsewhere the history has one change a day, which keeps the first start short.
DETAILED_HISTORY_CITY = "Konstanz"
CHANGING_STATION_COUNT = 15
STALE_PRICE_AGE = timedelta(days=3)
# Of every 25 stations, the one at each of these indexes has only stale prices, or none.
STALE_STATION_INDEX, UNPRICED_STATION_INDEX = 5, 19


@dataclass(frozen=True)
class DemoStation:
    id: str
    place: DemoPlace
    # The station's mean price of each fuel that it sells.
    mean_prices: dict[str, float]
    # Delays the station's price changes, so that stations do not all change at once.
    phase: timedelta
    is_stale: bool


def list_priced_stations() -> list[DemoStation]:
    return [
        _build_station(index, place)
        for index, place in enumerate(load_demo_region().fuel_stations)
        if index % 25 != UNPRICED_STATION_INDEX
    ]


def generate_price_rows(now: datetime, history: timedelta) -> Iterator[dict[str, object]]:
    """Yield `fuel-csv` rows: each current price, and the changes during `history` before it."""
    for station in list_priced_stations():
        tags = station.place.tags
        columns = {
            "station_id": station.id,
            "name": tags["name"],
            "operator": tags["brand"],
            "street": f"{tags['addr:street']} {tags.get('addr:housenumber', '')}".strip(),
            "postcode": tags.get("addr:postcode"),
            "city": tags.get("addr:city"),
            "lat": station.place.lat,
            "lng": station.place.lng,
            "opening_hours": tags.get("opening_hours"),
        }
        last_change = _get_last_change(station, now - STALE_PRICE_AGE * station.is_stale)
        is_detailed = columns["city"] == DETAILED_HISTORY_CITY
        interval = PRICE_CHANGE_INTERVAL if is_detailed else timedelta(days=1)
        for change_index in range(history // interval + 1):
            changed_at = last_change - change_index * interval
            for fuel_type in station.mean_prices:
                yield columns | {
                    "fuel_type": fuel_type,
                    "price": f"{compute_price(station, fuel_type, changed_at):.3f}",
                    "updated_at": changed_at.isoformat(),
                }


def compute_price(station: DemoStation, fuel_type: str, changed_at: datetime) -> float:
    """Prices peak in the morning, are lowest in the evening, and drift over weeks."""
    local_time = changed_at.astimezone(TIME_ZONE)
    day_number = changed_at.timestamp() / 86_400
    daily_cycle = 0.035 * math.cos(math.tau * (local_time.hour + local_time.minute / 60 - 7) / 24)
    weekend_surcharge = 0.015 if local_time.weekday() >= 4 else 0
    drift = 0.03 * math.sin(day_number / 9) + 0.012 * math.sin(day_number / 2.3)
    volatility = 0.3 if fuel_type in ("LPG", "CNG") else 1
    price = station.mean_prices[fuel_type] + volatility * (daily_cycle + weekend_surcharge + drift)
    return round(price, 2) - 0.001


def load_fuel_prices(connection: Connection, now: datetime) -> None:
    """Import the current prices, with a few stations reporting a change at `now`.

    The changes show live updates, and make each file newer than the last, as the importer demands.
    """
    random = Random(now.isoformat())
    station_ids = [station.id for station in list_priced_stations() if not station.is_stale]
    changes = {
        station_id: random.choice((-0.02, -0.01, 0.01, 0.02))
        for station_id in random.sample(station_ids, CHANGING_STATION_COUNT)
    }
    rows = list(generate_price_rows(now, timedelta()))
    for row in rows:
        if change := changes.get(str(row["station_id"])):
            price = float(str(row["price"])) + change
            row.update(price=f"{price:.3f}", updated_at=now.isoformat(timespec="seconds"))
    import_demo_text(connection, "fuel-csv", format_csv(rows), now)


def load_fuel_history(connection: Connection, now: datetime) -> None:
    rows = generate_price_rows(now - PRICE_CHANGE_INTERVAL, HISTORY_DURATION)
    import_demo_text(connection, "fuel-csv", format_csv(rows), now)


def load_fuel_benefits(connection: Connection, now: datetime) -> None:
    rows = ({"operator": operator, "station_id": ""} for operator in BENEFIT_OPERATORS)
    import_demo_text(connection, "fuel-benefits", format_csv(rows), now)


def _build_station(index: int, place: DemoPlace) -> DemoStation:
    random = Random(f"fuel station {index}")
    is_on_motorway = "addr:city" not in place.tags
    surcharge = (
        COUNTRY_SURCHARGES[place.tags["addr:country"]]
        + OPERATOR_SURCHARGES.get(place.tags["brand"], 0)
        + MOTORWAY_SURCHARGE * is_on_motorway
        + random.uniform(-0.04, 0.04)
    )
    return DemoStation(
        id=str(index + 1),
        place=place,
        mean_prices={
            fuel_type: base_price + surcharge * base_price / BASE_PRICES["E10"]
            for fuel_type, base_price in BASE_PRICES.items()
            if is_on_motorway or random.random() < FUEL_AVAILABILITY[fuel_type]
        },
        phase=timedelta(seconds=random.randrange(PRICE_CHANGE_INTERVAL.seconds)),
        is_stale=index % 25 == STALE_STATION_INDEX,
    )


def _get_last_change(station: DemoStation, now: datetime) -> datetime:
    first_change = datetime(2020, 1, 1, tzinfo=UTC) + station.phase
    return now - (now - first_change) % PRICE_CHANGE_INTERVAL
