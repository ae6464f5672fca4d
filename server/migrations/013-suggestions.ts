export const up = `
  CREATE TABLE place_suggestions (
    id uuid PRIMARY KEY,
    profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 80),
    category text NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    status text NOT NULL CHECK (status IN ('pending', 'approved', 'rejected')),
    place_id uuid REFERENCES places CHECK ((place_id IS NOT NULL) = (status = 'approved')),
    created_at timestamptz NOT NULL
  );
  CREATE INDEX place_suggestions_status ON place_suggestions (status, created_at, id);
  CREATE INDEX place_suggestions_profile ON place_suggestions (profile_id);
`;

export const down = 'DROP TABLE place_suggestions';
