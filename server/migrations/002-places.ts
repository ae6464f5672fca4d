export const up = `
  CREATE TABLE cities (
    id integer PRIMARY KEY,
    name text NOT NULL,
    region text NOT NULL,
    country_code text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    population integer NOT NULL,
    time_zone text NOT NULL,
    is_district boolean NOT NULL DEFAULT false
  );
  CREATE INDEX cities_position ON cities USING gist (point(lng, lat)) WHERE NOT is_district;

  CREATE TABLE places (
    id uuid PRIMARY KEY,
    source_id text NOT NULL UNIQUE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 255),
    category text NOT NULL CHECK (category IN
      ('cafe', 'park', 'restaurant', 'gym', 'beach', 'running_route', 'activity', 'concert', 'community')),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    address text NOT NULL,
    time_zone text NOT NULL,
    city_id integer REFERENCES cities,
    status text NOT NULL CHECK (status IN ('published', 'hidden')),
    -- Set when a moderator edits the row. An import leaves such a row unchanged.
    edited_at timestamptz
  );
  CREATE INDEX places_position ON places USING gist (point(lng, lat));
`;

export const down = 'DROP TABLE places, cities';
