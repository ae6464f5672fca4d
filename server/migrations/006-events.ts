export const up = `
  CREATE TABLE events (
    id uuid PRIMARY KEY,
    host_id uuid NOT NULL REFERENCES profiles,
    place_id uuid NOT NULL REFERENCES places,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    place_category text NOT NULL,
    title text NOT NULL CHECK (char_length(title) BETWEEN 3 AND 80),
    description text NOT NULL CHECK (char_length(description) <= 1000),
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
    capacity integer NOT NULL CHECK (capacity BETWEEN 2 AND 50),
    intent intent NOT NULL,
    bill bill NOT NULL,
    cover_key uuid REFERENCES media_files ON DELETE SET NULL,
    status text NOT NULL CHECK (status IN ('published', 'cancelled', 'finished')),
    created_at timestamptz NOT NULL
  );
  CREATE INDEX events_host ON events (host_id, starts_at);
  CREATE INDEX events_place ON events (place_id, starts_at);
  CREATE INDEX events_start ON events (starts_at, id) WHERE status = 'published';
  CREATE INDEX events_position ON events USING gist (point(lng, lat)) INCLUDE (id, starts_at, lat, lng, place_category)
    WHERE status = 'published';
  CREATE INDEX events_cover ON events (cover_key) WHERE cover_key IS NOT NULL;

  -- Triggers copy lat, lng and the category from the place, so that a search by area reads one index and no place.
  CREATE FUNCTION copy_place_columns() RETURNS trigger LANGUAGE plpgsql AS '
    BEGIN
      SELECT lat, lng, category INTO NEW.lat, NEW.lng, NEW.place_category FROM places WHERE id = NEW.place_id;
      RETURN NEW;
    END';
  CREATE FUNCTION propagate_place_columns() RETURNS trigger LANGUAGE plpgsql AS '
    BEGIN
      EXECUTE format(
        ''UPDATE %I SET lat = %L, lng = %L, place_category = %L WHERE place_id = %L'',
        TG_ARGV[0], NEW.lat, NEW.lng, NEW.category, NEW.id
      );
      RETURN NULL;
    END';
  CREATE TRIGGER events_copy_place BEFORE INSERT OR UPDATE OF place_id ON events
    FOR EACH ROW EXECUTE FUNCTION copy_place_columns();
  CREATE TRIGGER places_update_events AFTER UPDATE OF lat, lng, category ON places
    FOR EACH ROW WHEN ((OLD.lat, OLD.lng, OLD.category) <> (NEW.lat, NEW.lng, NEW.category))
    EXECUTE FUNCTION propagate_place_columns('events');

  -- The host has a 'joined' row too, with no join_id.
  CREATE TABLE event_attendees (
    event_id uuid NOT NULL REFERENCES events,
    profile_id uuid NOT NULL REFERENCES profiles,
    status text NOT NULL CHECK (status IN ('invited', 'joined', 'waitlisted', 'removed', 'left')),
    join_id uuid UNIQUE,
    invited_at timestamptz,
    joined_at timestamptz,
    PRIMARY KEY (event_id, profile_id)
  );
  CREATE INDEX event_attendees_profile ON event_attendees (profile_id, status);
`;

export const down = `
  DROP TABLE event_attendees, events;
  DROP TRIGGER places_update_events ON places;
  DROP FUNCTION propagate_place_columns, copy_place_columns;
`;
