export const up = `
  CREATE TABLE likes (
    from_id uuid NOT NULL REFERENCES profiles,
    to_id uuid NOT NULL REFERENCES profiles CHECK (to_id <> from_id),
    place_id uuid REFERENCES places,
    kind text NOT NULL CHECK (kind IN ('like', 'pass')),
    intent intent CHECK (intent <> 'both') CHECK ((intent IS NULL) = (kind = 'pass')),
    is_concealed boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (from_id, to_id)
  );
  CREATE INDEX likes_received ON likes (to_id, created_at DESC, from_id DESC);

  CREATE TABLE matches (
    id uuid PRIMARY KEY,
    a_id uuid NOT NULL REFERENCES profiles,
    b_id uuid NOT NULL REFERENCES profiles CHECK (a_id < b_id),
    place_id uuid REFERENCES places,
    intent intent NOT NULL CHECK (intent <> 'both'),
    status text NOT NULL CHECK (status IN ('active', 'unmatched', 'blocked')),
    chat_unlocked boolean NOT NULL,
    unlocked_by uuid REFERENCES profiles CHECK ((unlocked_by IS NOT NULL) = chat_unlocked),
    created_at timestamptz NOT NULL,
    ended_at timestamptz CHECK ((ended_at IS NULL) = (status = 'active')),
    UNIQUE (a_id, b_id)
  );
  CREATE INDEX matches_b ON matches (b_id);
  CREATE INDEX matches_unmatched ON matches (a_id, b_id) WHERE status = 'unmatched';
`;

export const down = 'DROP TABLE matches, likes';
