import { Block } from './block.model.ts';

/** Applies the blocks against a mailbox's earlier profiles to its new one. */
export async function inheritBlocks(earlierProfileIds: string[], profileId: string): Promise<void> {
  const blocks = await Block.findAll({ where: { blockedId: earlierProfileIds } });
  await Block.bulkCreate(
    blocks.map(({ blockerId, createdAt }) => ({ blockerId, blockedId: profileId, createdAt })),
    { ignoreDuplicates: true },
  );
}
