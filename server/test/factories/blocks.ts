import type { FactoryTarget } from './factoryTarget.ts';

/** Inserts only the block; a match between the two stays as it is. */
export function createTestBlock({ context }: FactoryTarget, blocker: { id: string }, blocked: { id: string }) {
  return context.database.executeStatement(
    'INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($blockerId, $blockedId, $now)',
    { blockerId: blocker.id, blockedId: blocked.id, now: context.clock.now() },
  );
}
