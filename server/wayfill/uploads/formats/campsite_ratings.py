"""`campsite-ratings`: the club's rating of campsites, by OpenStreetMap id."""

import re
from collections.abc import Iterator
from functools import partial
from typing import Annotated, NamedTuple

from pydantic import AfterValidator, BaseModel

from wayfill.camping.models import MAX_RATING
from wayfill.camping.ratings import copy_ratings_to_campsites
from wayfill.feeds.cells import TextCell, accept_range
from wayfill.feeds.context import ImportContext
from wayfill.feeds.formats import FeedFormat, ImportTarget
from wayfill.feeds.readers.spreadsheet import parse_spreadsheet
from wayfill.feeds.staged_rows import reject_repeated_rows, reject_rows, replace_rows
from wayfill.feeds.staging import StagingTable
from wayfill.live.events import PlaceChange, publish_place_changes

_OSM_ID = re.compile(
    r"(?:osm:|https://www\.openstreetmap\.org/)?(node/|way/|relation/|[nwr])([0-9]+)(?:#.*)?"
)


def _parse_campsite_id(cell: str) -> str:
    match = _OSM_ID.fullmatch(cell.lower())
    if match is None:
        raise ValueError("is not an OpenStreetMap id such as osm:w123 or way/123")
    element_type, number = match.groups()
    return f"osm:{element_type[0]}{number}"


class RatingColumns(BaseModel):
    campsite_id: Annotated[TextCell, AfterValidator(_parse_campsite_id)]
    rating: Annotated[float, accept_range(0, MAX_RATING)]


class RatingRecord(NamedTuple):
    row_number: int
    campsite_id: str
    rating: float


STAGED_RATINGS = StagingTable("staged_campsite_ratings", RatingRecord, "campsite ratings")


def _build_records(row: RatingColumns, row_number: int) -> Iterator[RatingRecord]:
    yield RatingRecord(row_number, row.campsite_id, row.rating)


def _check_ratings(context: ImportContext) -> None:
    reject_repeated_rows(context, STAGED_RATINGS, "campsite_id")
    # A rated campsite may be missing from one OpenStreetMap extract and return in the next.
    is_unknown = """
        NOT EXISTS (SELECT FROM campsites WHERE id = staged.campsite_id)
        AND NOT EXISTS (SELECT FROM campsite_ratings WHERE campsite_id = staged.campsite_id)
    """
    reject_rows(context, STAGED_RATINGS, "campsite_id", "names no known campsite", is_unknown)


def _merge_ratings(context: ImportContext) -> None:
    affected_sites = context.execute(
        """
        SELECT id, lat, lng FROM campsites WHERE id IN (
            SELECT campsite_id FROM staged_campsite_ratings
            UNION SELECT campsite_id FROM campsite_ratings WHERE NOT :is_partial
        )
        """,
        is_partial=context.options.is_partial,
    ).all()
    replace_rows(
        context, "campsite_ratings", STAGED_RATINGS, "campsite_id", [("updated_at", ":now")]
    )
    copy_ratings_to_campsites(context.connection)
    publish_place_changes(context.connection, "camping", map(PlaceChange._make, affected_sites))


CAMPSITE_RATINGS_FORMAT = FeedFormat(
    name="campsite-ratings",
    attribution="",
    parse=partial(parse_spreadsheet, row_model=RatingColumns, build_records=_build_records),
    targets=(ImportTarget("camping", (STAGED_RATINGS,), _merge_ratings, _check_ratings),),
)
