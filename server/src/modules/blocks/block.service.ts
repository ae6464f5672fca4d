import { v7 as generateUuidV7 } from 'uuid';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { buildPage, getCreationSortKey, type Page, type TimeCursor } from '../../http/pagination.ts';
import { applyBlockToEvents } from '../events/eventSafety.service.ts';
import { getMatchPartnerId } from '../matches/match.service.ts';
import { endMatch } from '../matches/matchEnding.service.ts';
import { selectProfileCard } from '../profileCards/profileCard.queries.ts';
import { visibilityUpdateEvent } from '../profiles/profile.events.ts';
import type { Profile } from '../profiles/profile.model.ts';
import { getProfile, lockMailbox, lockProfiles } from '../profiles/profile.service.ts';
import { Block } from './block.model.ts';
import { isVisibleAsAuthor, selectBlocks } from './block.queries.ts';
import type { BlockCreation, BlockEntry } from './block.schemas.ts';
import { serializeBlock } from './block.serializer.ts';
import { copyBlocks } from './blockInheritance.service.ts';

export async function listBlocks(context: Context, blockerId: string, cursor: TimeCursor): Promise<Page<BlockEntry>> {
  const rows = await selectBlocks(context, blockerId, cursor);
  const blocks = rows.map((row) => serializeBlock(context, row));
  return buildPage(blocks, getCreationSortKey);
}

/**
 * Blocking must reveal nothing. So a name and photo are stored only if the blocker can see them now, and an inherited
 * block becomes an entry of its own, as if the member were a stranger.
 */
async function findOrInsertBlock(context: Context, blockerId: string, member: Profile, matchId: string | null) {
  const pair = { blockerId, blockedId: member.id };
  const existingBlock = await Block.findOne({ where: { ...pair, isInherited: false } });
  if (existingBlock) return existingBlock;

  const card = await selectProfileCard(context, blockerId, member.id);
  const isVisible = card !== undefined || (await isVisibleAsAuthor(context, blockerId, member.id));
  const [block] = await Block.upsert({
    ...pair,
    ...(isVisible && { firstName: member.firstName, photoKey: member.photos[0] }),
    entryId: generateUuidV7(),
    isInherited: false,
    matchId,
    createdAt: context.clock.now(),
  });
  return block;
}

/** Idempotent. Covers every profile of the member's mailbox, and accepts a member who is hidden from the blocker. */
export async function createBlock(
  context: Context,
  blockerId: string,
  { targetType, targetId, leaveEventIds = [] }: BlockCreation,
): Promise<void> {
  const matchId = targetType === 'match' ? targetId : null;
  const member = await getProfile(matchId ? await getMatchPartnerId(blockerId, matchId) : targetId);
  if (member.id === blockerId) throw createNotFoundError('profile');

  await context.database.runInTransaction(async () => {
    const mailboxProfiles = await lockMailbox(context, member.emailHash);
    const blockedIds = mailboxProfiles.map(({ id }) => id).filter((id) => id !== blockerId);
    await lockProfiles([blockerId, ...blockedIds]);
    await copyBlocks([await findOrInsertBlock(context, blockerId, member, matchId)], blockedIds);

    for (const otherId of blockedIds) await endMatch(context, { actorId: blockerId, otherId, status: 'blocked' });
    await applyBlockToEvents(context, { blockerId, blockedIds, leaveEventIds });
    context.realtime.emit(visibilityUpdateEvent, [blockerId, ...blockedIds], {});
  });
}

/** Idempotent. Restores no like, match or attendance. */
export async function deleteBlock(context: Context, blockerId: string, entryId: string): Promise<void> {
  const deletedCount = await Block.destroy({ where: { blockerId, entryId } });
  if (deletedCount > 0) context.realtime.emit(visibilityUpdateEvent, [blockerId], {});
}
