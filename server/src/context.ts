import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { RateLimiter } from './http/rateLimiter.ts';
import type { Clock } from './lib/clock.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Metrics } from './metrics.ts';
import type { Realtime } from './realtime/realtime.ts';
import type { FileStorage } from './storage/fileStorage.ts';

/** The injected dependencies of one server instance. Services take it as their first parameter. */
export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  metrics: Metrics;
  database: Database;
  storage: FileStorage;
  realtime: Realtime;
  rateLimiter: RateLimiter;
}
