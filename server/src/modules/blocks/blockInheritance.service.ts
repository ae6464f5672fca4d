import { Block } from './block.model.ts';

/** Extends each of `blocks` to `profileIds`, which are other profiles of the blocked mailbox. */
export async function copyBlocks(blocks: Block[], profileIds: string[]): Promise<void> {
  const copies = blocks.flatMap(({ blockerId, entryId, createdAt }) =>
    profileIds.map((blockedId) => ({ blockerId, blockedId, entryId, createdAt, isInherited: true })),
  );
  await Block.bulkCreate(copies, { ignoreDuplicates: true });
}

/** Applies the blocks against a mailbox's earlier profiles to its new one. */
export async function inheritBlocks(earlierProfileIds: string[], profileId: string): Promise<void> {
  await copyBlocks(await Block.findAll({ where: { blockedId: earlierProfileIds } }), [profileId]);
}
