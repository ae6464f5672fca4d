import type { z } from 'zod';
import type { Context } from '../context.ts';

export interface Job {
  name: string;
  /** A crontab schedule in UTC. */
  schedule?: string;
  run: (context: Context, payload?: unknown) => Promise<void>;
}

/** A job that one instance runs on `schedule`. It reads the time from the context's clock. */
export function defineScheduledJob(name: string, schedule: string, run: (context: Context) => Promise<void>): Job {
  return { name, schedule, run };
}

/** A job that services enqueue. A failed run is retried, so `run` must be idempotent. */
export function defineQueuedJob<Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (context: Context, payload: Payload) => Promise<void>,
) {
  return {
    name,
    run: (context: Context, payload: unknown) => run(context, payloadSchema.parse(payload)),
    /** Joins the open transaction, so the job exists only if that commits. */
    enqueue: (context: Context, payload: Payload) =>
      context.database.executeStatement('SELECT graphile_worker.add_job($name, $payload::json)', {
        name,
        payload: JSON.stringify(payload),
      }),
  };
}
