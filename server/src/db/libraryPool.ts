import pg from 'pg';
import type { Logger } from 'pino';

const POOL_SIZE = 8;
const CONNECTION_TIMEOUT_MS = 5000;

/** The pool of the socket adapter, the job worker and the rate limiter, which run outside Sequelize transactions. */
export function createLibraryPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
