"""Price levels: the tercile of a price among the same fuel's prices within about 25 km.

Prices are grouped in grid cells of about 11 km. All prices in a cell are rated against the same
two thresholds, taken from the cells whose centres lie within the radius. Equal prices of
neighbouring stations form a cluster that is rated in one cell, so that no cell border separates
their levels.
"""

from wayfill.feeds.context import ImportContext

RADIUS_KM = 25
KM_PER_DEGREE = 111.2
CELL_HEIGHT_DEGREES = 0.1
CELL_WIDTH_DEGREES = 0.125
# In degrees of latitude, or twice as many of longitude: at least 2 km everywhere in Europe.
CLUSTER_DISTANCE_DEGREES = 0.03
# Prices farther than this from every change neither change their level nor affect one that does.
MARGIN_DEGREES = 3

_CELL = (
    f"floor(lat / {CELL_HEIGHT_DEGREES})::int AS cell_y, "
    f"floor(lng / {CELL_WIDTH_DEGREES})::int AS cell_x"
)
_ROW_KM = CELL_HEIGHT_DEGREES * KM_PER_DEGREE
_ROW_REACH = int(RADIUS_KM / _ROW_KM)

# Joined to a row with cell_y and cell_x, this gives near_y and near_x of each cell in the radius.
_NEARBY_CELLS = f"""
    LATERAL (
        SELECT cell_y + row_offset AS near_y,
               generate_series(cell_x - column_reach, cell_x + column_reach) AS near_x
        FROM (
            SELECT row_offset, floor(
                sqrt({RADIUS_KM**2} - (row_offset * {_ROW_KM}::float8) ^ 2)
                / {CELL_WIDTH_DEGREES * KM_PER_DEGREE}::float8
                / greatest(cosd(cell_y * {CELL_HEIGHT_DEGREES}::float8), 0.1)
            )::int AS column_reach
            FROM generate_series(-{_ROW_REACH}, {_ROW_REACH}) AS row_offset
        ) AS cell_rows
    ) AS nearby
"""


def update_price_levels(context: ImportContext) -> None:
    """Recompute the levels within the radius of the stations in `changed_fuel_stations`."""
    if not context.execute("SELECT EXISTS (SELECT FROM changed_fuel_stations)").scalar_one():
        return
    _collect_prices(context)
    _compute_terciles(context)
    # Where both terciles coincide, that price is the usual one and counts as MID.
    context.execute("""
        UPDATE fuel_prices AS stored SET level = rated.level
        FROM (
            SELECT station_id, fuel_type, level AS old_level, CASE
                WHEN price <= terciles[1] AND price < terciles[2] THEN 'LOW'
                WHEN price >= terciles[2] AND price > terciles[1] THEN 'HIGH'
                ELSE 'MID'
            END AS level
            FROM located_fuel_prices JOIN fuel_price_terciles USING (rating_y, rating_x, fuel_type)
        ) AS rated
        WHERE rated.level <> rated.old_level
          AND (rated.station_id, rated.fuel_type) = (stored.station_id, stored.fuel_type)
    """)
    context.execute("DROP TABLE located_fuel_prices, fuel_price_cells, fuel_price_terciles")


def _collect_prices(context: ImportContext) -> None:
    """List the prices around the changes, each with its own cell and the cell that rates it."""
    context.execute(f"""
        CREATE TEMPORARY TABLE located_fuel_prices AS
        WITH extent AS (
            SELECT min(lat) - {MARGIN_DEGREES} AS south, max(lat) + {MARGIN_DEGREES} AS north,
                   min(lng) - {MARGIN_DEGREES} AS west, max(lng) + {MARGIN_DEGREES} AS east
            FROM changed_fuel_stations
        ), clustered AS (
            SELECT station_id, fuel_type, price, level, {_CELL},
                   ST_ClusterDBSCAN(ST_Point(lng / 2, lat), {CLUSTER_DISTANCE_DEGREES}, 1)
                       OVER (PARTITION BY price, fuel_type) AS cluster_number
            FROM fuel_prices JOIN fuel_stations ON id = station_id, extent
            WHERE lat BETWEEN south AND north AND lng BETWEEN west AND east
        )
        SELECT *, first_value(cell_y) OVER members AS rating_y,
               first_value(cell_x) OVER members AS rating_x
        FROM clustered
        WINDOW members AS (PARTITION BY price, fuel_type, cluster_number ORDER BY cell_y, cell_x)
    """)
    context.execute("ANALYZE located_fuel_prices")


def _compute_terciles(context: ImportContext) -> None:
    context.execute("""
        CREATE TEMPORARY TABLE fuel_price_cells AS
        SELECT cell_y, cell_x, fuel_type, array_agg(price) AS prices
        FROM located_fuel_prices GROUP BY 1, 2, 3
    """)
    context.execute("ANALYZE fuel_price_cells (cell_y, cell_x, fuel_type)")
    context.execute(f"""
        CREATE TEMPORARY TABLE fuel_price_terciles AS
        WITH affected AS (
            SELECT DISTINCT near_y AS cell_y, near_x AS cell_x
            FROM (SELECT DISTINCT {_CELL} FROM changed_fuel_stations) AS changed, {_NEARBY_CELLS}
        ), rating_cells AS (
            SELECT DISTINCT rating_y AS cell_y, rating_x AS cell_x, fuel_type
            FROM located_fuel_prices JOIN affected USING (cell_y, cell_x)
        ), neighbours AS MATERIALIZED (
            SELECT cell_y, cell_x, fuel_type, near_y, near_x FROM rating_cells, {_NEARBY_CELLS}
        ), samples AS (
            SELECT own.cell_y, own.cell_x, own.fuel_type, near.prices
            FROM neighbours AS own JOIN fuel_price_cells AS near
                ON (near.cell_y, near.cell_x, near.fuel_type) = (near_y, near_x, own.fuel_type)
            ORDER BY 1, 2, 3
        )
        SELECT cell_y AS rating_y, cell_x AS rating_x, fuel_type,
               percentile_cont(ARRAY[1.0 / 3, 2.0 / 3]) WITHIN GROUP (ORDER BY price) AS terciles
        FROM samples, unnest(prices) AS price
        GROUP BY 1, 2, 3
    """)
    context.execute("ANALYZE fuel_price_terciles (rating_y, rating_x, fuel_type)")
