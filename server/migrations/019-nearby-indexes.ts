export const up = `
  CREATE EXTENSION IF NOT EXISTS cube;

  -- A position on the unit sphere. Distances between these sort like great-circle ones, which those in degrees do not.
  -- Rounding prevents an underflow error on a product of tiny sines.
  CREATE FUNCTION get_unit_vector(lat double precision, lng double precision) RETURNS cube IMMUTABLE PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(round(lng::numeric, 9)), sind(round(lat::numeric, 9))]);

  DROP INDEX offers_position;
  CREATE INDEX offers_position ON offers USING gist (get_unit_vector(lat, lng)) WHERE ended_at IS NULL;

  DROP INDEX events_position;
  CREATE INDEX events_position ON events USING gist (point(lng, lat), place_category) INCLUDE (id, starts_at, lat, lng)
    WHERE status = 'published';
`;

export const down = `
  DROP INDEX events_position, offers_position;
  DROP FUNCTION get_unit_vector;
  CREATE INDEX offers_position ON offers USING gist (point(lng, lat)) WHERE ended_at IS NULL;
  CREATE INDEX events_position ON events USING gist (point(lng, lat)) INCLUDE (id, starts_at, lat, lng, place_category)
    WHERE status = 'published';
`;
