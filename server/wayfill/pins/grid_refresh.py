"""Brings the grid up to date by applying the places that changed since it was last refreshed."""

from sqlalchemy import Connection, Double, literal_column, text

from wayfill.feeds.context import ImportContext
from wayfill.pins.cells import build_cell_columns
from wayfill.pins.grid import GRIDS, MICRODEGREES_PER_DEGREE, STORED_LEVELS, Grid, Rollup

_FINEST_LEVEL = STORED_LEVELS[-1]


def refresh_imported_grids(context: ImportContext) -> None:
    for grid in GRIDS:
        if grid.name in context.target_names:
            refresh_grid(context.connection, grid)


def refresh_grid(connection: Connection, grid: Grid) -> None:
    """The caller's transaction must be the only writer of `grid.places`."""
    if _collect_changes(connection, grid) > 0:
        connection.execute(text("ANALYZE grid_changes"))
        _update_members(connection, grid)
        for index, rollup in enumerate(grid.rollups):
            _insert_signatures(connection, grid, index, rollup)
            _update_cells(connection, index, rollup)
        _delete_unused_signatures(connection, grid)
    connection.execute(text("DROP TABLE grid_changes"))


def _collect_changes(connection: Connection, grid: Grid) -> int:
    """Create `grid_changes`, with weight -1 for each outdated member and +1 for each new one."""
    signature_ids = ", ".join(
        f"hash_record_extended(ROW({', '.join(('layer_name', *rollup.column_names))}), {index})"
        for index, rollup in enumerate(grid.rollups)
    )
    position = literal_column("lat", Double), literal_column("lng", Double)
    x, y = (
        column.compile(connection, compile_kwargs={"literal_binds": True})
        for column in build_cell_columns(*position, _FINEST_LEVEL)
    )
    statement = f"""
        CREATE TEMPORARY TABLE grid_changes AS
        SELECT id, weight, signature_ids, lat, lng, {x} AS x, {y} AS y
        FROM (
            SELECT id, change.*
            FROM (
                SELECT id, lat, lng, ARRAY[{signature_ids}] AS signature_ids
                FROM {grid.places.description}, CAST('{grid.name}' AS text) AS layer_name
            ) AS place
            FULL JOIN (SELECT * FROM pin_grid_members WHERE layer = '{grid.name}') AS member
                USING (id),
            LATERAL (
                VALUES (-1, member.lat, member.lng, member.signature_ids),
                       (1, place.lat, place.lng, place.signature_ids)
            ) AS change (weight, lat, lng, signature_ids)
            WHERE change.lat IS NOT NULL AND (place.lat, place.lng, place.signature_ids)
                IS DISTINCT FROM (member.lat, member.lng, member.signature_ids)
        ) AS changes
    """
    return connection.execute(text(statement)).rowcount


def _update_members(connection: Connection, grid: Grid) -> None:
    for statement in (
        """
        DELETE FROM pin_grid_members
        WHERE layer = :layer AND id IN (SELECT id FROM grid_changes WHERE weight < 0)
        """,
        """
        INSERT INTO pin_grid_members (layer, id, lat, lng, signature_ids)
        SELECT :layer, id, lat, lng, signature_ids FROM grid_changes WHERE weight > 0
        """,
    ):
        connection.execute(text(statement), {"layer": grid.name})


def _insert_signatures(connection: Connection, grid: Grid, index: int, rollup: Rollup) -> None:
    columns = "".join(f", {name}" for name in rollup.column_names)
    connection.execute(
        text(f"""
            INSERT INTO {grid.signatures.description} (id, rollup_index{columns})
            SELECT signature_id, {index}{columns}
            FROM (
                SELECT signature_ids[{index + 1}] AS signature_id, min(id COLLATE "C") AS sample_id
                FROM grid_changes WHERE weight > 0 GROUP BY 1
            ) AS samples
            JOIN {grid.places.description} AS place ON place.id = sample_id COLLATE "default"
            ON CONFLICT DO NOTHING
        """)
    )


def _update_cells(connection: Connection, index: int, rollup: Rollup) -> None:
    statement = text(f"""
        MERGE INTO pin_grid_cells AS cell
        USING (
            SELECT signature_ids[{index + 1}] AS signature_id,
                   x >> CAST(:shift AS int) AS x, y >> CAST(:shift AS int) AS y,
                   sum(weight) AS place_count,
                   sum(weight * (lat * {MICRODEGREES_PER_DEGREE})::int) AS lat_sum,
                   sum(weight * (lng * {MICRODEGREES_PER_DEGREE})::int) AS lng_sum
            FROM grid_changes GROUP BY 1, 2, 3 ORDER BY 1, 2, 3
        ) AS delta
        ON (cell.signature_id, cell.level, cell.x, cell.y)
            = (delta.signature_id, :level, delta.x, delta.y)
        WHEN MATCHED AND cell.place_count + delta.place_count = 0 THEN DELETE
        WHEN MATCHED THEN UPDATE SET
            place_count = cell.place_count + delta.place_count,
            lat_sum = cell.lat_sum + delta.lat_sum,
            lng_sum = cell.lng_sum + delta.lng_sum
        WHEN NOT MATCHED THEN INSERT (signature_id, level, x, y, place_count, lat_sum, lng_sum)
            VALUES (delta.signature_id, :level, delta.x, delta.y,
                    delta.place_count, delta.lat_sum, delta.lng_sum)
    """)
    for level in STORED_LEVELS:
        if level <= rollup.max_level:
            connection.execute(statement, {"level": level, "shift": _FINEST_LEVEL - level})


def _delete_unused_signatures(connection: Connection, grid: Grid) -> None:
    connection.execute(
        text(f"""
            DELETE FROM {grid.signatures.description} AS signature
            WHERE id IN (SELECT unnest(signature_ids) FROM grid_changes WHERE weight < 0)
              AND NOT EXISTS (SELECT FROM pin_grid_cells WHERE signature_id = signature.id)
        """)
    )
