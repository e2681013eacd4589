"""Closures and jams on the Barcelona extract, and the demo region's traffic."""

import pytest
import shapely
from shapely.ops import substring

from dev.demo import datex
from dev.demo.landmarks import DEFAULT_POSITION, get_town_position
from dev.demo.traffic import load_traffic
from tests.support.routing import calculate_routes, decode_line, list_notice_codes
from tests.support.traffic import format_closure, format_endpoints, format_jam, list_incidents
from wayfill.routing.traffic import assessor
from wayfill.routing.valhalla import query

MOTORWAY_TRIP = [(41.2372, 1.8110), (41.2800, 1.9767)]
# Follows the C-31, which has one carriageway for both directions.
COAST_ROAD_TRIP = [(41.2420, 1.8560), (41.2655, 1.9330)]
SAME_ROAD_DEGREES = 1e-6


@pytest.fixture
def barcelona(start_client, start_valhalla_for_real_extract):
    url = start_valhalla_for_real_extract("barcelona-roads-2024")
    return start_client(valhalla_url=url, valhalla_timeout_s=60)


def get_fastest_option(client, stops, **options):
    return calculate_routes(client, stops, **options)["options"][0]


def cut_stretch(option, start_share=0.45, end_share=0.55):
    return substring(decode_line(option), start_share, end_share, normalized=True)


def list_positions(line):
    return [(lat, lng) for lng, lat in line.coords]


def format_stretch(line):
    return datex.format_line(list_positions(line))


def is_driven(stretch, option):
    middle = stretch.interpolate(0.5, normalized=True)
    return shapely.dwithin(decode_line(option), middle, SAME_ROAD_DEGREES)


def test_closure_is_avoided_by_every_option(barcelona, publish):
    stretch = cut_stretch(get_fastest_option(barcelona, MOTORWAY_TRIP))
    publish(format_closure(format_stretch(stretch)))

    result = calculate_routes(barcelona, MOTORWAY_TRIP)

    assert not any(is_driven(stretch, option) for option in result["options"])
    assert "CLOSURE_NOT_AVOIDED" not in list_notice_codes(result)


def test_closure_given_by_its_endpoints_is_avoided(barcelona, publish):
    stretch = cut_stretch(get_fastest_option(barcelona, MOTORWAY_TRIP), 0.3, 0.7)
    positions = list_positions(stretch)
    publish(format_closure(format_endpoints(positions[0], positions[-1])))

    assert not is_driven(stretch, get_fastest_option(barcelona, MOTORWAY_TRIP, singleOption=True))


def test_closure_of_one_direction_leaves_the_other_open_to_the_same_trip(barcelona, publish):
    round_trip = [*COAST_ROAD_TRIP, COAST_ROAD_TRIP[0]]
    options = {"singleOption": True}
    outbound = get_fastest_option(barcelona, COAST_ROAD_TRIP, **options)
    before = get_fastest_option(barcelona, round_trip, **options)
    publish(format_closure(format_stretch(cut_stretch(outbound))))

    after = get_fastest_option(barcelona, round_trip, **options)

    assert after["incidentIds"] == []
    assert after["legs"][0]["distanceM"] > before["legs"][0]["distanceM"]
    assert after["legs"][1]["distanceM"] == pytest.approx(before["legs"][1]["distanceM"], abs=5)


@pytest.mark.parametrize("is_single_option", [False, True])
def test_long_jam_changes_the_fastest_option(barcelona, publish, is_single_option):
    before = get_fastest_option(barcelona, MOTORWAY_TRIP)
    stretch = cut_stretch(before)
    publish(format_jam(format_stretch(stretch), delay_s=3600))

    after = get_fastest_option(barcelona, MOTORWAY_TRIP, singleOption=is_single_option)

    assert "FASTEST" in after["labels"]
    assert not is_driven(stretch, after)
    assert before["durationS"] < after["durationS"] < before["durationS"] + 3600


def test_long_jam_is_avoided_when_the_engine_refuses_its_line(barcelona, publish, monkeypatch):
    stretch = cut_stretch(get_fastest_option(barcelona, MOTORWAY_TRIP))
    publish(format_jam(format_stretch(stretch), delay_s=3600))
    off_road_line = query.CostFactorLine(((1.85, 41.25), (1.95, 41.27)), factor=2)
    off_road_message = query.build_cost_factor_line(off_road_line)
    monkeypatch.setattr(query, "build_cost_factor_line", lambda line: off_road_message)

    assert not is_driven(stretch, get_fastest_option(barcelona, MOTORWAY_TRIP, singleOption=True))


def test_short_jam_adds_its_delay_to_the_same_route(barcelona, publish):
    before = get_fastest_option(barcelona, MOTORWAY_TRIP)
    publish(format_jam(format_stretch(cut_stretch(before)), delay_s=150))

    after = get_fastest_option(barcelona, MOTORWAY_TRIP)

    assert (after["polyline"], after["incidentIds"]) == (before["polyline"], ["datex:demo:jam"])
    assert after["trafficDelayS"] == pytest.approx(150, abs=2)
    assert after["durationS"] == pytest.approx(before["durationS"] + 150, abs=2)
    assert sum(step["durationS"] for step in after["steps"]) == after["durationS"]


@pytest.mark.parametrize("trip", [MOTORWAY_TRIP, COAST_ROAD_TRIP], ids=["motorway", "coast road"])
def test_opposite_direction_is_unaffected(barcelona, publish, trip):
    outbound = get_fastest_option(barcelona, trip)
    before = get_fastest_option(barcelona, trip[::-1])
    publish(
        format_closure(format_stretch(cut_stretch(outbound, 0.3, 0.4))),
        format_jam(format_stretch(cut_stretch(outbound, 0.5, 0.7)), delay_s=3600),
    )

    assert get_fastest_option(barcelona, trip[::-1]) == before


def test_unavoidable_closure_is_reported(barcelona, publish):
    line = decode_line(get_fastest_option(barcelona, COAST_ROAD_TRIP))
    stretch = substring(line, 0.4, 0.6, normalized=True)
    publish(format_closure(format_stretch(stretch) + datex.BOTH_DIRECTIONS))
    destination = line.interpolate(0.5, normalized=True)

    result = calculate_routes(barcelona, [COAST_ROAD_TRIP[0], (destination.y, destination.x)])

    assert "CLOSURE_NOT_AVOIDED" in list_notice_codes(result)
    assert result["options"][0]["incidents"][0]["isBlocking"]


@pytest.mark.parametrize("vehicle_type", ["BICYCLE", "PEDESTRIAN"])
def test_cyclists_and_pedestrians_ignore_traffic(barcelona, publish, vehicle_type):
    trip, profile = [(41.3870, 2.1700), (41.3950, 2.1610)], {"type": vehicle_type}
    before = get_fastest_option(barcelona, trip, profile=profile)
    publish(format_closure(format_stretch(cut_stretch(before))))

    assert get_fastest_option(barcelona, trip, profile=profile) == before


def test_demo_region_has_every_kind_of_incident(engine, clock, start_client, demo_valhalla_url):
    with engine.begin() as connection:
        load_traffic(connection, clock())
    client = start_client(valhalla_url=demo_valhalla_url, valhalla_timeout_s=60)

    nearby = list_incidents(client, DEFAULT_POSITION, radiusKm=50)
    option = get_fastest_option(client, [DEFAULT_POSITION, get_town_position("Singen")])
    request = {key: option[key] for key in ("polyline", "sections")}
    refreshed = client.post("/routes/traffic", json=request).json()

    assert {item["kind"] for item in nearby} == {"JAM", "ROADWORKS", "CLOSURE", "ACCIDENT"}
    assert [item["kind"] for item in option["incidents"]] == ["ROADWORKS", "JAM", "ACCIDENT"]
    assert {span["level"] for span in option["flow"]} == {"FREE", "SLOW", "JAMMED"}
    assert refreshed["trafficDelayS"] == pytest.approx(option["trafficDelayS"], abs=10)


def test_jam_far_from_the_stops_is_found(start_client, demo_valhalla_url, publish, monkeypatch):
    monkeypatch.setattr(assessor, "STOP_BOUNDS_MARGIN_DEGREES", 0)
    client = start_client(valhalla_url=demo_valhalla_url, valhalla_timeout_s=60)
    trip = [get_town_position("Konstanz"), get_town_position("Meersburg")]
    stretch = cut_stretch(get_fastest_option(client, trip, avoidFerries=True))
    stop_bounds = shapely.multipoints(trip).envelope
    assert stop_bounds.distance(shapely.linestrings(list_positions(stretch))) > 0.02
    publish(format_jam(format_stretch(stretch), delay_s=60))

    option = get_fastest_option(client, trip, avoidFerries=True)

    assert option["incidentIds"] == ["datex:demo:jam"]
