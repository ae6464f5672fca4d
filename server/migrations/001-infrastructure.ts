export const up = `
  CREATE EXTENSION IF NOT EXISTS pg_trgm;
  CREATE EXTENSION IF NOT EXISTS btree_gin;

  -- Layout required by rate-limiter-flexible. Unlogged: a counter is not worth a disk flush per request.
  CREATE UNLOGGED TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );

  -- Layout required by @socket.io/postgres-adapter.
  CREATE TABLE socket_io_attachments (
    id bigserial UNIQUE,
    created_at timestamptz DEFAULT now(),
    payload bytea
  );
`;

export const down = 'DROP TABLE socket_io_attachments, rate_limits';
