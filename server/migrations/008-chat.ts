export const up = `
  -- A thread has the id of its match or event.
  CREATE TABLE threads (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('match', 'event')),
    last_sequence integer NOT NULL
  );

  CREATE TABLE thread_members (
    thread_id uuid NOT NULL REFERENCES threads,
    profile_id uuid NOT NULL REFERENCES profiles,
    last_read_sequence integer NOT NULL,
    last_read_at timestamptz,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (thread_id, profile_id)
  );
  CREATE INDEX thread_members_profile ON thread_members (profile_id);

  CREATE TABLE messages (
    id uuid PRIMARY KEY,
    thread_id uuid NOT NULL REFERENCES threads,
    sequence integer NOT NULL,
    sender_id uuid NOT NULL REFERENCES profiles,
    client_id uuid,
    kind text NOT NULL CHECK (kind IN ('text', 'proposal', 'system')),
    body text CHECK (char_length(body) BETWEEN 1 AND 1000),
    system_code text CHECK ((system_code IS NOT NULL) = (kind = 'system')),
    proposal_id uuid REFERENCES proposals,
    removal_reason text CHECK (removal_reason IN ('deleted_user', 'moderated')),
    created_at timestamptz NOT NULL,
    UNIQUE (thread_id, sequence),
    CONSTRAINT messages_client_id UNIQUE (sender_id, client_id),
    CHECK ((body IS NOT NULL) = (kind = 'text' AND removal_reason IS NULL))
  );
`;

export const down = 'DROP TABLE messages, thread_members, threads';
