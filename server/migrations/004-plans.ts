export const up = `
  CREATE TABLE place_plans (
    id uuid PRIMARY KEY,
    profile_id uuid NOT NULL REFERENCES profiles,
    place_id uuid NOT NULL REFERENCES places,
    date date NOT NULL,
    window_start time NOT NULL,
    window_end time NOT NULL CHECK (window_end <> window_start),
    day_period text NOT NULL CHECK (day_period IN ('morning', 'afternoon', 'evening')),
    activity_type text NOT NULL CHECK (activity_type IN
      ('coffee', 'food', 'walking', 'hiking', 'running', 'gym', 'sports', 'swimming', 'concerts', 'hangout')),
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    -- Set by a job after expiry, so that the plan stops ranking its place on the map. Reads use expires_at.
    is_archived boolean NOT NULL DEFAULT false,
    UNIQUE (profile_id, place_id, date)
  );
  CREATE INDEX place_plans_place ON place_plans (place_id, expires_at) INCLUDE (profile_id, date, day_period, activity_type);
  CREATE INDEX place_plans_unarchived ON place_plans (expires_at) WHERE NOT is_archived;
`;

export const down = 'DROP TABLE place_plans';
