"""Assembles the region's features."""

from dataclasses import dataclass

import shapely
from shapely import LineString

from dev.demo.region import countryside, main_roads, road_sections, sites
from dev.demo.region.buildings import build_buildings
from dev.demo.region.features import Feature, Way
from dev.demo.region.geography import build_geography
from dev.demo.region.motorways import build_motorways
from dev.demo.region.topology import connect_ways
from dev.demo.region.town_plans import TownPlan, build_town_plans
from dev.demo.region.towns import build_place_node

STREET_CLASSES = {"primary", "secondary", "tertiary", "residential"}


@dataclass(frozen=True)
class GeneratedRegion:
    features: list[Feature]
    # Both directions of travel of each numbered road, by reference.
    road_lines: dict[str, tuple[LineString, LineString]]


def generate_region() -> GeneratedRegion:
    geography = build_geography()
    through_roads = main_roads.build_main_roads(geography)
    motorways = build_motorways(through_roads, geography)
    plans = build_town_plans(geography, through_roads, motorways.ways)
    built_up_area = shapely.union_all([plan.outline for plan in plans])

    roads = road_sections.insert_special_sections(
        [
            section
            for road in through_roads
            for section in road_sections.split_at_town_limits(road, plans, geography)
        ]
    )
    roads += motorways.ways
    roads += countryside.build_farm_lanes(geography, built_up_area, roads)
    roads += [street for plan in plans for street in plan.streets]
    roads += [main_roads.build_ferry(), *main_roads.build_lakeside_path(geography)]
    roads = connect_ways(road_sections.insert_roundabouts(roads))

    streets = [road for road in roads if road.tags.get("highway") in STREET_CLASSES]
    features: list[Feature] = [
        *geography.features,
        *roads,
        *motorways.exits,
        *countryside.build_land_cover(geography, built_up_area),
        *sites.build_motorway_fuel_stations(motorways.forecourts, geography),
        *sites.build_campsites(plans, geography, streets),
        *sites.build_chargers(),
        *sites.build_sights(),
    ]
    for plan in plans:
        features += _build_town_features(plan, roads)

    road_lines = {
        road.tags["ref"]: (road.line, road.line.reverse())
        for road in through_roads
        if "ref" in road.tags
    }
    return GeneratedRegion(features, road_lines | motorways.carriageways)


def _build_town_features(plan: TownPlan, roads: list[Way]) -> list[Feature]:
    shapely.prepare(plan.outline)
    local_roads = [road for road in roads if plan.outline.intersects(road.line)]
    streets = [
        road
        for road in local_roads
        if road.tags.get("highway") in STREET_CLASSES
        and "name" in road.tags
        and plan.outline.intersection(road.line).length > road.line.length / 2
    ]
    stations = sites.build_town_fuel_stations(plan, streets)
    obstacles = shapely.STRtree(
        [
            *(road.line for road in local_roads),
            *(park.polygon for park in plan.parks),
            *(station.point.buffer(8) for station in stations),
        ]
    )
    buildings = build_buildings(plan, streets, obstacles)
    return [build_place_node(plan.town), *plan.land_use, *plan.parks, *stations, *buildings]
