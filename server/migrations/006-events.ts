export const up = `
  CREATE TABLE events (
    id uuid PRIMARY KEY,
    host_id uuid NOT NULL REFERENCES profiles,
    place_id uuid NOT NULL REFERENCES places,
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
  CREATE INDEX events_place ON events (place_id, starts_at) WHERE status = 'published';
  CREATE INDEX events_cover ON events (cover_key) WHERE cover_key IS NOT NULL;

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

export const down = 'DROP TABLE event_attendees, events';
