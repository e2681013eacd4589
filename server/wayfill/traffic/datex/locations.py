"""Extracts WGS 84 geometry and the direction of travel from a DATEX II location."""

import re
from collections.abc import Iterable
from itertools import batched

from wayfill.feeds.errors import RecordError
from wayfill.feeds.readers.xml import XmlElement
from wayfill.traffic.datex.elements import find_element, find_elements, find_text, find_texts
from wayfill.traffic.locations import LngLat, RoadLocation, build_geometry, parse_lng_lat
from wayfill.traffic.records import parse_quantity

MEASURED_BEARING_TOLERANCE = 45
# A compass direction describes the road's general course, from which a bend may deviate.
COMPASS_BEARING_TOLERANCE = 70
COMPASS_BEARINGS = {
    "northBound": 0,
    "northEastBound": 45,
    "eastBound": 90,
    "southEastBound": 135,
    "southBound": 180,
    "southWestBound": 225,
    "westBound": 270,
    "northWestBound": 315,
}
DIRECTION_ELEMENTS = (
    *("tpegDirection", "tpegDirectionRoad", "alertCDirectionCoded", "alertCAffectedDirection"),
    *("directionBoundAtPoint", "directionBoundOnLinearSection", "directionAtPoint"),
    *("directionOnLinearSection", "directionRelativeAtPoint", "directionRelativeOnLinearSection"),
)
BOTH_DIRECTIONS = {"both", "bothWays", "allDirections"}
RAMP_CARRIAGEWAYS = {
    *("entrySlipRoad", "exitSlipRoad", "slipRoads", "connectingCarriageway"),
    *("parallelCarriageway", "serviceRoad", "leftHandFeederRoad", "rightHandFeederRoad"),
}
# Each entry names a line's container, and its points in the order of travel.
SPARSE_LINE_ELEMENTS = (
    ("linearByCoordinates", ("start", "intermediate", "end")),
    ("tpegLinearLocation", ("from", "to")),
    ("firstDirection", ("openlrCoordinate", "openlrCoordinates")),
    ("openlrLineLocationReference", ("openlrCoordinate", "openlrCoordinates")),
)
POINT_ELEMENTS = ("pointCoordinates", "locationForDisplay", "coordinatesForDisplay")
LATITUDE_FIRST_SYSTEMS = re.compile(r"4326|4258|4979|WGS.?84|ETRS.?89(?!.*(UTM|TM|LAEA|LCC))", re.I)
LONGITUDE_FIRST_SYSTEMS = re.compile(r"CRS:?84", re.I)


def parse_location(location: XmlElement | None) -> RoadLocation:
    """Use the most detailed geometry that `location` holds."""
    paths = [] if location is None else _read_paths(location)
    if location is None or not paths:
        raise RecordError("location has no WGS 84 coordinates")
    directions = find_texts(location, *DIRECTION_ELEMENTS)
    carriageways = set(find_texts(location, "carriageway"))
    bearing, bearing_tolerance = _read_bearing(location, directions)
    return RoadLocation(
        wkb=build_geometry(paths).wkb,
        bearing=bearing,
        bearing_tolerance=bearing_tolerance,
        is_bidirectional=not BOTH_DIRECTIONS.isdisjoint(directions),
        is_ramp=bool(carriageways) and carriageways <= RAMP_CARRIAGEWAYS,
    )


def read_road_name(location: XmlElement) -> str | None:
    if number := find_text(location, "roadNumber"):
        return re.sub(r"^([A-Z]+)0+(?=\d)", r"\1", number)
    for name in find_elements(location, "name"):
        if find_text(name, "tpegOtherPointDescriptorType") == "linkName":
            return find_text(name, "value")
    road_name = find_element(location, "roadName")
    return find_text(location, "roadName") or find_text(road_name, "value")


def _read_paths(location: XmlElement) -> list[list[LngLat]]:
    if lines := [_read_gml_line(line) for line in find_elements(location, "gmlLineString")]:
        return lines
    for container_name, point_names in SPARSE_LINE_ELEMENTS:
        paths = [
            _read_points(_order_points(container, point_names))
            for container in find_elements(location, container_name)
        ]
        if any(paths):
            return [path for path in paths if path]
    for name in POINT_ELEMENTS:
        if points := _read_points(find_elements(location, name)):
            return [[point] for point in points]
    return []


def _order_points(container: XmlElement, names: tuple[str, ...]) -> list[XmlElement]:
    return [point for name in names for point in find_elements(container, name)]


def _read_points(points: Iterable[XmlElement]) -> list[LngLat]:
    return [
        parse_lng_lat(latitude, find_text(point, "longitude"))
        for point in points
        if (latitude := find_text(point, "latitude"))
    ]


def _read_gml_line(line: XmlElement) -> list[LngLat]:
    system = line.get("srsName") or find_text(line, "srsName") or "WGS 84"
    is_longitude_first = LONGITUDE_FIRST_SYSTEMS.search(system) is not None
    if not (is_longitude_first or LATITUDE_FIRST_SYSTEMS.search(system)):
        raise RecordError("reference system is not WGS 84", system, "srsName")
    dimension = 3 if (line.get("srsDimension") or find_text(line, "srsDimension")) == "3" else 2
    values = (find_text(line, "posList") or "").split()
    if not values or len(values) % dimension:
        raise RecordError("posList is empty or ends with an incomplete position")
    return [
        parse_lng_lat(second, first) if is_longitude_first else parse_lng_lat(first, second)
        for first, second, *_ in batched(values, dimension)
    ]


def _read_bearing(
    location: XmlElement, directions: Iterable[str]
) -> tuple[float, float] | tuple[None, None]:
    bearing = parse_quantity(find_text(location, "bearing"), "bearing", 360)
    if bearing is not None:
        return bearing, MEASURED_BEARING_TOLERANCE
    for direction in directions:
        if direction in COMPASS_BEARINGS:
            return COMPASS_BEARINGS[direction], COMPASS_BEARING_TOLERANCE
    # OpenLR states the bearing at the junction before the point.
    bearing = parse_quantity(find_text(location, "openlrBearing"), "openlrBearing", 360)
    if bearing is None or find_text(location, "openlrOrientation") == "againstLineDirection":
        return None, None
    return bearing, COMPASS_BEARING_TOLERANCE
