import type { PoolConfig } from 'pg';

const QUERY_TIMEOUT_MS = 5000;

/** Keep-alive probes detect a peer that has gone without closing the connection. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** For pools of short statements. A request starts with one, so it fails in time when the database stops answering. */
export function buildPoolConfig(databaseUrl: string, poolSize: number): PoolConfig {
  return { ...CONNECTION_OPTIONS, connectionString: databaseUrl, max: poolSize, query_timeout: QUERY_TIMEOUT_MS };
}
