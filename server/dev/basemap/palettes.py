"""Basemap colours. They are muted, so that pins and route lines stand out."""

from dataclasses import dataclass

from wayfill.basemap.provider import ColorScheme


@dataclass(frozen=True, kw_only=True)
class Palette:
    background: str
    land: dict[str, str]
    water: str
    building: str
    building_outline: str
    border: str
    ferry: str
    path: str
    # Fill and casing colour by road tier.
    roads: dict[str, tuple[str, str]]
    place_text: str
    minor_text: str
    water_text: str
    park_text: str
    halo: str


PALETTES: dict[ColorScheme, Palette] = {
    "light": Palette(
        background="#EFF2EA",
        land={
            "grass": "#E4EEDA",
            "wood": "#D3E6CC",
            "settlement": "#EFEEEB",
            "industry": "#E8E7EA",
            "park": "#CDE7C6",
        },
        water="#ADD5EA",
        building="#E3E1DD",
        building_outline="#D7D4CF",
        border="#9E94AE",
        ferry="#5E9CC2",
        path="#B4BBAE",
        roads={
            "minor": ("#FFFFFF", "#D8D9D6"),
            "major": ("#FFFFFF", "#C3C7C8"),
            "primary": ("#FEF1C7", "#DFCB98"),
            "motorway": ("#F9D58F", "#D9AE62"),
        },
        place_text="#2F3940",
        minor_text="#646E77",
        water_text="#36708F",
        park_text="#43744A",
        halo="#FBFCFA",
    ),
    "dark": Palette(
        background="#1B2226",
        land={
            "grass": "#1C2626",
            "wood": "#1B2C27",
            "settlement": "#21272D",
            "industry": "#252932",
            "park": "#1D332A",
        },
        water="#112C40",
        building="#2A3138",
        building_outline="#313941",
        border="#777090",
        ferry="#3F7294",
        path="#46534F",
        roads={
            "minor": ("#38424B", "#1A2025"),
            "major": ("#48545F", "#181D22"),
            "primary": ("#5A6671", "#161B1F"),
            "motorway": ("#7D7460", "#161B1F"),
        },
        place_text="#D3DAE0",
        minor_text="#9BA6B0",
        water_text="#6C9FBF",
        park_text="#7BAA88",
        halo="#161B1F",
    ),
}
