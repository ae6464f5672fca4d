export const up = `
  ALTER TABLE events
    ADD search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(title)) STORED;
  CREATE INDEX events_search ON events USING gin (build_search_keys(search_name))
    WITH (gin_pending_list_limit = 256) WHERE status = 'published';
`;

export const down = 'ALTER TABLE events DROP search_name';
