"""`club-sites`: the club's branches, travel agencies, safety centres and mobility partners."""

import re
from collections.abc import Iterator
from functools import partial
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, BaseModel

from wayfill.club_sites.enums import ClubSiteKind
from wayfill.feeds.cells import (
    CodeCell,
    EmailCell,
    HoursCell,
    IdentifierCell,
    LatitudeCell,
    LongitudeCell,
    TextCell,
    UngroupedCodeCell,
    accept_members,
)
from wayfill.feeds.context import ImportContext
from wayfill.feeds.formats import FeedFormat, ImportTarget
from wayfill.feeds.readers.spreadsheet import parse_spreadsheet
from wayfill.feeds.staged_rows import reject_repeated_rows, replace_rows
from wayfill.feeds.staging import StagingTable
from wayfill.live.events import PlaceChange, publish_place_changes
from wayfill.opening_hours.time_zones import find_time_zone

_PHONE_NUMBER = re.compile(r"\(?(\+[1-9]|0)([ ()/.-]*[0-9]){5,16}")
_WEB_ADDRESS = re.compile(r"(https?://)?[\w-]+(\.[\w-]+)+([/?#]\S*)?", re.IGNORECASE)


def _parse_phone(cell: str) -> str:
    if not _PHONE_NUMBER.fullmatch(cell):
        raise ValueError(
            "is not one number that starts with + or 0; "
            "if the spreadsheet removed that character, format the column as text"
        )
    # The trunk prefix in "+49 (0)7531" must not be dialled.
    return cell.replace("(0)", "") if cell.startswith("+") else cell


def _parse_website(cell: str) -> str:
    match = _WEB_ADDRESS.fullmatch(cell)
    if match is None:
        raise ValueError("is not an http or https address")
    return cell if match[1] else f"https://{cell}"


class ClubSiteColumns(BaseModel):
    id: IdentifierCell
    kind: Annotated[ClubSiteKind, accept_members(ClubSiteKind)]
    name: TextCell
    street: TextCell | None = None
    postcode: UngroupedCodeCell | None = None
    city: TextCell | None = None
    lat: LatitudeCell
    lng: LongitudeCell
    opening_hours: HoursCell | None = None
    phone: Annotated[CodeCell, AfterValidator(_parse_phone)] | None = None
    email: EmailCell | None = None
    website: Annotated[TextCell, AfterValidator(_parse_website)] | None = None


class ClubSiteRecord(NamedTuple):
    row_number: int
    id: str
    kind: ClubSiteKind
    name: str
    street: str | None
    postcode: str | None
    city: str | None
    lat: float
    lng: float
    opening_hours: str | None
    time_zone: str
    phone: str | None
    email: str | None
    website: str | None


STAGED_CLUB_SITES = StagingTable("staged_club_sites", ClubSiteRecord, "club sites")


def _build_records(row: ClubSiteColumns, row_number: int) -> Iterator[ClubSiteRecord]:
    yield ClubSiteRecord(row_number, time_zone=find_time_zone(row.lat, row.lng), **dict(row))


def _check_sites(context: ImportContext) -> None:
    reject_repeated_rows(context, STAGED_CLUB_SITES, "id")


def _merge_sites(context: ImportContext) -> None:
    affected_sites = context.execute(
        """
        SELECT id, lat, lng FROM staged_club_sites
        UNION
        SELECT id, lat, lng FROM club_sites
        WHERE NOT :is_partial OR id IN (SELECT id FROM staged_club_sites)
        """,
        is_partial=context.options.is_partial,
    ).all()
    extra_values = [("source", ":source"), ("updated_at", ":now")]
    replace_rows(context, "club_sites", STAGED_CLUB_SITES, "id", extra_values)
    publish_place_changes(context.connection, "clubSites", map(PlaceChange._make, affected_sites))


CLUB_SITES_FORMAT = FeedFormat(
    name="club-sites",
    attribution="",
    parse=partial(parse_spreadsheet, row_model=ClubSiteColumns, build_records=_build_records),
    targets=(ImportTarget("club_sites", (STAGED_CLUB_SITES,), _merge_sites, _check_sites),),
)
