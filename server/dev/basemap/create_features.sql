CREATE SCHEMA IF NOT EXISTS dev;
DROP TABLE IF EXISTS dev.basemap_features;

CREATE TABLE dev.basemap_features AS
WITH projected AS (
    SELECT layer, kind, min_zoom, name, ref, population, is_tunnel,
           ST_Transform(ST_SetSRID(geometry, 4326), 3857) AS geometry
    FROM basemap_rows
),
-- An area appears at the zoom where it is about four pixels wide. The world is 4e7 m wide.
areas AS (
    SELECT *, ceil(log(2, (4e7 / 128 / greatest(sqrt(ST_Area(geometry)), 1))::numeric))::int
        AS visible_zoom
    FROM projected
    WHERE layer IN ('water', 'land')
)
SELECT layer, kind, min_zoom, name, ref, population, is_tunnel, geometry
FROM projected
WHERE layer IN ('place', 'building')

UNION ALL
-- Merged lines are long enough to carry a label.
SELECT layer, kind, min_zoom, name, ref, 0, is_tunnel,
       (ST_Dump(ST_LineMerge(ST_Collect(geometry)))).geom
FROM projected
WHERE layer IN ('road', 'waterway', 'border')
GROUP BY layer, kind, min_zoom, name, ref, is_tunnel

UNION ALL
SELECT layer, kind, least(greatest(min_zoom, visible_zoom), 14), NULL, NULL, 0, false, geometry
FROM areas

UNION ALL
SELECT 'place', kind, least(visible_zoom + 4, 14), name, NULL, 0, false,
       (ST_MaximumInscribedCircle(geometry)).center
FROM areas
WHERE name IS NOT NULL AND kind IN ('water', 'park');

CREATE INDEX ON dev.basemap_features USING gist (geometry);
CREATE INDEX ON dev.basemap_features (min_zoom);
ANALYZE dev.basemap_features;
