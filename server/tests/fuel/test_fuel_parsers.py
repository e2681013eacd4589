import json
from datetime import UTC, datetime
from io import BytesIO

import pytest

from tests.support.fuel import read_history, read_prices
from wayfill.feeds.names import tidy_name
from wayfill.feeds.records import Rejection
from wayfill.fuel.parsers.france import parse_french_feed
from wayfill.fuel.parsers.germany import convert_opening_times, parse_german_feed
from wayfill.fuel.parsers.italy import parse_italian_feed
from wayfill.fuel.parsers.spain import convert_schedule, parse_spanish_feed

ITALIAN_STATIONS = (
    "Estrazione del 2027-01-10\nidImpianto|Gestore|Bandiera|Tipo Impianto|Nome Impianto"
    "|Indirizzo|Comune|Provincia|Latitudine|Longitudine\n"
)
ITALIAN_STATION = "7|Alfa|Beta|Stradale|Nord|Via Uno 1 00100|Roma|RM|41.9|12.5\n"
ITALIAN_PRICES = "Estrazione del 2027-01-10\nidImpianto|descCarburante|prezzo|isSelf|dtComu\n"
GERMAN_STATIONS = "uuid,name,brand,street,house_number,post_code,city,latitude,longitude\n"
GERMAN_PRICES = "date,station_uuid,diesel,e5,e10,dieselchange,e5change,e10change\n"


def parse_texts(parse, *documents, encoding="utf-8"):
    return list(parse(BytesIO(document.encode(encoding)) for document in documents))


def parse_spanish_station(**fields):
    station = {"IDEESS": "7", "Latitud": "40,4", "Longitud (WGS84)": "-3,7", **fields}
    document = {"ListaEESSPrecio": [station], "Fecha": "01/07/2026 3:05:00"}
    return parse_texts(parse_spanish_feed, "\ufeff" + json.dumps(document))


def parse_french_station(content):
    document = (
        '<?xml version="1.0" encoding="ISO-8859-1"?><pdv_liste>'
        f'<pdv id="7" latitude="4850000.5" longitude="-150000">{content}</pdv></pdv_liste>'
    )
    return parse_texts(parse_french_feed, document, encoding="latin-1")


def test_spanish_prices_have_the_capture_time_in_madrid():
    _, price = parse_spanish_station(**{"Precio Gasoleo A": "1,459", "Precio Gasoleo B": "1,1"})
    assert price[1:4] == ("DIESEL", 1.459, datetime(2026, 7, 1, 1, 5, tzinfo=UTC))


def test_an_implausible_price_leaves_the_station_without_it():
    station, rejection = parse_spanish_station(**{"Precio Gasoleo A": "14,59"})
    assert station.id == "7"
    assert rejection.reason == "price is outside 0.30 to 5.00 EUR"


@pytest.mark.parametrize(("lat", "lng"), [("0,0", "0,0"), ("-3,7", "40,4"), ("", ""), (None, [])])
def test_a_station_with_invalid_coordinates_is_rejected(lat, lng):
    (rejection,) = parse_spanish_station(**{"Latitud": lat, "Longitud (WGS84)": lng})
    assert rejection.reason.startswith("coordinates are")


def test_the_brand_is_taken_from_a_spanish_sign():
    (station,) = parse_spanish_station(Rótulo="E.S. REPSOL LOS PINOS")
    assert (station.name, station.operator) == ("E.S. Repsol los Pinos", "Repsol")


@pytest.mark.parametrize(
    ("schedule", "expected"),
    [
        ("L-D: 24H", "24/7"),
        ("L-V: 7:00-14:00 y 16:00-00:00; S: 24H", "Mo-Fr 07:00-14:00,16:00-24:00, Sa 00:00-24:00"),
        ("S-L: 08:00-20:00", "Mo 08:00-20:00, Sa-Su 08:00-20:00"),
        ("L: 06:00-22:00", None),
        ("L,X,V: 06:00-22:00", None),
        ("a convenir", None),
    ],
)
def test_spanish_schedules_are_converted(schedule, expected):
    assert convert_schedule(schedule) == expected


@pytest.mark.parametrize("value", ["1.459", "1459"])
def test_french_prices_are_euros_or_thousandths_in_paris_time(value):
    _, price = parse_french_station(
        f'<prix nom="SP95" maj="2026-07-01T12:00:00" valeur="{value}"/>'
    )
    assert price[1:4] == ("E5", 1.459, datetime(2026, 7, 1, 10, tzinfo=UTC))


def test_a_french_fuel_that_is_sold_out_has_no_price():
    items = parse_french_station(
        '<prix nom="E10" maj="2026-07-01 12:00:00" valeur="1.7"/>'
        '<rupture nom="E10" debut="2026-07-02 08:00:00" fin=""/>'
    )
    assert len(items) == 1


@pytest.mark.parametrize(("closed_since", "is_rejected"), [("2009", False), ("2027", True)])
def test_a_french_closure_ends_with_the_next_price(closed_since, is_rejected):
    first_item, *_ = parse_french_station(
        '<prix nom="E10" maj="2026-07-01T12:00:00" valeur="1.7"/>'
        f'<fermeture type="T" debut="{closed_since}-01-01T00:00:00" fin=""/>'
    )
    assert isinstance(first_item, Rejection) == is_rejected


def test_the_empty_elements_of_a_french_archive_are_ignored():
    (station,) = parse_french_station("<ouverture/><services/><prix/><rupture/><fermeture/>")
    assert station.id == "7"


@pytest.mark.parametrize(
    ("automate", "day", "expected"),
    [
        ("1", "", "24/7"),
        ("", '<horaire ouverture="07.30" fermeture="19.00"/>', "Mo 07:30-19:00"),
        ("", '<horaire ouverture="01.00" fermeture="01.00"/>', None),
        ("", "", None),
    ],
)
def test_french_hours_are_converted(automate, day, expected):
    (station,) = parse_french_station(
        f'<horaires automate-24-24="{automate}"><jour id="1" ferme="">{day}</jour>'
        '<jour id="2" ferme="1"/></horaires>'
    )
    assert station.opening_hours == expected


@pytest.mark.parametrize(
    "row",
    [
        ITALIAN_STATION,
        ITALIAN_STATION.replace("Alfa", '"Alfa | Gamma'),
        ITALIAN_STATION.replace("Nord", "Nord | gestori.prezzibenzina.it"),
        ITALIAN_STATION.replace("Uno 1", "Uno|1"),
    ],
)
def test_unescaped_characters_do_not_shift_italian_columns(row):
    (station,) = parse_texts(parse_italian_feed, ITALIAN_STATIONS + row)
    assert station[:9] == (
        "7",
        "Beta Nord",
        "Beta",
        "beta",
        "Via Uno 1",
        "00100",
        "Roma",
        41.9,
        12.5,
    )


def test_an_italian_register_saved_with_quotes_gives_the_same_station():
    document = ITALIAN_STATIONS + ITALIAN_STATION
    quoted = "".join('"' + line.replace("|", '","') + '"\n' for line in document.splitlines())
    assert parse_texts(parse_italian_feed, quoted) == parse_texts(parse_italian_feed, document)


def test_an_italian_id_with_a_thousands_separator_is_rejected():
    (rejection,) = parse_texts(parse_italian_feed, ITALIAN_STATIONS + "1.00" + ITALIAN_STATION)
    assert rejection.reason == "idimpianto is not a whole number"


def test_the_italian_self_service_price_wins_over_a_newer_attended_one(feed_importer, engine):
    prices = (
        "7|Benzina|1.8|1|09/01/2027 08:00:00\n"
        "7|Benzina|2.1|0|09/01/2027 09:00:00\n"
        "7|GPL|0.7|0|09/01/2027 09:00:00\n"
    )
    feed_importer.import_documents(
        "fuel-it", ITALIAN_STATIONS + ITALIAN_STATION, ITALIAN_PRICES + prices
    )
    assert read_prices(engine, "fuel-it:7") == {"E5": 1.8, "LPG": 0.7}
    assert read_history(engine, "fuel-it:7", "E5") == [1.8]


def test_the_german_log_changes_only_the_prices_that_it_lists(feed_importer, engine):
    stations = GERMAN_STATIONS + "a,A,,,,,,50,9\nb,B,,,,,,51,9\n"
    first_log = (
        "2027-01-09 08:00:00+01,a,1.5,1.7,1.6,3,3,3\n2027-01-09 08:00:00+01,b,1.4,0,0,3,0,0\n"
    )
    second_log = "2027-01-10 08:00:00+01,a,1.55,1.7,-0.001,1,2,0\n"
    for log in (first_log, second_log):
        feed_importer.import_documents("fuel-de", stations, GERMAN_PRICES + log)
    assert read_prices(engine, "fuel-de:a") == {"DIESEL": 1.55}
    assert read_prices(engine, "fuel-de:b") == {"DIESEL": 1.4}


def test_a_german_station_named_as_closed_is_rejected():
    items = parse_texts(
        parse_german_feed, GERMAN_STATIONS + "a,gelöscht,,,,,,50,9\nb,Löschner,,,,,,50,9\n"
    )
    assert [isinstance(item, Rejection) for item in items] == [True, False]


def test_german_opening_times_include_holidays_and_closures():
    document = {
        "openingTimes": [
            {"applicable_days": 31, "periods": [{"startp": "06:00", "endp": "00:00"}]},
            {"applicable_days": 192, "periods": [{"startp": "09:00", "endp": "18:00"}]},
        ],
        "overrides": [{"startp": "2027-02-01 14:00", "endp": "2027-02-05 23:59", "is_close": True}],
    }
    assert convert_opening_times(json.dumps(document)) == (
        "Mo-Fr 06:00-24:00, Su 09:00-18:00; PH 09:00-18:00; 2027 Feb 02-2027 Feb 05 off"
    )


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("CALLE DE  LA LUNA, 4B", "Calle de la Luna, 4B"),
        ("CALLE MAYOR Nº 2", "Calle Mayor Nº 2"),
        ("OMV", "OMV"),
        ("bft\0Nord", "bft Nord"),
    ],
)
def test_names_in_capitals_are_tidied(name, expected):
    assert tidy_name(name) == expected
