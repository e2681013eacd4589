"""Fuel stations, chargers, campsites and sights."""

from random import Random

import shapely
from shapely import Point
from shapely.affinity import translate

from dev.demo.region.buildings import build_address_tags
from dev.demo.region.features import Node, Tags, Way
from dev.demo.region.geography import Geography
from dev.demo.region.geometry import get_offset_point, project
from dev.demo.region.town_plans import TownPlan
from dev.demo.region.towns import TOWNS

FUEL_OPERATORS = ("Alpina", "Seetank", "Voltra", "Nordöl", "Rapido", "Tankwerk", "Orbis")
OPENING_HOURS = (
    *["24/7"] * 5,
    "Mo-Su 06:00-22:00",
    "Mo-Su 05:00-23:00",
    "Mo-Fr 06:00-22:00; Sa 07:00-22:00; Su 08:00-21:00",
    "Mo-Sa 07:00-20:00; Su,PH off",
    "Mo-Fr 07:00-12:00,13:30-19:00; Sa 08:00-13:00; Su,PH off",
    None,
)
INHABITANTS_PER_STATION = 6_400
CAMPSITE_COUNT = 40
CAMPSITE_NAMES = ("Camping {}", "Campingpark {}", "Feriencamp {}", "Naturcamping {}")
FACILITY_TAGS = (
    *("toilets", "shower", "drinking_water", "power_supply", "sanitary_dump_station"),
    *("washing_machine", "dog", "wheelchair", "swimming_pool", "playground"),
)
CHARGER_TOWN_NAMES = ("Allensbach", "Hagnau", "Heiden", "Salem", "Schwarzenberg")
SIGHTS = (
    ("Konstanzer Münster", "attraction", (47.6633, 9.1755)),
    ("Konzilgebäude", "attraction", (47.6610, 9.1785)),
    ("Rosgartenmuseum", "museum", (47.6595, 9.1740)),
    ("Burg Meersburg", "attraction", (47.6945, 9.2720)),
    ("Pfahlbaumuseum", "museum", (47.7275, 9.2300)),
    ("Zeppelin Museum", "museum", (47.6520, 9.4830)),
    ("Schloss Salem", "attraction", (47.7735, 9.2870)),
    ("Lindauer Hafen", "attraction", (47.5460, 9.6840)),
    ("Seebühne Bregenz", "attraction", (47.5035, 9.7380)),
    ("Pfänder", "viewpoint", (47.5070, 9.7800)),
    ("Stiftsbibliothek St. Gallen", "museum", (47.4228, 9.3765)),
    ("Mehlsack", "viewpoint", (47.7795, 9.6160)),
)


def build_town_fuel_stations(plan: TownPlan, streets: list[Way]) -> list[Node]:
    """Spread stations over the through roads among `streets`, in proportion to population."""
    random = Random(f"fuel {plan.town.name}")
    through_roads = [
        street
        for street in streets
        if street.tags["highway"] != "residential" and street.line.length > 150
    ]
    stations: list[Node] = []
    station_count = round(plan.town.population / INHABITANTS_PER_STATION)
    while len(stations) < station_count:
        (road,) = random.choices(through_roads, [road.line.length for road in through_roads])
        distance_m = random.uniform(0.1, 0.9) * road.line.length
        point = get_offset_point(road.line, distance_m, random.choice((-20, 20)))
        if all(point.distance(station.point) > 260 for station in stations):
            operator = random.choice(FUEL_OPERATORS)
            tags = _build_station_tags(operator, plan.town.name, random.choice(OPENING_HOURS))
            tags |= build_address_tags(plan, road.tags["name"], 100 + 2 * len(stations))
            stations.append(Node(point, tags))
    return stations


def build_motorway_fuel_stations(
    forecourts: list[tuple[str, Point]], geography: Geography
) -> list[Node]:
    stations = []
    for index, (name, point) in enumerate(forecourts):
        side_name = f"{name} {'West' if point.x < forecourts[index ^ 1][1].x else 'Ost'}"
        address_tags = {
            "addr:street": f"Raststätte {side_name}",
            "addr:country": geography.find_country_code(point),
        }
        stations.append(Node(point, _build_station_tags("Orbis", side_name, "24/7") | address_tags))
    return stations


def build_campsites(plans: list[TownPlan], geography: Geography, roads: list[Way]) -> list[Node]:
    """Put a campsite or motorhome pitch on the edge of the towns nearest to the lake."""
    random = Random("campsites")
    road_index = shapely.STRtree([road.line for road in roads])
    lakeside_plans = sorted(plans, key=lambda plan: plan.town.centre.distance(geography.lakes))
    campsites = []
    for index, plan in enumerate(lakeside_plans[:CAMPSITE_COUNT]):
        edge_point = plan.outline.boundary.interpolate(random.random(), normalized=True)
        road = roads[road_index.nearest(edge_point)]
        point = get_offset_point(road.line, road.line.project(edge_point), 25)
        is_pitch = index % 3 == 2
        name_format = "Wohnmobilstellplatz {}" if is_pitch else random.choice(CAMPSITE_NAMES)
        tags = {
            "tourism": "caravan_site" if is_pitch else "camp_site",
            "name": name_format.format(plan.town.name),
            "capacity": str(random.randrange(8, 40) if is_pitch else random.randrange(60, 320)),
            "caravans": "yes",
            "tents": "no" if is_pitch else "yes",
            "fee": "yes",
            "internet_access": random.choice(("wlan", "wlan", "no")),
            "website": f"https://camping-{index + 1}.example",
            "addr:city": plan.town.name,
            "addr:postcode": plan.town.postcode,
        }
        for facility_index, facility in enumerate(FACILITY_TAGS):
            probability = (0.7 if is_pitch else 1.1) - 0.08 * facility_index
            tags[facility] = "yes" if random.random() < probability else "no"
        campsites.append(Node(point, tags))
    return campsites


def build_chargers() -> list[Node]:
    tags = {
        "amenity": "charging_station",
        "operator": "Seestrom",
        "capacity": "2",
        "socket:type2": "2",
        "socket:type2:output": "22 kW",
    }
    return [
        Node(translate(TOWNS[name].centre, 45, 45), tags | {"name": f"Seestrom {name}"})
        for name in CHARGER_TOWN_NAMES
    ]


def build_sights() -> list[Node]:
    return [
        Node(project(position), {"tourism": kind, "name": name}) for name, kind, position in SIGHTS
    ]


def _build_station_tags(operator: str, location_name: str, opening_hours: str | None) -> Tags:
    tags = {"amenity": "fuel", "brand": operator, "name": f"{operator} {location_name}"}
    return tags | ({"opening_hours": opening_hours} if opening_hours else {})
