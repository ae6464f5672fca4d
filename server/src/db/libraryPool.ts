import pg from 'pg';
import type { Logger } from 'pino';
import { buildPoolConfig } from './connectionOptions.ts';

const POOL_SIZE = 8;

/** The pool of the socket adapter, the job worker and the rate limiter, which run outside Sequelize transactions. */
export function createLibraryPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool(buildPoolConfig(databaseUrl, POOL_SIZE));
  const logConnectionError = (error: Error) => logger.warn({ error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
