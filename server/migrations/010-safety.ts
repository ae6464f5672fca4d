export const up = `
  -- A block covers a mailbox, with one row per profile. Its rows share entry_id, and all but one are inherited.
  CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES profiles,
    blocked_id uuid NOT NULL REFERENCES profiles CHECK (blocked_id <> blocker_id),
    entry_id uuid NOT NULL DEFAULT gen_random_uuid(),
    is_inherited boolean NOT NULL DEFAULT false,
    first_name text,
    photo_key text,
    match_id uuid REFERENCES matches,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
  );
  CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);

  CREATE TABLE reports (
    id uuid PRIMARY KEY,
    reporter_id uuid NOT NULL REFERENCES profiles,
    reported_id uuid NOT NULL REFERENCES profiles CHECK (reported_id <> reporter_id),
    target_type text NOT NULL CHECK (target_type IN ('profile', 'event', 'message')),
    target_id uuid NOT NULL,
    reason text NOT NULL CHECK (reason IN
      ('harassment', 'inappropriate_content', 'spam', 'fake_profile', 'underage', 'safety_threat', 'other')),
    details text NOT NULL CHECK (char_length(details) <= 1000),
    snapshot jsonb,
    status text NOT NULL CHECK (status IN ('open', 'actioned', 'dismissed')),
    created_at timestamptz NOT NULL,
    resolved_at timestamptz CHECK ((resolved_at IS NULL) = (status = 'open'))
  );
  CREATE INDEX reports_queue ON reports (status, created_at, id);
  CREATE INDEX reports_reported ON reports (reported_id, created_at);
  CREATE INDEX reports_reporter ON reports (reporter_id);
`;

export const down = 'DROP TABLE reports, blocks';
