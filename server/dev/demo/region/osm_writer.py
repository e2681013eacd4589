"""Assigns OSM ids to features and writes them as an extract."""

from collections.abc import Iterable
from pathlib import Path

import osmium
import shapely
from osmium.osm import mutable
from shapely import LineString

from dev.demo.region.features import Area, Feature, Node, Tags, Way
from dev.demo.region.geometry import unproject
from dev.demo.region.topology import Vertex, round_vertex


def write_extract(features: Iterable[Feature], path: Path) -> None:
    elements = _Elements()
    for feature in features:
        match feature:
            case Node(point, tags):
                elements.node_tags[elements.add_node(point.x, point.y)] = tags
            case Way(line, tags):
                elements.add_way(line, tags)
            case Area():
                elements.add_area(feature)

    with osmium.SimpleWriter(path) as writer:
        for vertex, node_id in elements.node_ids.items():
            lat, lng = unproject(*vertex)
            node_tags = elements.node_tags.get(node_id, {})
            writer.add_node(mutable.Node(id=node_id, location=(lng, lat), tags=node_tags))
        for way in elements.ways:
            writer.add_way(way)
        for relation in elements.relations:
            writer.add_relation(relation)


class _Elements:
    def __init__(self) -> None:
        self.node_ids: dict[Vertex, int] = {}
        self.node_tags: dict[int, Tags] = {}
        self.ways: list[mutable.Way] = []
        self.relations: list[mutable.Relation] = []

    def add_node(self, x: float, y: float) -> int:
        return self.node_ids.setdefault(round_vertex(x, y), len(self.node_ids) + 1)

    def add_way(self, line: LineString, tags: Tags) -> int:
        node_ids = [self.add_node(x, y) for x, y in shapely.get_coordinates(line).tolist()]
        self.ways.append(mutable.Way(id=len(self.ways) + 1, nodes=node_ids, tags=tags))
        return len(self.ways)

    def add_area(self, area: Area) -> None:
        is_boundary = "boundary" in area.tags
        if not is_boundary and not area.polygon.interiors:
            self.add_way(area.polygon.exterior, area.tags)
            return
        members = [("w", self.add_way(area.polygon.exterior, {}), "outer")]
        members += [("w", self.add_way(ring, {}), "inner") for ring in area.polygon.interiors]
        tags = {"type": "boundary" if is_boundary else "multipolygon", **area.tags}
        self.relations.append(
            mutable.Relation(id=len(self.relations) + 1, members=members, tags=tags)
        )
