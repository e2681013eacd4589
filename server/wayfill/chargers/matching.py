"""Assigns charger records to stations, so that one site from several sources is one station."""

from wayfill.feeds.context import ImportContext

SAME_OPERATOR_RADIUS_M = 75
UNKNOWN_OPERATOR_RADIUS_M = 30
# Larger than the matching radii, so that a corrected position does not split a station.
DETACH_DISTANCE_M = 250


def assign_stations(context: ImportContext) -> None:
    """Give every record a `station_id`, and add the changed ids to `affected_stations`."""
    _restore_returning_records(context)
    _detach_moved_records(context)
    _join_own_sites(context)
    _group_unassigned_records(context)
    # A site that loses its nearest station to a nearer site takes the next one in the next round.
    while _match_nearest_stations(context):
        pass
    context.execute("""
        WITH assigned AS (
            UPDATE charger_records AS record
            SET station_id = coalesce(site.station_id, site.site_id)
            FROM unassigned_sites AS site
            WHERE record.id = ANY(site.record_ids)
            RETURNING record.station_id
        )
        INSERT INTO affected_stations SELECT station_id FROM assigned
    """)
    context.execute("DROP TABLE unassigned_sites")


def _restore_returning_records(context: ImportContext) -> None:
    """Return a record to the station that has its id and outlived it through another source."""
    context.execute("""
        WITH restored AS (
            UPDATE charger_records AS record SET station_id = record.id
            FROM charge_stations AS station
            WHERE record.station_id IS NULL AND station.id = record.id
            RETURNING record.id
        )
        INSERT INTO affected_stations SELECT id FROM restored
    """)


def _detach_moved_records(context: ImportContext) -> None:
    """Unassign records that are far from their station's first record."""
    context.execute(
        """
        UPDATE charger_records AS record SET station_id = NULL
        FROM (
            SELECT DISTINCT ON (station_id) station_id, location FROM charger_records
            WHERE station_id IN (SELECT id FROM affected_stations)
            ORDER BY station_id, id = station_id DESC, id
        ) AS first_record
        WHERE record.station_id = first_record.station_id
          AND NOT ST_DWithin(record.location, first_record.location, :distance_m, false)
        """,
        distance_m=DETACH_DISTANCE_M,
    )


def _join_own_sites(context: ImportContext) -> None:
    """Add a new device to the station of its site's other devices."""
    context.execute(
        """
        WITH joined AS (
            UPDATE charger_records AS record SET station_id = sibling.station_id
            FROM charger_records AS device, LATERAL (
                SELECT station_id FROM charger_records
                WHERE ST_DWithin(location, device.location, :radius_m, false)
                  AND (source, site_key) IS NOT DISTINCT FROM (device.source, device.site_key)
                  AND station_id IS NOT NULL
                ORDER BY ST_Distance(location, device.location, false), id LIMIT 1
            ) AS sibling
            WHERE record.id = device.id
              AND device.station_id IS NULL AND device.site_key IS NOT NULL
            RETURNING record.station_id
        )
        INSERT INTO affected_stations SELECT station_id FROM joined
        """,
        radius_m=SAME_OPERATOR_RADIUS_M,
    )


def _group_unassigned_records(context: ImportContext) -> None:
    """Create `unassigned_sites`: neighbouring devices with one `site_key`, or single records."""
    context.execute("""
        CREATE TEMPORARY TABLE unassigned_sites (
            site_id text, source text, record_ids text[], operator_stem text, location geography,
            station_id text
        )
    """)
    context.execute(
        """
        INSERT INTO unassigned_sites
        SELECT min(id), source, array_agg(id), min(operator_stem),
               (array_agg(location ORDER BY id))[1]
        FROM (
            SELECT id, source, operator_stem, location, coalesce(site_key, id) AS group_key,
                   -- The point is in metres, which is exact enough over the extent of one site.
                   ST_ClusterDBSCAN(
                       ST_MakePoint(lng * cosd(round(lat)) * 111320, lat * 111320), :radius_m, 1
                   ) OVER (PARTITION BY source, coalesce(site_key, id)) AS cluster_number
            FROM charger_records WHERE station_id IS NULL
        ) AS clustered
        GROUP BY source, group_key, cluster_number
        """,
        radius_m=SAME_OPERATOR_RADIUS_M,
    )
    context.execute("ANALYZE unassigned_sites (site_id, source, station_id)")


def _match_nearest_stations(context: ImportContext) -> int:
    """Pair sites one-to-one with nearby stations of other sources; return the number of pairs."""
    return context.execute(
        """
        WITH candidates AS MATERIALIZED (
            SELECT site.site_id, site.source, other.*
            FROM unassigned_sites AS site, LATERAL (
                SELECT station_id, (operator_stem = site.operator_stem) IS NULL AS is_uncertain,
                       ST_Distance(location, site.location, false) AS distance_m
                FROM charger_records
                WHERE ST_DWithin(location, site.location, :same_operator_radius_m, false)
                  AND source <> site.source AND station_id IS NOT NULL
                  AND coalesce(
                      operator_stem = site.operator_stem,
                      ST_DWithin(location, site.location, :unknown_operator_radius_m, false)
                  )
                OFFSET 0  -- Keeps this an index lookup per site.
            ) AS other
            WHERE site.station_id IS NULL
        ), nearest_stations AS (
            SELECT DISTINCT ON (site_id) * FROM candidates
            WHERE NOT EXISTS (
                SELECT FROM charger_records
                WHERE station_id = candidates.station_id AND source = candidates.source
            ) AND NOT EXISTS (
                SELECT FROM unassigned_sites
                WHERE station_id = candidates.station_id AND source = candidates.source
            )
            ORDER BY site_id, is_uncertain, distance_m, station_id
        ), pairs AS (
            SELECT DISTINCT ON (station_id) site_id, station_id FROM nearest_stations
            ORDER BY station_id, is_uncertain, distance_m, site_id
        )
        UPDATE unassigned_sites AS site SET station_id = pairs.station_id
        FROM pairs WHERE pairs.site_id = site.site_id
        """,
        same_operator_radius_m=SAME_OPERATOR_RADIUS_M,
        unknown_operator_radius_m=UNKNOWN_OPERATOR_RADIUS_M,
    ).rowcount
