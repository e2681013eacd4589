"""The generated extract, and an index of its contents for the modules that add demo data."""

from dataclasses import dataclass
from functools import cache
from pathlib import Path
from random import Random

import shapely
from pydantic import TypeAdapter
from shapely import LineString, Point

from dev.cache import build_cached_directory, hash_files
from dev.demo.region.features import Area, Node, Tags
from dev.demo.region.generator import GeneratedRegion, generate_region
from dev.demo.region.geometry import LatLng, project, slice_line, unproject
from dev.demo.region.osm_writer import write_extract

EXTRACT_FILE_NAME = "lake-constance.osm.pbf"
INDEX_FILE_NAME = "index.json"


@dataclass(frozen=True)
class DemoPlace:
    lat: float
    lng: float
    tags: Tags


@dataclass(frozen=True)
class DemoRegion:
    fuel_stations: list[DemoPlace]
    campsites: list[DemoPlace]
    # Buildings tagged addr:street, addr:housenumber, addr:postcode, addr:city and addr:country.
    addresses: list[DemoPlace]
    # Both directions of travel of each numbered road, by reference.
    road_lines: dict[str, tuple[list[LatLng], list[LatLng]]]

    def sample_addresses(self, count: int, seed: str, town: str | None = None) -> list[DemoPlace]:
        """Return `count` distinct addresses. The same `seed` always gives the same ones."""
        candidates = [place for place in self.addresses if town in (None, place.tags["addr:city"])]
        return Random(seed).sample(candidates, count)

    def get_road_section(self, ref: str, start: LatLng, end: LatLng) -> list[LatLng]:
        """Return the part of road `ref` that is driven from near `start` to near `end`."""
        for positions in self.road_lines[ref]:
            line = LineString([project(position) for position in positions])
            start_m, end_m = line.project(project(start)), line.project(project(end))
            if start_m < end_m:
                return _unproject_line(slice_line(line, start_m, end_m))
        raise ValueError(f"start {start} and end {end} are the same point of road {ref}")


def build_demo_extract() -> Path:
    """Return the path of the demo extract, generating it if its source code has changed."""
    source_paths = sorted(Path(__file__).with_name("region").glob("*.*"))
    digest = hash_files([Path(__file__), *source_paths])
    return build_cached_directory(f"demo-region-{digest}", _write_region) / EXTRACT_FILE_NAME


@cache
def load_demo_region() -> DemoRegion:
    index_path = build_demo_extract().with_name(INDEX_FILE_NAME)
    return TypeAdapter(DemoRegion).validate_json(index_path.read_bytes())


def _write_region(output_directory: Path) -> None:
    generated = generate_region()
    write_extract(generated.features, output_directory / EXTRACT_FILE_NAME)
    index_json = TypeAdapter(DemoRegion).dump_json(_build_index(generated))
    (output_directory / INDEX_FILE_NAME).write_bytes(index_json)


def _build_index(generated: GeneratedRegion) -> DemoRegion:
    nodes = [
        _build_place(feature.point, feature.tags)
        for feature in generated.features
        if isinstance(feature, Node)
    ]
    return DemoRegion(
        fuel_stations=[node for node in nodes if node.tags.get("amenity") == "fuel"],
        campsites=[
            node for node in nodes if node.tags.get("tourism") in ("camp_site", "caravan_site")
        ],
        addresses=[
            _build_place(feature.polygon.centroid, feature.tags)
            for feature in generated.features
            if isinstance(feature, Area) and "addr:housenumber" in feature.tags
        ],
        road_lines={
            ref: (_unproject_line(forward), _unproject_line(backward))
            for ref, (forward, backward) in generated.road_lines.items()
        },
    )


def _build_place(point: Point, tags: Tags) -> DemoPlace:
    return DemoPlace(*unproject(point.x, point.y), tags)


def _unproject_line(line: LineString) -> list[LatLng]:
    return [unproject(x, y) for x, y in shapely.get_coordinates(line).tolist()]
