"""Which OSM tags are searchable, and how important their features are on a scale from 0 to 1."""

from collections.abc import Collection
from typing import NamedTuple

from wayfill.search.schemas import SearchCategory as Category

MUNICIPALITY_ADMIN_LEVEL = "8"

ALTERNATIVE_NAME_KEYS = (
    "alt_name",
    "short_name",
    "official_name",
    "iata",
    *(f"name:{language}" for language in ("en", "de", "fr", "es", "pt", "it")),
)


class SettlementType(NamedTuple):
    importance: float
    radius_m: float | None
    """None for parts of a town, which never give an address its town."""


SETTLEMENT_TYPES = {
    "city": SettlementType(0.85, 8000),
    "town": SettlementType(0.65, 3000),
    "village": SettlementType(0.45, 1500),
    "suburb": SettlementType(0.4, None),
    "hamlet": SettlementType(0.3, 400),
    "quarter": SettlementType(0.3, None),
    "neighbourhood": SettlementType(0.2, None),
}

STREET_IMPORTANCE = {
    **dict.fromkeys(("trunk", "primary", "secondary", "pedestrian"), 0.25),
    **dict.fromkeys(("motorway", "tertiary", "unclassified", "residential", "living_street"), 0.2),
    **dict.fromkeys(("service", "track", "footway", "path", "cycleway"), 0.1),
}

SIGHT_CATEGORIES = {
    "historic": {
        **dict.fromkeys(("castle", "fort", "ruins", "manor"), Category.CASTLE),
        **dict.fromkeys(("monument", "archaeological_site", "city_gate"), Category.MONUMENT),
    },
    "amenity": dict.fromkeys(("place_of_worship", "monastery"), Category.PLACE_OF_WORSHIP),
    "tourism": {
        **dict.fromkeys(("attraction", "zoo", "aquarium", "theme_park"), Category.ATTRACTION),
        **dict.fromkeys(("museum", "gallery"), Category.MUSEUM),
        "viewpoint": Category.VIEWPOINT,
    },
    "leisure": {"park": Category.PARK},
}

AMENITY_CATEGORIES = {
    "aeroway": {"aerodrome": Category.AIRPORT},
    "railway": dict.fromkeys(("station", "halt"), Category.RAILWAY_STATION),
    "tourism": dict.fromkeys(("hotel", "guest_house", "hostel", "motel"), Category.HOTEL),
    "amenity": {
        "ferry_terminal": Category.FERRY_TERMINAL,
        "hospital": Category.HOSPITAL,
        "parking": Category.PARKING,
        **dict.fromkeys(("restaurant", "cafe", "fast_food"), Category.RESTAURANT),
        **dict.fromkeys(("theatre", "cinema", "townhall", "university"), Category.VENUE),
    },
    "leisure": {"stadium": Category.VENUE},
    "shop": dict.fromkeys(("supermarket", "mall", "department_store"), Category.SHOP),
}

CATEGORY_IMPORTANCE = {
    Category.AIRPORT: 0.5,
    Category.CASTLE: 0.4,
    Category.ATTRACTION: 0.35,
    Category.MUSEUM: 0.35,
    Category.RAILWAY_STATION: 0.3,
    Category.FERRY_TERMINAL: 0.3,
    Category.HOSPITAL: 0.3,
    Category.MONUMENT: 0.25,
    Category.VIEWPOINT: 0.2,
}

SEARCHABLE_TAGS: dict[str, Collection[str] | None] = {
    "addr:housenumber": None,
    "admin_level": {MUNICIPALITY_ADMIN_LEVEL},
    "highway": STREET_IMPORTANCE,
    "place": SETTLEMENT_TYPES,
    **{
        key: {*SIGHT_CATEGORIES.get(key, ()), *AMENITY_CATEGORIES.get(key, ())}
        for key in (*SIGHT_CATEGORIES, *AMENITY_CATEGORIES)
    },
}
