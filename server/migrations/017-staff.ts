export const up = `
  -- A removed staff member keeps their row, so that the audit log can name them.
  CREATE TABLE staff_members (
    id uuid PRIMARY KEY,
    email text NOT NULL,
    role text NOT NULL CHECK (role IN ('moderator', 'partner')),
    created_at timestamptz NOT NULL,
    removed_at timestamptz
  );
  CREATE UNIQUE INDEX staff_members_email ON staff_members (email) WHERE removed_at IS NULL;

  CREATE TABLE staff_sessions (
    token_hash text PRIMARY KEY,
    staff_id uuid NOT NULL REFERENCES staff_members,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE place_assignments (
    staff_id uuid NOT NULL REFERENCES staff_members,
    place_id uuid NOT NULL REFERENCES places,
    PRIMARY KEY (staff_id, place_id)
  );

  -- An entry holds ids only. Names are joined on read, so a member's purge has nothing to remove here.
  CREATE TABLE audit_entries (
    id uuid PRIMARY KEY,
    -- Null for the operator's command.
    actor_id uuid REFERENCES staff_members,
    action text NOT NULL,
    profile_id uuid REFERENCES profiles,
    report_id uuid REFERENCES reports,
    event_id uuid REFERENCES events,
    place_id uuid REFERENCES places,
    suggestion_id uuid REFERENCES place_suggestions ON DELETE SET NULL,
    offer_id uuid REFERENCES offers ON DELETE SET NULL,
    staff_id uuid REFERENCES staff_members,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX audit_entries_time ON audit_entries (created_at, id);
  CREATE INDEX audit_entries_suggestion ON audit_entries (suggestion_id) WHERE suggestion_id IS NOT NULL;

  ALTER TABLE profiles
    ADD search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(first_name)) STORED;
  CREATE INDEX profiles_search ON profiles USING gin (build_search_keys(search_name))
    WITH (gin_pending_list_limit = 256);
  CREATE INDEX profiles_creation ON profiles (created_at, id);
  CREATE INDEX profiles_suspended ON profiles (created_at, id) WHERE suspended_at IS NOT NULL;
  CREATE INDEX accounts_email_prefix ON accounts (email text_pattern_ops);
  CREATE INDEX places_hidden ON places (search_name, id) WHERE status = 'hidden';
  CREATE INDEX places_edited ON places (search_name, id) WHERE edited_at IS NOT NULL;
  CREATE INDEX meetups_place ON meetups (place_id, starts_at);
`;

export const down = `
  DROP INDEX meetups_place, places_edited, places_hidden, accounts_email_prefix, profiles_suspended, profiles_creation;
  ALTER TABLE profiles DROP search_name;
  DROP TABLE audit_entries, place_assignments, staff_sessions, staff_members;
`;
