/** Transition tables allow one event per trigger. Statement-level triggers run once for a whole bulk upsert. */
function buildStatementTriggers(table: string, functionName: string): string {
  const action = `FOR EACH STATEMENT EXECUTE FUNCTION ${functionName}()`;
  return `
    CREATE TRIGGER ${functionName}_on_insert AFTER INSERT ON ${table} REFERENCING NEW TABLE AS new_rows ${action};
    CREATE TRIGGER ${functionName}_on_update AFTER UPDATE ON ${table}
      REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows ${action};
    CREATE TRIGGER ${functionName}_on_delete AFTER DELETE ON ${table} REFERENCING OLD TABLE AS old_rows ${action};
  `;
}

const createPlaceCells = `
  -- The Web Mercator tile that holds a position, so that cells are square on the screen.
  CREATE FUNCTION get_cell_x(lng double precision, zoom integer) RETURNS integer LANGUAGE sql IMMUTABLE
    RETURN floor((lng + 180) / 360 * (1 << zoom));
  CREATE FUNCTION get_cell_y(lat double precision, zoom integer) RETURNS integer LANGUAGE sql IMMUTABLE
    RETURN floor((0.5 - asinh(tan(radians(lat))) / (2 * pi())) * (1 << zoom));

  -- Published places per tile and category. The bounds only grow: they contain the places, not always tightly.
  CREATE TABLE place_cells (
    zoom integer NOT NULL,
    x integer NOT NULL,
    y integer NOT NULL,
    place_count integer NOT NULL,
    lat_sum double precision NOT NULL,
    lng_sum double precision NOT NULL,
    west double precision NOT NULL,
    south double precision NOT NULL,
    east double precision NOT NULL,
    north double precision NOT NULL,
    category text NOT NULL,
    PRIMARY KEY (zoom, x, y, category)
  );
  CREATE INDEX place_cells_empty ON place_cells (zoom) WHERE place_count <= 0;

  CREATE TYPE place_delta AS (lat double precision, lng double precision, category text, weight integer);

  CREATE FUNCTION update_place_cells() RETURNS trigger LANGUAGE plpgsql SET work_mem = '64MB' AS $$
  DECLARE
    deltas place_delta[] := '{}';
  BEGIN
    IF TG_OP <> 'DELETE' THEN
      deltas := ARRAY(SELECT (lat, lng, category, 1)::place_delta FROM new_rows WHERE status = 'published');
    END IF;
    IF TG_OP <> 'INSERT' THEN
      deltas := deltas || ARRAY(SELECT (lat, lng, category, -1)::place_delta FROM old_rows WHERE status = 'published');
    END IF;

    INSERT INTO place_cells AS cell (zoom, x, y, category, place_count, lat_sum, lng_sum, west, south, east, north)
    SELECT zoom, get_cell_x(lng, zoom) AS x, get_cell_y(lat, zoom) AS y, category,
      sum(weight), sum(lat * weight), sum(lng * weight), min(lng), min(lat), max(lng), max(lat)
    FROM (
      SELECT lat, lng, category, sum(weight)::integer AS weight
      FROM unnest(deltas) GROUP BY lat, lng, category HAVING sum(weight) <> 0
    ) net_delta, generate_series(2, 18) zoom
    GROUP BY zoom, x, y, category
    -- One lock order for all writers, and adjacent cells on the same pages.
    ORDER BY zoom, x, y, category
    ON CONFLICT (zoom, x, y, category) DO UPDATE SET
      place_count = cell.place_count + excluded.place_count,
      lat_sum = cell.lat_sum + excluded.lat_sum, lng_sum = cell.lng_sum + excluded.lng_sum,
      west = least(cell.west, excluded.west), south = least(cell.south, excluded.south),
      east = greatest(cell.east, excluded.east), north = greatest(cell.north, excluded.north);

    DELETE FROM place_cells WHERE place_count <= 0;
    RETURN NULL;
  END $$;
  ${buildStatementTriggers('places', 'update_place_cells')}
`;

const createPlannedPlaces = `
  CREATE EXTENSION IF NOT EXISTS btree_gist;

  -- Published places with unarchived plans: one row per date, and one with a null date for all dates. It ignores who
  -- may see whom, so it only chooses the places whose members are then counted per viewer.
  CREATE TABLE planned_places (
    place_id uuid NOT NULL,
    date date,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    category text NOT NULL,
    plan_count integer NOT NULL,
    activity_types text[] NOT NULL,
    expires_at timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (place_id, date)
  );
  CREATE INDEX planned_places_any_date ON planned_places USING gist (point(lng, lat), plan_count, category)
    WHERE date IS NULL;
  CREATE INDEX planned_places_one_date ON planned_places USING gist (date, point(lng, lat), plan_count, category)
    WHERE date IS NOT NULL;

  CREATE FUNCTION refresh_planned_places(place_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
  BEGIN
    -- Concurrent plans for one place take turns, so that the later count includes the earlier plan.
    PERFORM FROM places WHERE id = ANY (place_ids) ORDER BY id FOR NO KEY UPDATE;
    DELETE FROM planned_places WHERE place_id = ANY (place_ids);
    INSERT INTO planned_places
    SELECT place.id, plan.date, place.lat, place.lng, place.category,
      count(*), array_agg(DISTINCT plan.activity_type), max(plan.expires_at)
    FROM places place JOIN place_plans plan ON plan.place_id = place.id AND NOT plan.is_archived
    WHERE place.id = ANY (place_ids) AND place.status = 'published'
    GROUP BY place.id, ROLLUP (plan.date);
  END $$;

  CREATE FUNCTION update_planned_places() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    -- A plan never changes its place, so the new rows of an update name every affected place.
    IF TG_OP = 'DELETE' THEN
      PERFORM refresh_planned_places(ARRAY(SELECT DISTINCT place_id FROM old_rows));
    ELSE
      PERFORM refresh_planned_places(ARRAY(SELECT DISTINCT place_id FROM new_rows));
    END IF;
    RETURN NULL;
  END $$;
  ${buildStatementTriggers('place_plans', 'update_planned_places')}

  CREATE FUNCTION copy_place_changes() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    PERFORM refresh_planned_places(ARRAY(
      SELECT id FROM (
        SELECT id, lat, lng, category, status FROM new_rows EXCEPT SELECT id, lat, lng, category, status FROM old_rows
      ) changed_place
    ));
    RETURN NULL;
  END $$;
  CREATE TRIGGER copy_place_changes_on_update AFTER UPDATE ON places
    REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows FOR EACH STATEMENT EXECUTE FUNCTION copy_place_changes();
`;

export const up = createPlaceCells + createPlannedPlaces;

export const down = `
  DROP FUNCTION copy_place_changes, update_planned_places, refresh_planned_places, update_place_cells CASCADE;
  DROP FUNCTION get_cell_x, get_cell_y;
  DROP TYPE place_delta;
  DROP TABLE planned_places, place_cells;
`;
