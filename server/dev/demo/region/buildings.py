"""Buildings along a town's streets, some of them with an address."""

import math
from collections import Counter
from random import Random

import numpy as np
import shapely
from shapely import Polygon

from dev.demo.region.features import Area, Tags, Way
from dev.demo.region.geometry import get_heading
from dev.demo.region.town_plans import TownPlan

PLOT_WIDTH_M = 30
SETBACK_M = 9
UNIT_SQUARE = np.array([(-0.5, -0.5), (0.5, -0.5), (0.5, 0.5), (-0.5, 0.5)])
# Numbering only some buildings keeps the search index, and so the import, small.
ADDRESS_INTERVAL = 6


def build_buildings(plan: TownPlan, streets: list[Way], obstacles: shapely.STRtree) -> list[Area]:
    """Line `streets` with buildings that touch neither `obstacles` nor each other."""
    random = Random(f"buildings {plan.town.name}")
    candidates = [
        (street.tags["name"], footprint)
        for street in streets
        for footprint in _build_footprints(plan, street, random)
    ]
    footprints = np.array([footprint for _, footprint in candidates], dtype=object)
    rejected = set(obstacles.query(footprints, "dwithin", SETBACK_M - 2)[0])
    rejected |= set(np.flatnonzero(~shapely.contains(plan.outline, footprints)))
    for first, second in shapely.STRtree(footprints).query(footprints, "intersects").T:
        if first < second and first not in rejected:
            rejected.add(second)

    buildings = []
    building_counts: Counter[str] = Counter()
    for index, (street_name, footprint) in enumerate(candidates):
        if index in rejected:
            continue
        tags = {"building": "yes"}
        address_index, remainder = divmod(building_counts[street_name], ADDRESS_INTERVAL)
        if remainder == 0:
            tags |= build_address_tags(plan, street_name, address_index + 1)
        building_counts[street_name] += 1
        buildings.append(Area(footprint, tags))
    return buildings


def build_address_tags(plan: TownPlan, street_name: str, house_number: int) -> Tags:
    return {
        "addr:street": street_name,
        "addr:housenumber": str(house_number),
        "addr:postcode": plan.town.postcode,
        "addr:city": plan.town.name,
        "addr:country": plan.country_code,
    }


def _build_footprints(plan: TownPlan, street: Way, random: Random) -> list[Polygon]:
    footprints = []
    for distance_m in np.arange(PLOT_WIDTH_M / 2, street.line.length, PLOT_WIDTH_M):
        kerb = street.line.interpolate(distance_m)
        heading = get_heading(street.line, distance_m)
        cosine, sine = math.cos(heading), math.sin(heading)
        rotation, origin = np.array([(cosine, sine), (-sine, cosine)]), (kerb.x, kerb.y)
        radius_m = kerb.distance(plan.town.centre)
        density = 1 - min(radius_m / (plan.town.radius_m * 1.3), 1)
        for side in (1, -1):
            if random.random() > 0.65 + 0.6 * density:
                continue
            width_m = min(random.uniform(11, 19) + 20 * density, PLOT_WIDTH_M - 1.5)
            depth_m = random.uniform(9, 15) + 10 * density
            offset_m = SETBACK_M + depth_m / 2 + random.uniform(0, 5) * (1 - density)
            corners = (UNIT_SQUARE * (width_m, depth_m) + (0, offset_m)) * side
            footprints.append(Polygon(corners @ rotation + origin))
    return footprints
