export const up = `
  CREATE TABLE proposals (
    id uuid PRIMARY KEY,
    match_id uuid NOT NULL REFERENCES matches,
    place_id uuid NOT NULL REFERENCES places,
    proposer_id uuid NOT NULL REFERENCES profiles,
    starts_at timestamptz NOT NULL,
    bill bill NOT NULL,
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'countered', 'declined', 'withdrawn', 'expired')),
    created_at timestamptz NOT NULL
  );
  CREATE UNIQUE INDEX proposals_one_pending ON proposals (match_id) WHERE status = 'pending';
  CREATE INDEX proposals_expiry ON proposals (starts_at) WHERE status = 'pending';

  CREATE TABLE meetups (
    id uuid PRIMARY KEY,
    match_id uuid REFERENCES matches,
    event_id uuid UNIQUE REFERENCES events CHECK (num_nonnulls(match_id, event_id) = 1),
    thread_id uuid NOT NULL GENERATED ALWAYS AS (coalesce(match_id, event_id)) STORED,
    proposal_id uuid UNIQUE REFERENCES proposals,
    place_id uuid NOT NULL REFERENCES places,
    organizer_id uuid NOT NULL REFERENCES profiles,
    starts_at timestamptz NOT NULL,
    bill bill NOT NULL,
    status text NOT NULL CHECK (status IN ('scheduled', 'cancelled', 'completed', 'missed')),
    checkins jsonb NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX meetups_match ON meetups (match_id, starts_at);
  CREATE INDEX meetups_thread ON meetups (thread_id, starts_at);
  CREATE INDEX meetups_scheduled ON meetups (starts_at) WHERE status = 'scheduled';
`;

export const down = 'DROP TABLE meetups, proposals';
