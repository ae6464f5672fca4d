import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context.ts';
import type { Job } from './job.ts';

const WORKER_CONCURRENCY = 2;

export function buildWorkerOptions(context: Context, pool: Pool, jobs: Job[]): RunnerOptions {
  return {
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, (payload: unknown) => job.run(context, payload)])),
  };
}

export function startWorker(context: Context, pool: Pool, jobs: Job[]): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  return run({ ...buildWorkerOptions(context, pool, jobs), parsedCronItems: parseCronItems(cronItems) });
}
