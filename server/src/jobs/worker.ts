import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { Logger, parseCronItems, run, type RunnerOptions, type Task, type WorkerEvents } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from '../context.ts';
import type { Job } from './job.ts';

const WORKER_CONCURRENCY = 2;
const RESTART_DELAY_MS = 1000;
/** Without batching, nothing awaits the write of a job's result, and its failure is an unhandled rejection. */
const RESULT_BATCHING = { completeJobBatchDelay: 0, failJobBatchDelay: 0 };

function createTask(context: Context, job: Job): Task {
  return async (payload) => {
    const stopTimer = context.metrics.jobDuration.startTimer({ name: job.name });
    try {
      await job.run(context, payload);
      stopTimer({ outcome: 'success' });
    } catch (error) {
      stopTimer({ outcome: 'failure' });
      throw error;
    }
  };
}

export function buildWorkerOptions(context: Context, pool: Pool, jobs: Job[]): RunnerOptions {
  return {
    pgPool: pool,
    concurrency: WORKER_CONCURRENCY,
    noHandleSignals: true,
    preset: { worker: RESULT_BATCHING },
    logger: new Logger(() => (level: string, message) => {
      context.logger[level === 'error' ? 'error' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
  };
}

/** Runs queued and scheduled jobs until `signal` aborts, and replaces a runner that a database outage has stopped. */
export async function runWorker(context: Context, pool: Pool, jobs: Job[], signal: AbortSignal): Promise<void> {
  const cronItems = jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : []));
  const abortEvent = once(signal, 'abort');
  const previousPoolIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => previousPoolIds.push(workerPool.id));

  while (!signal.aborted) {
    try {
      // The jobs that a stopped runner held would otherwise stay locked for four hours.
      await pool.query('SELECT graphile_worker.force_unlock_workers($1)', [previousPoolIds]);
      const runner = await run({
        ...buildWorkerOptions(context, pool, jobs),
        events,
        parsedCronItems: parseCronItems(cronItems),
      });
      const isAborted = await Promise.race([abortEvent.then(() => true), runner.promise.then(() => false)]);
      if (isAborted) await runner.stop();
    } catch (error) {
      context.logger.warn({ error }, 'job runner failed');
      await delay(RESTART_DELAY_MS);
    }
  }
}
