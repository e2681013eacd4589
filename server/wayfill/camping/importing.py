"""The campsite step of `wayfill import osm`. It never changes the club's ratings."""

from sqlalchemy import func, update

from wayfill.borders.service import select_country_code
from wayfill.camping.duplicates import merge_staged_duplicates
from wayfill.camping.models import Campsite
from wayfill.camping.osm_parser import KINDS, CampsiteRecord, parse_osm_campsite
from wayfill.camping.ratings import copy_ratings_to_campsites
from wayfill.feeds.context import ImportContext
from wayfill.feeds.formats import ImportTarget
from wayfill.feeds.snapshots import delete_missing_rows
from wayfill.feeds.staging import StagingTable
from wayfill.osm.features import OsmStep

STAGED_CAMPSITES = StagingTable(
    "staged_campsites", CampsiteRecord, "campsites", unique_columns=("id",)
)
STORED_COLUMNS = [name for name in CampsiteRecord._fields if name != "shape_wkb"]


def merge_campsites(context: ImportContext) -> None:
    """A campsite in two overlapping extracts belongs to the one that was imported last."""
    duplicate_count = merge_staged_duplicates(context)
    context.report.reject_staged(
        STAGED_CAMPSITES.label, "campsite is mapped more than once", duplicate_count
    )
    delete_missing_rows(context, Campsite.__tablename__, STAGED_CAMPSITES)
    columns = ", ".join(STORED_COLUMNS)
    assignments = ", ".join(f"{name} = excluded.{name}" for name in STORED_COLUMNS)
    context.execute(f"""
        INSERT INTO campsites (source, {columns}) SELECT :source, {columns} FROM staged_campsites
        ON CONFLICT (id) DO UPDATE SET source = excluded.source, {assignments}
    """)
    border_country = select_country_code(func.ST_Point(Campsite.lng, Campsite.lat, 4326))
    context.connection.execute(
        update(Campsite)
        .where(Campsite.source == context.source)
        .values(country=func.coalesce(border_country.scalar_subquery(), Campsite.country))
    )
    copy_ratings_to_campsites(context.connection)
    context.execute("ANALYZE campsites")


CAMPING_OSM_STEP = OsmStep(
    tags={"tourism": KINDS.keys()},
    parse=parse_osm_campsite,
    target=ImportTarget("camping", (STAGED_CAMPSITES,), merge_campsites),
)
