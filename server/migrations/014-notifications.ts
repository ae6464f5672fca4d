export const up = `
  CREATE TABLE notifications (
    id uuid PRIMARY KEY,
    recipient_id uuid NOT NULL REFERENCES profiles,
    kind text NOT NULL,
    actor_id uuid REFERENCES profiles,
    place_id uuid REFERENCES places,
    starts_at timestamptz,
    match_id uuid REFERENCES matches,
    meetup_id uuid REFERENCES meetups,
    event_id uuid REFERENCES events,
    event_title text CHECK ((event_title IS NULL) = (event_id IS NULL)),
    is_read boolean NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX notifications_recipient ON notifications (recipient_id, created_at DESC, id DESC);
  CREATE INDEX notifications_unread ON notifications (recipient_id) WHERE NOT is_read;
  CREATE INDEX notifications_actor ON notifications (actor_id);
  CREATE INDEX notifications_event ON notifications (event_id) WHERE event_id IS NOT NULL;
  CREATE INDEX notifications_age ON notifications (created_at);
  -- Alternating between like and pass does not notify the recipient again.
  CREATE UNIQUE INDEX notifications_one_like ON notifications (recipient_id, actor_id) WHERE kind = 'like';

  CREATE TABLE notification_mutes (
    profile_id uuid NOT NULL REFERENCES profiles,
    category text NOT NULL CHECK (category IN ('likes', 'matches', 'messages', 'proposals', 'meetups', 'events')),
    PRIMARY KEY (profile_id, category)
  );

  CREATE TABLE push_tokens (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    token text NOT NULL
  );
`;

export const down = 'DROP TABLE push_tokens, notification_mutes, notifications';
