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
        background="#ECEFE7",
        land={
            "grass": "#E0EBD5",
            "wood": "#CFE3C7",
            "settlement": "#EAE8E5",
            "industry": "#E2E1E6",
            "park": "#CDE7C6",
        },
        water="#ADD5EA",
        building="#DFDCD7",
        building_outline="#D0CCC6",
        border="#9E94AE",
        ferry="#74AACB",
        path="#B4BBAE",
        roads={
            "minor": ("#FFFFFF", "#CFD1CF"),
            "major": ("#FFFFFF", "#B4BABC"),
            "primary": ("#FDEDB8", "#D2B878"),
            "motorway": ("#F8CF7F", "#CF9F4C"),
        },
        place_text="#2F3940",
        minor_text="#59636C",
        water_text="#27597A",
        park_text="#396A41",
        halo="#FBFCFA",
    ),
    "dark": Palette(
        background="#1B2226",
        land={
            "grass": "#1C2626",
            "wood": "#1B2C27",
            "settlement": "#242A31",
            "industry": "#252932",
            "park": "#1D332A",
        },
        water="#12324A",
        building="#2C333B",
        building_outline="#363F48",
        border="#777090",
        ferry="#35627F",
        path="#46534F",
        roads={
            "minor": ("#3B454F", "#1A2025"),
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
