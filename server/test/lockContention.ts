import type { FactoryTarget } from './factories/factoryTarget.ts';
import { waitUntil } from './waitUntil.ts';

/** Resolves once another connection waits for a lock that the open transaction holds. */
export async function waitForLockContention({ context }: FactoryTarget): Promise<void> {
  const sql = 'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))';
  await waitUntil(async () => (await context.database.selectRows(sql, {})).length > 0);
}
