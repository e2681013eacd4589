"""What a domain needs to take its objects from an OpenStreetMap extract."""

from collections.abc import Callable, Collection, Iterable, Mapping
from dataclasses import dataclass

from shapely import LineString, Point
from shapely.geometry.base import BaseGeometry

from wayfill.feeds.formats import ImportTarget
from wayfill.feeds.records import ParsedItem


@dataclass(frozen=True, slots=True)
class OsmFeature:
    id: str
    """`osm:n1`, `osm:w1` or `osm:r1`: the same in every extract."""
    tags: Mapping[str, str]
    geometry: BaseGeometry
    """Point for a node, LineString for a way (closed or not), MultiPolygon for a relation."""

    def get_position(self) -> tuple[float, float]:
        """Return `(lat, lng)`: the node, the midpoint of an open way or the centre of an area."""
        geometry = self.geometry
        if isinstance(geometry, Point):
            point = geometry
        elif isinstance(geometry, LineString):
            is_area = geometry.is_closed
            point = geometry.centroid if is_area else geometry.interpolate(0.5, normalized=True)
        else:
            point = geometry.point_on_surface()
        return round(point.y, 7), round(point.x, 7)


@dataclass(frozen=True, kw_only=True)
class OsmStep:
    tags: Mapping[str, Collection[str] | None]
    """Selects features with any of these keys and one of its values; None accepts any value."""
    parse: Callable[[OsmFeature], Iterable[ParsedItem]]
    target: ImportTarget

    def matches(self, tags: Mapping[str, str]) -> bool:
        return any(
            key in tags and (values is None or tags[key] in values)
            for key, values in self.tags.items()
        )
