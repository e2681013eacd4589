"""Google's style rules for the two colour schemes. Both mute the map so that pins stand out."""

from typing import Any

from wayfill.basemap.provider import ColorScheme

type StyleRule = dict[str, Any]

BACKGROUND_COLORS: dict[ColorScheme, str] = {"light": "#F1F2F0", "dark": "#1A1F24"}


def build_rule(feature_type: str, element_type: str, **styler: str | int) -> StyleRule:
    return {"featureType": feature_type, "elementType": element_type, "stylers": [styler]}


HIDDEN_FEATURES = [
    build_rule("poi.business", "all", visibility="off"),
    build_rule("transit", "labels.icon", visibility="off"),
]

STYLE_RULES: dict[ColorScheme, list[StyleRule]] = {
    "light": [build_rule("all", "geometry", saturation=-25), *HIDDEN_FEATURES],
    "dark": [
        build_rule("all", "geometry", color=BACKGROUND_COLORS["dark"]),
        build_rule("all", "labels.text.fill", color="#AEB7BF"),
        build_rule("all", "labels.text.stroke", color="#121619"),
        build_rule("administrative.country", "geometry.stroke", color="#6B7580"),
        build_rule("poi.park", "geometry", color="#1B2B24"),
        build_rule("road", "geometry", color="#353C43"),
        build_rule("road.highway", "geometry", color="#505A64"),
        build_rule("water", "geometry", color="#0F2633"),
        *HIDDEN_FEATURES,
    ],
}
