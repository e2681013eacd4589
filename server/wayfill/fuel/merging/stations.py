"""Stores a source's station records and derives the stations that users see."""

from wayfill.feeds.context import ImportContext
from wayfill.feeds.snapshots import delete_missing_rows
from wayfill.fuel.merging.benefits import update_benefit_flags
from wayfill.fuel.records import STAGED_STATIONS, StationRecord

MAX_MERGE_DISTANCE_M = 75

_COLUMNS = ("source", *StationRecord._fields)


def _list_columns(table: str = "") -> str:
    return ", ".join(f"{table}.{column}" if table else column for column in _COLUMNS)


def merge_stations(context: ImportContext, *, is_osm: bool) -> None:
    deleted_count = delete_missing_rows(context, "fuel_station_records", STAGED_STATIONS)
    written_count = _upsert_records(context, is_osm=is_osm)
    if deleted_count or written_count:
        context.execute("ANALYZE fuel_station_records (id, source, is_osm, station_id)")
        _pair_osm_records(context)
        _derive_stations(context)
        update_benefit_flags(context)


def _upsert_records(context: ImportContext, *, is_osm: bool) -> int:
    return context.execute(
        f"""
        INSERT INTO fuel_station_records ({_list_columns()}, is_osm, station_id)
        SELECT {_list_columns("staged")}, :is_osm, staged.id
        FROM (SELECT CAST(:source AS text) AS source, * FROM staged_fuel_stations) AS staged
        LEFT JOIN fuel_station_records AS stored USING (id)
        WHERE ({_list_columns("staged")}) IS DISTINCT FROM ({_list_columns("stored")})
        ON CONFLICT (id) DO UPDATE SET ({_list_columns()}) = ({_list_columns("excluded")})
        """,
        is_osm=is_osm,
    ).rowcount


def _pair_osm_records(context: ImportContext) -> None:
    """Point each OSM record at the feed record for which each is the other's nearest."""
    context.execute(
        """
        WITH candidates AS (
            SELECT osm.id AS osm_id, feed.id AS feed_id, osm.location <-> feed.location AS distance
            FROM fuel_station_records AS osm
            JOIN fuel_station_records AS feed
                ON ST_DWithin(osm.location, feed.location, :max_distance_m, false)
            WHERE osm.is_osm AND NOT feed.is_osm
        ), ranked AS (
            SELECT osm_id, feed_id,
                   row_number() OVER (PARTITION BY osm_id ORDER BY distance, feed_id) AS feed_rank,
                   row_number() OVER (PARTITION BY feed_id ORDER BY distance, osm_id) AS osm_rank
            FROM candidates
        ), assignments AS (
            SELECT id, coalesce(feed_id, id) AS station_id
            FROM fuel_station_records
            LEFT JOIN ranked ON osm_id = id AND feed_rank = 1 AND osm_rank = 1
            WHERE is_osm AND station_id <> coalesce(feed_id, id)
        )
        UPDATE fuel_station_records AS record SET station_id = assignments.station_id
        FROM assignments WHERE record.id = assignments.id
        """,
        max_distance_m=MAX_MERGE_DISTANCE_M,
    )


def _derive_stations(context: ImportContext) -> None:
    """A merged station has its feed record's id and values; OSM fills in what is missing."""
    context.execute("""
        DELETE FROM fuel_stations AS station WHERE NOT EXISTS (
            SELECT FROM fuel_station_records WHERE station_id = station.id
        )
    """)
    context.execute(f"""
        WITH derived AS (
            SELECT main.id, main.source, main.lat, main.lng, main.time_zone,
                   coalesce(main.name, osm.name, main.operator, osm.operator, main.street) AS name,
                   coalesce(main.operator, osm.operator) AS operator,
                   coalesce(main.operator_key, osm.operator_key) AS operator_key,
                   coalesce(main.street, osm.street) AS street,
                   coalesce(main.postcode, osm.postcode) AS postcode,
                   coalesce(main.city, osm.city) AS city,
                   coalesce(main.opening_hours, osm.opening_hours) AS opening_hours
            FROM fuel_station_records AS main
            LEFT JOIN fuel_station_records AS osm
                ON osm.station_id = main.id AND osm.is_osm AND osm.id <> main.id
            WHERE NOT main.is_osm OR main.station_id = main.id
        )
        INSERT INTO fuel_stations ({_list_columns()})
        SELECT {_list_columns("derived")}
        FROM derived LEFT JOIN fuel_stations AS stored USING (id)
        WHERE ({_list_columns("derived")}) IS DISTINCT FROM ({_list_columns("stored")})
        -- Neighbours on the map share table pages, which speeds up searches by position.
        ORDER BY ST_Point(derived.lng, derived.lat)
        ON CONFLICT (id) DO UPDATE SET ({_list_columns()}) = ({_list_columns("excluded")})
    """)
    context.execute("ANALYZE fuel_stations (id, source, location)")
