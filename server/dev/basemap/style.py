"""The MapLibre style of the local basemap. The app supplies the font files."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from dev.basemap.palettes import PALETTES, Palette
from wayfill.basemap.provider import ColorScheme

type Layer = dict[str, Any]
type Expression = list[Any]

SOURCE_ID = "basemap"
MAX_TILE_ZOOM = 14
ROUND_LINE = {"line-cap": "round", "line-join": "round"}


@dataclass(frozen=True)
class RoadStyle:
    tier: str
    # Fill width in points by zoom.
    widths: dict[int, float]


# In drawing order.
ROAD_STYLES = {
    "service": RoadStyle("minor", {14: 0.8, 16: 3.5, 19: 18}),
    "street": RoadStyle("minor", {11: 0.4, 13: 1.4, 14: 2.4, 16: 7.5, 19: 42}),
    "tertiary": RoadStyle("major", {10: 0.7, 12: 1.9, 14: 3.8, 16: 10, 19: 50}),
    "ramp": RoadStyle("motorway", {11: 0.5, 14: 2.5, 16: 7, 19: 36}),
    "secondary": RoadStyle("major", {9: 0.8, 12: 2.4, 14: 5, 16: 12, 19: 56}),
    "primary": RoadStyle("primary", {7: 0.5, 9: 1.3, 12: 3, 14: 6, 16: 13, 19: 62}),
    "motorway": RoadStyle("motorway", {5: 0.6, 9: 2, 12: 3.4, 14: 5.5, 16: 13, 19: 66}),
}
CASING_WIDTHS = {9: 0.45, 13: 0.7, 16: 1.1}
MINOR_CASING_WIDTHS = {11: 0.1, 13: 0.45, 16: 1.0}
SETTLEMENT_KINDS = ("village", "town", "city")


def build_style(scheme: ColorScheme, tile_url_template: str) -> dict[str, Any]:
    palette = PALETTES[scheme]
    source = {"type": "vector", "tiles": [tile_url_template], "maxzoom": MAX_TILE_ZOOM}
    background = {
        "id": "basemap-background",
        "type": "background",
        "paint": {"background-color": palette.background},
    }
    return {
        "version": 8,
        "sources": {SOURCE_ID: source},
        "layers": [
            background,
            *_build_area_layers(palette),
            *_build_line_layers(palette),
            *_build_label_layers(palette),
        ],
    }


def _build_area_layers(palette: Palette) -> list[Layer]:
    river_width = _interpolate_by_zoom({8: 0.6, 12: 2, 16: 16, 19: 90})
    land_opacity = _interpolate_by_zoom({7: 0.45, 11: 1})
    building_paint = {
        "fill-color": palette.building,
        "fill-outline-color": palette.building_outline,
        "fill-opacity": _interpolate_by_zoom({14: 0, 14.6: 1}),
    }
    return [
        *(
            _build_layer("fill", "land", kind, {"fill-color": color, "fill-opacity": land_opacity})
            for kind, color in palette.land.items()
        ),
        _build_layer("line", "waterway", "stream", {"line-color": palette.water}),
        _build_layer(
            "line", "waterway", "river", {"line-color": palette.water, "line-width": river_width}
        ),
        _build_layer("fill", "water", "water", {"fill-color": palette.water}),
        _build_layer("fill", "building", "building", building_paint),
    ]


def _build_line_layers(palette: Palette) -> list[Layer]:
    def build_dashed_layer(source_layer: str, kind: str, color: str, dashes: list[float]) -> Layer:
        width = _interpolate_by_zoom({8: 0.9, 14: 1.2, 18: 2.4})
        paint = {"line-color": color, "line-width": width, "line-dasharray": dashes}
        return _build_layer("line", source_layer, kind, paint)

    casings, fills = [], []
    opacity = ["case", ["get", "is_tunnel"], 0.4, 1]
    for kind, road in ROAD_STYLES.items():
        fill_color, casing_color = palette.roads[road.tier]
        width = _interpolate_by_zoom(road.widths)
        casing_paint = {
            "line-color": casing_color,
            "line-gap-width": width,
            "line-width": _interpolate_by_zoom(
                MINOR_CASING_WIDTHS if road.tier == "minor" else CASING_WIDTHS
            ),
            "line-opacity": opacity,
        }
        fill_paint = {"line-color": fill_color, "line-width": width, "line-opacity": opacity}
        casing = _build_layer("line", "road", kind, casing_paint, ROUND_LINE)
        casings.append(casing | {"id": f"{casing['id']}-casing"})
        fills.append(_build_layer("line", "road", kind, fill_paint, ROUND_LINE))
    return [
        build_dashed_layer("border", "country", palette.border, [4, 2, 1, 2]),
        build_dashed_layer("road", "ferry", palette.ferry, [3, 2.5]),
        build_dashed_layer("road", "path", palette.path, [2, 1.5]),
        build_dashed_layer("road", "rail", palette.path, [8, 1]),
        *casings,
        *fills,
    ]


def _build_label_layers(palette: Palette) -> list[Layer]:
    """Return the label layers in ascending priority: later layers win collisions."""

    def build_label(
        source_layer: str,
        kind: str,
        color: str,
        font: str,
        sizes: dict[int, float],
        min_zoom: float = 0,
    ) -> Layer:
        layout: dict[str, Any] = {
            "text-field": ["coalesce", ["get", "name"], ["get", "ref"], ""],
            "text-font": [f"Inter {font}"],
            "text-size": _interpolate_by_zoom(sizes),
        }
        if source_layer == "place":
            sort_key = ["-", ["get", "population"]]
            layout |= {"symbol-sort-key": sort_key, "text-max-width": 7, "text-padding": 8}
        else:
            layout |= {"symbol-placement": "line", "symbol-spacing": 320, "text-max-angle": 30}
        halo = palette.water if kind in ("water", "ferry") else palette.halo
        paint = {"text-color": color, "text-halo-color": halo, "text-halo-width": 1.3}
        zoom_range = {"minzoom": min_zoom, "maxzoom": 14.8 if kind in SETTLEMENT_KINDS else 24}
        return _build_layer("symbol", source_layer, kind, paint, layout) | zoom_range

    street_sizes: dict[int, float] = {13: 10, 18: 13}
    return [
        build_label("waterway", "river", palette.water_text, "Regular", street_sizes, 12),
        build_label("road", "ferry", palette.water_text, "Regular", street_sizes, 12),
        build_label("road", "street", palette.minor_text, "Regular", street_sizes, 14.3),
        build_label("road", "tertiary", palette.minor_text, "Regular", street_sizes, 13.3),
        build_label("road", "secondary", palette.minor_text, "Medium", street_sizes, 13),
        build_label("road", "primary", palette.minor_text, "Medium", street_sizes, 12),
        build_label("road", "motorway", palette.minor_text, "SemiBold", street_sizes, 10),
        build_label("place", "park", palette.park_text, "Medium", {14: 11, 18: 13}, 14),
        build_label("place", "sight", palette.minor_text, "Medium", {15: 11, 18: 13}, 15),
        build_label("place", "water", palette.water_text, "Medium", {8: 12, 13: 16}),
        build_label("place", "suburb", palette.minor_text, "Medium", {12: 11, 16: 14}),
        build_label("place", "village", palette.minor_text, "Medium", {10: 11, 15: 15}),
        build_label("place", "town", palette.place_text, "Medium", {8: 10.5, 14: 17}),
        build_label("place", "city", palette.place_text, "SemiBold", {6: 11, 9: 14, 14: 20}),
    ]


def _build_layer(
    layer_type: str,
    source_layer: str,
    kind: str,
    paint: dict[str, Any],
    layout: dict[str, Any] | None = None,
) -> Layer:
    return {
        "id": f"basemap-{source_layer}-{kind}-{layer_type}",
        "type": layer_type,
        "source": SOURCE_ID,
        "source-layer": source_layer,
        "filter": ["==", ["get", "kind"], kind],
        "paint": paint,
        "layout": layout or {},
    }


def _interpolate_by_zoom(values_by_zoom: Mapping[Any, float]) -> Expression:
    stops = [item for stop in values_by_zoom.items() for item in stop]
    return ["interpolate", ["exponential", 1.4], ["zoom"], *stops]
