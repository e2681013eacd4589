"""Tagged geometries, the generator's intermediate form before OSM ids are assigned."""

from dataclasses import dataclass

from shapely import LineString, Point, Polygon

type Tags = dict[str, str]


@dataclass(frozen=True)
class Node:
    point: Point
    tags: Tags


@dataclass(frozen=True)
class Way:
    line: LineString
    tags: Tags
    # A grade-separated way joins others at end points only, not where it crosses them.
    is_grade_separated: bool = False


@dataclass(frozen=True)
class Area:
    polygon: Polygon
    tags: Tags


type Feature = Node | Way | Area
