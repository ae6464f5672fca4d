export const up = `
  CREATE TABLE blocks (
    blocker_id uuid NOT NULL REFERENCES profiles,
    blocked_id uuid NOT NULL REFERENCES profiles CHECK (blocked_id <> blocker_id),
    created_at timestamptz NOT NULL,
    PRIMARY KEY (blocker_id, blocked_id)
  );
  CREATE INDEX blocks_blocked ON blocks (blocked_id, blocker_id);
`;

export const down = 'DROP TABLE blocks';
