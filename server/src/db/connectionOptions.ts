import type { PoolConfig } from 'pg';

const QUERY_TIMEOUT_MS = 5000;
/** A new connection has to plan its prepared statements again. */
const IDLE_TIMEOUT_MS = 600_000;

/** Compiling a statement, or starting parallel workers for it, takes longer than running it. */
export const SESSION_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0';

/** Keep-alive probes detect a peer that has gone without closing the connection. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** For pools of short statements. A request starts with one, so it fails in time when the database stops answering. */
export function buildPoolConfig(databaseUrl: string, poolSize: number): PoolConfig {
  return {
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: poolSize,
    query_timeout: QUERY_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  };
}
