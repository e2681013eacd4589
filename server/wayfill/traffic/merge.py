"""Replaces a publisher's incidents, sites and readings with the staged ones."""

from datetime import timedelta

from wayfill.feeds.context import ImportContext
from wayfill.feeds.errors import FeedError
from wayfill.feeds.snapshots import prefix_staged_ids
from wayfill.live.events import PlaceChange, publish_place_changes
from wayfill.traffic.records import (
    MAX_SPEED_KMH,
    STAGED_INCIDENTS,
    STAGED_READINGS,
    STAGED_SITES,
)
from wayfill.traffic.vocabulary import EVENT_KINDS, IncidentKind

READING_LIFETIME = timedelta(minutes=15)
# Jams and accidents rarely state an end, and must not outlive a feed that has stopped.
TRANSIENT_INCIDENT_LIFETIME = timedelta(hours=3)
TRANSIENT_EVENTS = [
    event.value
    for event, kind in EVENT_KINDS.items()
    if kind in (IncidentKind.JAM, IncidentKind.ACCIDENT)
]
LOCATION_COLUMNS = "bearing, bearing_tolerance, is_bidirectional, is_ramp"
INCIDENT_COLUMNS = f"""
    id, publisher, event, road, is_blocking, is_supplementary, delay_s, speed_kmh, length_m,
    period_starts, period_ends, lat, lng, {LOCATION_COLUMNS}
"""


def merge_incidents(context: ImportContext) -> None:
    prefix_staged_ids(context, STAGED_INCIDENTS)
    deleted_rows = context.execute("""
        DELETE FROM traffic_incidents AS stored
        WHERE source = :source AND (
            publisher IN (SELECT publisher FROM staged_publications WHERE kind = 'INCIDENTS')
            OR id IN (SELECT id FROM staged_incidents)
        )
        RETURNING id, lat, lng, digest
    """).all()
    inserted_rows = context.execute(
        f"""
        INSERT INTO traffic_incidents
            ({INCIDENT_COLUMNS}, source, texts, geometry, digest, expires_at)
        SELECT {INCIDENT_COLUMNS}, :source, CAST(texts AS jsonb), ST_GeomFromWKB(wkb, 4326),
               md5(CAST(to_jsonb(staged) - 'record_number' AS text)),
               least(
                   (SELECT max(ends_at) FROM unnest(period_ends) AS ends_at
                    HAVING count(ends_at) = count(*)),
                   CASE WHEN event = ANY(:transient_events) THEN :transient_expiry END
               )
        FROM staged_incidents AS staged
        RETURNING id, lat, lng, digest
        """,
        transient_events=TRANSIENT_EVENTS,
        transient_expiry=context.options.now + TRANSIENT_INCIDENT_LIFETIME,
    ).all()
    changes = {PlaceChange(row.id, row.lat, row.lng) for row in {*deleted_rows} ^ {*inserted_rows}}
    publish_place_changes(context.connection, "traffic", changes)


def merge_flow(context: ImportContext) -> None:
    prefix_staged_ids(context, STAGED_SITES)
    prefix_staged_ids(context, STAGED_READINGS)
    _merge_sites(context)
    _reject_readings_without_site(context)
    context.execute(
        """
        UPDATE traffic_flow_sites AS site
        SET speed_kmh = reading.speed_kmh,
            free_flow_speed_kmh = reading.free_flow_speed_kmh,
            highest_speed_kmh = greatest(site.highest_speed_kmh, reading.speed_kmh),
            expires_at = CASE WHEN reading.speed_kmh <= :max_speed_kmh
                              THEN least(reading.measured_at, :now) + :lifetime END
        FROM (
            SELECT id, measured_at,
                   coalesce(
                       staged.speed_kmh, 3.6 * nullif(length_m, 0) / travel_time_s
                   ) AS speed_kmh,
                   coalesce(
                       nullif(staged.free_flow_speed_kmh, 0),
                       3.6 * nullif(length_m, 0) / free_flow_travel_time_s
                   ) AS free_flow_speed_kmh
            FROM staged_readings AS staged JOIN traffic_flow_sites USING (id)
        ) AS reading
        WHERE site.id = reading.id
        """,
        max_speed_kmh=MAX_SPEED_KMH,
        lifetime=READING_LIFETIME,
    )


def _merge_sites(context: ImportContext) -> None:
    context.execute("""
        DELETE FROM traffic_flow_sites AS stored
        WHERE source = :source
          AND publisher IN (SELECT publisher FROM staged_publications WHERE kind = 'SITES')
          AND NOT EXISTS (SELECT FROM staged_sites WHERE id = stored.id)
    """)
    context.execute(f"""
        INSERT INTO traffic_flow_sites AS stored
            (id, source, publisher, geometry, length_m, {LOCATION_COLUMNS})
        SELECT id, :source, publisher, geometry, ST_Length(geography(geometry)), {LOCATION_COLUMNS}
        FROM staged_sites, ST_GeomFromWKB(wkb, 4326) AS geometry
        ON CONFLICT (id) DO UPDATE
        SET (publisher, geometry, length_m, {LOCATION_COLUMNS}) = (
            SELECT excluded.publisher, excluded.geometry, excluded.length_m, excluded.bearing,
                   excluded.bearing_tolerance, excluded.is_bidirectional, excluded.is_ramp
        )
    """)


def _reject_readings_without_site(context: ImportContext) -> None:
    unmatched_count = context.execute("""
        DELETE FROM staged_readings AS staged
        WHERE NOT EXISTS (SELECT FROM traffic_flow_sites WHERE id = staged.id)
    """).rowcount
    label = STAGED_READINGS.label
    if 0 < unmatched_count == context.report.imported_counts[label]:
        raise FeedError(
            f"the site table is missing: source {context.source!r} has no location for any of the "
            f"{unmatched_count:,} readings; pass the MeasurementSiteTablePublication as another "
            "file, or import it into this source first"
        )
    context.report.reject_staged(label, "site is not in the site table", unmatched_count)
