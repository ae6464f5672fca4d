import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { createTemporaryDatabase, dropDatabase } from '../dev/databaseAdmin.ts';
import { loadDevEnvironment } from '../dev/environment.ts';
import { parseConfig, type Config } from '../src/config.ts';
import type { Database } from '../src/db/database.ts';
import { applyMigrations } from '../src/db/migrator.ts';
import { buildWorkerOptions } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';
import type { Mailer } from '../src/mail/mailer.ts';
import { jobs } from '../src/modules/index.ts';
import { startServer } from '../src/server.ts';
import { INITIAL_TEST_TIME, TestClock } from './TestClock.ts';

interface TemporaryServerOptions {
  createMailer: (config: Config) => Mailer;
  templateDatabaseUrl?: string;
  environment?: NodeJS.ProcessEnv;
}

export type TemporaryServer = Awaited<ReturnType<typeof startTemporaryServer>>;

/** One statement, so that foreign keys are checked after all deletes. TRUNCATE is slower on small tables. */
async function deleteAllRows(database: Database): Promise<void> {
  const tables = await database.selectRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'",
    {},
  );
  const deletes = tables.map(({ name }) => `deleted_${name} AS (DELETE FROM ${name})`);
  await database.sequelize.query(`WITH ${deletes.join(', ')} SELECT 1`);
  await database.sequelize.query('SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))');
}

/** The real server on a free port, with its own database, media directory and test clock. */
export async function startTemporaryServer({ createMailer, templateDatabaseUrl, environment }: TemporaryServerOptions) {
  const config = parseConfig({
    ...loadDevEnvironment(),
    DATABASE_URL: await createTemporaryDatabase(templateDatabaseUrl),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'samespot-media-')),
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  if (!templateDatabaseUrl) await applyMigrations(config.DATABASE_URL);

  const clock = new TestClock();
  const logger = createLogger(config.LOG_LEVEL);
  const server = await startServer({ config, clock, logger, mailer: createMailer(config) });
  const { context, libraryPool } = server;

  return {
    context,
    clock,
    url: `http://127.0.0.1:${server.port}`,
    async runScheduledJob(name: string) {
      const job = jobs.find((candidate) => candidate.name === name);
      if (!job?.schedule) throw new Error(`name (${name}) matches no scheduled job`);
      await job.run(context);
    },
    runQueuedJobs: () => runOnce(buildWorkerOptions(context, libraryPool, jobs)),
    /** The socket adapter publishes through this pool, and holds one of its connections to listen. */
    hasPendingEvents: () => libraryPool.waitingCount > 0 || libraryPool.totalCount - libraryPool.idleCount > 1,
    async resetState() {
      clock.setTime(INITIAL_TEST_TIME);
      await deleteAllRows(context.database);
    },
    async close() {
      await server.close();
      await dropDatabase(config.DATABASE_URL);
      await rm(config.MEDIA_DIRECTORY, { recursive: true });
    },
  };
}
