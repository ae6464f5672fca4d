export const up = `
  CREATE TABLE coin_ledger_entries (
    id uuid PRIMARY KEY,
    profile_id uuid NOT NULL REFERENCES profiles,
    amount integer NOT NULL CHECK (amount <> 0),
    reason text NOT NULL CHECK (reason IN
      ('signup', 'referral', 'checkin', 'activity', 'unlock_chat', 'join_event', 'create_event', 'refund')),
    ref_id uuid,
    event_id uuid REFERENCES events,
    created_at timestamptz NOT NULL,
    UNIQUE NULLS NOT DISTINCT (profile_id, reason, ref_id),
    CHECK ((amount < 0) = (reason IN ('unlock_chat', 'join_event', 'create_event')))
  );
  CREATE INDEX coin_ledger_entries_history ON coin_ledger_entries (profile_id, created_at DESC, id DESC) INCLUDE (amount);

  CREATE FUNCTION reject_ledger_update() RETURNS trigger LANGUAGE plpgsql AS
    'BEGIN RAISE EXCEPTION ''coin_ledger_entries is append-only''; END';
  CREATE TRIGGER coin_ledger_entries_append_only BEFORE UPDATE ON coin_ledger_entries
    FOR EACH ROW EXECUTE FUNCTION reject_ledger_update();
`;

export const down = `
  DROP TABLE coin_ledger_entries;
  DROP FUNCTION reject_ledger_update;
`;
