"""One route request to Valhalla, and its protobuf encoding."""

from dataclasses import dataclass, replace
from enum import Enum, auto

import numpy as np

from wayfill.routing.geometry import compute_bearings
from wayfill.routing.valhalla import messages_pb2 as messages
from wayfill.schemas import Language

type LngLat = tuple[float, float]

MAX_STOP_DISTANCE_M = 2000
# Without a cutoff, a blocked point on a road that the vehicle may not use would block the nearest
# road that it may use.
BLOCKED_POINT_CUTOFF_M = 3
MIN_BLOCKING_COST_FACTOR = 3
LOCALES: dict[Language, str] = {
    "en": "en-GB",
    "de": "de-DE",
    "fr": "fr-FR",
    "es": "es-ES",
    "pt": "pt-PT",
    "it": "it-IT",
}


class Objective(Enum):
    TIME = auto()
    DISTANCE = auto()
    ENERGY = auto()


@dataclass(frozen=True)
class EngineStop:
    """A stop. `may_snap_to_excluded_road` suits a vehicle that already stands on such a road."""

    position: LngLat
    name: str = ""
    heading: int | None = None
    may_snap_to_excluded_road: bool = False
    is_in_avoided_vignette_country: bool = False


@dataclass(frozen=True)
class CostFactorLine:
    """A line that lies exactly on graph edges, whose cost is multiplied by `factor`."""

    coordinates: tuple[LngLat, ...]
    factor: float


@dataclass(frozen=True)
class BlockedDirection:
    """Blocks the road at `position` only for traffic that travels towards `heading`."""

    position: LngLat
    heading: int


@dataclass(frozen=True)
class EngineQuery:
    stops: tuple[EngineStop, ...]
    costing: messages.CostingType
    language: Language = "en"
    uses_miles: bool = False
    objective: Objective = Objective.TIME
    alternate_count: int = 0
    top_speed_kmh: float | None = None
    height_m: float | None = None
    weight_t: float | None = None
    excludes_ferries: bool = False
    excludes_tunnels: bool = False
    excludes_tolls: bool = False
    excludes_motorways: bool = False
    blocked_points: frozenset[LngLat] = frozenset()
    blocked_directions: frozenset[BlockedDirection] = frozenset()
    cost_factor_lines: tuple[CostFactorLine, ...] = ()


def block_penalised_lines(query: EngineQuery) -> EngineQuery:
    """Approximate the cost factor lines, for when the engine fails to walk one of them."""
    blocked_directions = set(query.blocked_directions)
    for line in query.cost_factor_lines:
        if line.factor >= MIN_BLOCKING_COST_FACTOR:
            middle = len(line.coordinates) // 2
            ends = np.array(line.coordinates[middle - 1 : middle + 1])
            lng, lat = ends.mean(axis=0).tolist()
            heading = round(compute_bearings(ends[:1], ends[1:]).item()) % 360
            blocked_directions.add(BlockedDirection((lng, lat), heading))
    return replace(query, cost_factor_lines=(), blocked_directions=frozenset(blocked_directions))


def encode_query(query: EngineQuery) -> bytes:
    costing = messages.Costing(type=query.costing, options=build_costing_options(query))
    options = messages.Options(
        format=messages.Options.PBF,
        pbf_field_selector=messages.FieldSelector(trip=True, directions=True),
        language=LOCALES[query.language],
        units=messages.Options.MILES if query.uses_miles else messages.Options.KILOMETERS,
        costing_type=query.costing,
        costings={query.costing: costing},
        locations=[build_stop_location(stop, query) for stop in query.stops],
        exclude_locations=[
            *map(build_blocked_location, query.blocked_points),
            *(
                build_blocked_location(each.position, each.heading)
                for each in query.blocked_directions
            ),
        ],
        cost_factor_lines=map(build_cost_factor_line, query.cost_factor_lines),
        alternates=query.alternate_count,
        turn_lanes=True,
    )
    return messages.Api(options=options).SerializeToString()


def build_costing_options(query: EngineQuery) -> messages.CostingOptions:
    options = messages.CostingOptions(
        shortest=query.objective is Objective.DISTANCE,
        top_speed=query.top_speed_kmh,
        height=query.height_m,
        weight=query.weight_t,
        exclude_ferries=query.excludes_ferries,
        exclude_tunnels=query.excludes_tunnels,
        exclude_tolls=query.excludes_tolls,
        exclude_highways=query.excludes_motorways,
    )
    if query.objective is Objective.ENERGY:
        # Trades time against distance and against the roads where drag dominates consumption.
        options.use_distance = 0.5
        options.use_highways = 0.3
    return options


def build_lat_lng(position: LngLat) -> messages.LatLng:
    return messages.LatLng(lng=position[0], lat=position[1])


def build_stop_location(stop: EngineStop, query: EngineQuery) -> messages.Location:
    location = messages.Location(
        ll=build_lat_lng(stop.position),
        name=stop.name,
        heading=stop.heading,
        search_cutoff=MAX_STOP_DISTANCE_M,
    )
    if not stop.may_snap_to_excluded_road:
        search_filter = location.search_filter
        search_filter.exclude_ferry = query.excludes_ferries
        search_filter.exclude_tunnel = query.excludes_tunnels
        search_filter.exclude_toll = query.excludes_tolls or stop.is_in_avoided_vignette_country
        search_filter.exclude_restricted = query.height_m is not None or query.weight_t is not None
        if query.excludes_motorways or stop.is_in_avoided_vignette_country:
            search_filter.max_road_class = messages.TRUNK
    return location


def build_blocked_location(position: LngLat, heading: int | None = None) -> messages.Location:
    # Snapping to a node would block every road that meets there.
    return messages.Location(
        ll=build_lat_lng(position),
        heading=heading,
        search_cutoff=BLOCKED_POINT_CUTOFF_M,
        node_snap_tolerance=0,
        minimum_reachability=0,
    )


def build_cost_factor_line(line: CostFactorLine) -> messages.CostFactorLine:
    shape = [messages.Location(ll=build_lat_lng(position)) for position in line.coordinates]
    return messages.CostFactorLine(shape=shape, cost_factor=line.factor)
