"""Fictional club sites and campsite ratings. The phone numbers are reserved for fiction."""

from datetime import datetime
from random import Random

from sqlalchemy import Connection, select

from dev.demo.extract import load_demo_region
from dev.demo.importing import format_csv, import_demo_text
from wayfill.camping.models import Campsite
from wayfill.club_sites.enums import ClubSiteKind

NAME_FORMATS = {
    ClubSiteKind.BRANCH: "Club Office {}",
    ClubSiteKind.TRAVEL_AGENCY: "Club Travel {}",
    ClubSiteKind.SAFETY_CENTRE: "Driving Safety Centre {}",
    ClubSiteKind.MOBILITY_PARTNER: "Autohilfe {}",
}
OPENING_HOURS = {
    ClubSiteKind.BRANCH: "Mo-Fr 09:00-18:00; Sa 09:00-13:00; PH off",
    ClubSiteKind.TRAVEL_AGENCY: "Mo-Fr 09:30-12:30,14:00-18:00; PH off",
    ClubSiteKind.SAFETY_CENTRE: "Tu-Su 08:00-17:00",
    ClubSiteKind.MOBILITY_PARTNER: "24/7",
}
TOWN_NAMES = {
    ClubSiteKind.BRANCH: ("Konstanz", "Friedrichshafen", "Singen", "Bregenz", "St. Gallen"),
    ClubSiteKind.TRAVEL_AGENCY: ("Konstanz", "Überlingen", "Ravensburg", "Dornbirn"),
    ClubSiteKind.SAFETY_CENTRE: ("Radolfzell", "Weinfelden", "Tettnang"),
    ClubSiteKind.MOBILITY_PARTNER: ("Kreuzlingen", "Meersburg", "Lindau", "Arbon", "Stockach"),
}
RATINGS = (2, 2.5, 3, 3.5, 3.5, 4, 4, 4.5, 4.5, 5)
UNRATED_INTERVAL = 4


def load_club_sites(connection: Connection, now: datetime) -> None:
    sites = [(kind, town) for kind, towns in TOWN_NAMES.items() for town in towns]
    rows = (_build_site_row(number, *site) for number, site in enumerate(sites, start=1))
    import_demo_text(connection, "club-sites", format_csv(rows), now)


def load_campsite_ratings(connection: Connection, now: datetime) -> None:
    campsites = connection.execute(select(Campsite.id, Campsite.name).order_by(Campsite.name))
    rows = (
        {"campsite_id": campsite.id, "rating": Random(campsite.name).choice(RATINGS)}
        for number, campsite in enumerate(campsites, start=1)
        if number % UNRATED_INTERVAL
    )
    import_demo_text(connection, "campsite-ratings", format_csv(rows), now)


def _build_site_row(number: int, kind: ClubSiteKind, town: str) -> dict[str, object]:
    (address,) = load_demo_region().sample_addresses(1, f"club site {kind}", town)
    return {
        "id": f"site-{number}",
        "kind": kind,
        "name": NAME_FORMATS[kind].format(town),
        "street": f"{address.tags['addr:street']} {address.tags['addr:housenumber']}",
        "postcode": address.tags["addr:postcode"],
        "city": town,
        "lat": f"{address.lat:.6f}",
        "lng": f"{address.lng:.6f}",
        "opening_hours": OPENING_HOURS[kind],
        "phone": f"+49 89 99998{number:03}",
        "email": f"site-{number}@club.example",
        "website": f"https://club.example/sites/{number}",
    }
