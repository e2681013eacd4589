"""Maps OSM tags to tile layers, classes and the zoom at which a feature appears."""

from collections.abc import Mapping
from dataclasses import dataclass

type Tags = Mapping[str, str]


@dataclass(frozen=True)
class FeatureClass:
    layer: str
    kind: str
    min_zoom: int


def _index_classes(*rows: tuple[str, str, int, str]) -> dict[str, FeatureClass]:
    return {
        tag: FeatureClass(layer, kind, min_zoom)
        for layer, kind, min_zoom, tags in rows
        for tag in tags.split()
    }


POINT_CLASSES = _index_classes(
    ("place", "city", 4, "place=city"),
    ("place", "town", 8, "place=town"),
    ("place", "village", 10, "place=village"),
    ("place", "suburb", 12, "place=suburb place=quarter place=hamlet place=island"),
    ("place", "sight", 14, "tourism=attraction tourism=museum tourism=viewpoint"),
)
LINE_CLASSES = _index_classes(
    ("road", "motorway", 4, "highway=motorway highway=trunk"),
    ("road", "ramp", 11, "highway=motorway_link highway=trunk_link"),
    ("road", "primary", 7, "highway=primary"),
    ("road", "secondary", 9, "highway=secondary"),
    ("road", "tertiary", 10, "highway=tertiary"),
    ("road", "tertiary", 12, "highway=primary_link highway=secondary_link highway=tertiary_link"),
    ("road", "street", 11, "highway=unclassified highway=residential highway=living_street"),
    ("road", "service", 14, "highway=service highway=pedestrian"),
    ("road", "path", 14, "highway=footway highway=path highway=cycleway highway=track"),
    ("road", "rail", 11, "railway=rail"),
    ("road", "ferry", 9, "route=ferry"),
    ("waterway", "river", 8, "waterway=river waterway=canal"),
    ("waterway", "stream", 13, "waterway=stream"),
    ("border", "country", 0, "admin_level=2"),
    ("coastline", "coastline", 0, "natural=coastline"),
)
AREA_CLASSES = _index_classes(
    ("water", "water", 0, "natural=water waterway=riverbank landuse=reservoir"),
    ("land", "wood", 6, "landuse=forest natural=wood"),
    ("land", "park", 11, "leisure=park leisure=garden leisure=pitch landuse=cemetery"),
    ("land", "grass", 9, "landuse=meadow landuse=grass natural=grassland natural=scrub"),
    ("land", "grass", 9, "landuse=orchard landuse=vineyard"),
    ("land", "settlement", 7, "landuse=residential landuse=retail"),
    ("land", "industry", 11, "landuse=industrial landuse=commercial"),
)
BUILDING_CLASS = FeatureClass("building", "building", 14)
TAG_KEYS = {
    "building",
    *(tag.partition("=")[0] for tag in (*POINT_CLASSES, *LINE_CLASSES, *AREA_CLASSES)),
}


def classify_tags(tags: Tags, classes: Mapping[str, FeatureClass]) -> FeatureClass | None:
    for key, value in tags.items():
        if feature_class := classes.get(f"{key}={value}"):
            return feature_class
    return None
