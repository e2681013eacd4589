import pytest
from shapely import Point

from wayfill.camping.osm_parser import parse_osm_campsite
from wayfill.feeds.errors import RecordError
from wayfill.osm.features import OsmFeature


def parse_tags(tags):
    feature = OsmFeature("osm:n1", {"tourism": "camp_site", **tags}, Point(9.17, 47.7))
    (record,) = parse_osm_campsite(feature)
    return record


@pytest.mark.parametrize(
    ("tags", "expected_facilities"),
    [
        ({}, []),
        ({"shower": "hot", "toilets": "no"}, ["SHOWERS"]),
        ({"power_supply": "cee_17_blue;schuko"}, ["ELECTRICITY"]),
        ({"power_supply:maxcurrent": "6"}, ["ELECTRICITY"]),
        ({"power_supply": "no", "power_supply:maxcurrent": "6"}, []),
        ({"water_point": "yes"}, ["DRINKING_WATER"]),
        ({"sanitary_dump_station": "customers"}, ["DUMP_STATION"]),
        ({"internet_access": "terminal; wlan"}, ["WIFI"]),
        ({"internet_access": "terminal"}, []),
        ({"dog": "leashed", "wheelchair": "limited"}, ["DOGS_ALLOWED"]),
    ],
)
def test_facilities_come_from_tags(tags, expected_facilities):
    assert parse_tags(tags).facilities == expected_facilities


@pytest.mark.parametrize(
    ("tags", "expected_count"),
    [
        ({"tourism": "caravan_site", "capacity": "12"}, 12),
        ({"tourism": "caravan_site", "capacity": "ca. 12"}, None),
        ({"tourism": "caravan_site", "capacity": "9" * 20}, None),
        ({"capacity": "400"}, None),
        ({"capacity": "400", "capacity:pitches": "90"}, 90),
    ],
)
def test_the_pitch_count_ignores_persons_and_free_text(tags, expected_count):
    assert parse_tags(tags).pitch_count == expected_count


def test_the_first_of_several_phone_numbers_is_kept():
    assert parse_tags({"contact:phone": "+49 7531 1; +49 7531 2"}).phone == "+49 7531 1"


@pytest.mark.parametrize(
    "tags", [{"access": "private"}, {"group_only": "yes"}, {"scout": "yes"}, {"disused": "yes"}]
)
def test_a_site_that_travellers_cannot_use_is_rejected(tags):
    with pytest.raises(RecordError):
        parse_tags(tags)
