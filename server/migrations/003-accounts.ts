export const up = `
  CREATE TABLE accounts (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    created_at timestamptz NOT NULL
  );

  CREATE TABLE login_codes (
    email text NOT NULL,
    purpose text NOT NULL CHECK (purpose IN ('member_sign_in', 'staff_sign_in', 'account_deletion')),
    code_hash text NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    token_hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX sessions_account ON sessions (account_id);
  CREATE INDEX sessions_expiry ON sessions (expires_at);

  CREATE TABLE media_files (
    key uuid PRIMARY KEY,
    -- Null between the account's deletion and the purge of its files.
    account_id uuid REFERENCES accounts ON DELETE SET NULL,
    is_attached boolean NOT NULL,
    created_at timestamptz NOT NULL
  );
  CREATE INDEX media_files_account ON media_files (account_id);
  CREATE INDEX media_files_unattached ON media_files (created_at) WHERE NOT is_attached;

  CREATE DOMAIN intent AS text CHECK (VALUE IN ('friends', 'dating', 'both'));
  CREATE DOMAIN bill AS text CHECK (VALUE IN ('treat', 'split', 'invited'));

  CREATE TABLE profiles (
    id uuid PRIMARY KEY,
    auth_id uuid UNIQUE REFERENCES accounts ON DELETE SET NULL,
    email_hash text NOT NULL,
    first_name text NOT NULL CHECK (char_length(first_name) BETWEEN 1 AND 30),
    birth_date date NOT NULL,
    gender text NOT NULL CHECK (gender IN ('woman', 'man', 'non_binary')),
    bio text NOT NULL CHECK (char_length(bio) <= 300),
    photos text[] NOT NULL CHECK (cardinality(photos) <= 6),
    interests text[] NOT NULL CHECK (cardinality(interests) <= 10),
    intent intent NOT NULL,
    bill_pref bill NOT NULL,
    home_lat double precision NOT NULL CHECK (home_lat BETWEEN -90 AND 90),
    home_lng double precision NOT NULL CHECK (home_lng BETWEEN -180 AND 180),
    home_city_id integer REFERENCES cities,
    visible boolean NOT NULL,
    friend_genders text[] NOT NULL CHECK (cardinality(friend_genders) > 0),
    dating_genders text[] NOT NULL CHECK (cardinality(dating_genders) > 0),
    min_age integer,
    max_age integer CHECK (max_age >= min_age),
    invite_code text NOT NULL UNIQUE CHECK (char_length(invite_code) = 8),
    referred_by uuid REFERENCES profiles,
    created_at timestamptz NOT NULL,
    suspended_at timestamptz,
    suspension_reason text CHECK ((suspension_reason IS NULL) = (suspended_at IS NULL)),
    deleted_at timestamptz
  );
  CREATE INDEX profiles_email_hash ON profiles (email_hash);
  -- Covers the discovery predicate, so that counting a place's members reads no profile row.
  CREATE INDEX profiles_discovery ON profiles (id)
    INCLUDE (birth_date, min_age, max_age, gender, intent, friend_genders, dating_genders)
    WHERE visible AND deleted_at IS NULL AND suspended_at IS NULL;
`;

export const down = `
  DROP TABLE profiles, media_files, sessions, login_codes, accounts;
  DROP DOMAIN bill, intent;
`;
