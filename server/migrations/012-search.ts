export const up = String.raw`
  CREATE EXTENSION IF NOT EXISTS unaccent;

  -- Lowercase text without accents. The ICU collation makes lower() independent of the database's locale.
  CREATE FUNCTION fold_search_text(input text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN translate(
    lower(regexp_replace(unaccent('unaccent', normalize(input, NFKD)), '[\u0300-\u036f'']', '', 'g') COLLATE "und-x-icu"),
    'ς', 'σ'
  );

  -- Folded words, separated by one space. A Han character counts as a word, because that script has no spaces.
  CREATE FUNCTION normalize_search_text(input text) RETURNS text IMMUTABLE PARALLEL SAFE
  RETURN btrim(regexp_replace(
    regexp_replace(fold_search_text(input), '[\u4e00-\u9fff]', ' \& ', 'g'),
    '[\s"(),./:;<>!?-]+', ' ', 'g'
  ));

  CREATE FUNCTION list_prefix_deletions(word text, prefix_length integer) RETURNS SETOF text IMMUTABLE PARALLEL SAFE
  BEGIN ATOMIC
    SELECT overlay(left(word, prefix_length) PLACING '' FROM generate_series(1, prefix_length) FOR 1);
  END;

  -- Symmetric-delete keys: two prefixes that differ by one typo are equal after a deletion from each.
  -- The cost keeps the planner from computing the keys in a sequential scan.
  CREATE FUNCTION build_search_keys(search_name text) RETURNS text[] IMMUTABLE PARALLEL SAFE COST 1000
  RETURN ARRAY(
    SELECT key
    FROM string_to_table(search_name, ' ') word, LATERAL (
      VALUES (left(word, 1)), (left(word, 2))
      UNION ALL SELECT * FROM list_prefix_deletions(word, 4)
      UNION ALL SELECT * FROM list_prefix_deletions(word, 5)
    ) keys (key)
  );

  ALTER TABLE places
    ADD search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED;
  -- Every search reads the whole pending list, so it is limited to 256 kB.
  CREATE INDEX places_search ON places USING gin (city_id, build_search_keys(search_name))
    WITH (gin_pending_list_limit = 256) WHERE status = 'published';

  ALTER TABLE cities
    ADD search_name text COLLATE "C" NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED;
  CREATE INDEX cities_search ON cities USING gin (build_search_keys(search_name)) WITH (gin_pending_list_limit = 256);

  CREATE TABLE city_alternate_names (
    search_name text COLLATE "C",
    city_id integer REFERENCES cities ON DELETE CASCADE,
    PRIMARY KEY (search_name, city_id)
  );
`;

export const down = `
  DROP TABLE city_alternate_names;
  ALTER TABLE cities DROP search_name;
  ALTER TABLE places DROP search_name;
  DROP FUNCTION build_search_keys, list_prefix_deletions, normalize_search_text, fold_search_text;
`;
