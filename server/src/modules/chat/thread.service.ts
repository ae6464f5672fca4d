import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page } from '../../http/pagination.ts';
import { createSendRefusalError } from './chat.errors.ts';
import { chatLockedEvent, readEvent, typingEvent } from './chat.events.ts';
import { Thread } from './thread.model.ts';
import { selectThreadAccess, selectThreadDetail, selectThreads, type ThreadAccessRow } from './thread.queries.ts';
import type { ThreadDetail, ThreadKind, ThreadQuery, ThreadSummary } from './thread.schemas.ts';
import { serializeThreadDetail, serializeThreadSummary } from './thread.serializer.ts';
import { ThreadMember } from './threadMember.model.ts';

/** Idempotent. The member can read the earlier messages, which do not count as unread. */
export async function addThreadMember({ clock }: Context, threadId: string, profileId: string): Promise<void> {
  const { lastSequence } = await Thread.findByPk(threadId, { rejectOnEmpty: true });
  const member = { threadId, profileId, lastReadSequence: lastSequence, joinedAt: clock.now() };
  await ThreadMember.bulkCreate([member], { ignoreDuplicates: true });
}

/** `id` is the id of the match or event. A thread that already exists keeps its history. */
export async function createThread(
  context: Context,
  { id, kind, memberIds }: { id: string; kind: ThreadKind; memberIds: string[] },
): Promise<void> {
  await Thread.bulkCreate([{ id, kind, lastSequence: 0 }], { ignoreDuplicates: true });
  for (const profileId of memberIds) await addThreadMember(context, id, profileId);
}

export async function removeThreadMember(context: Context, threadId: string, profileId: string): Promise<void> {
  const removedCount = await ThreadMember.destroy({ where: { threadId, profileId } });
  if (removedCount > 0) context.realtime.emit(chatLockedEvent, [profileId], { threadId });
}

/** Applies no visibility rule, so it is for events that name no member. */
export async function listThreadMemberIds(threadId: string): Promise<string[]> {
  const members = await ThreadMember.findAll({ where: { threadId }, attributes: ['profileId'] });
  return members.map(({ profileId }) => profileId);
}

/** Throws `not_found` unless the viewer may read the thread. */
export async function getThreadAccess(context: Context, viewerId: string, threadId: string): Promise<ThreadAccessRow> {
  const access = await selectThreadAccess(context, viewerId, threadId);
  if (!access) throw createNotFoundError('thread');
  return access;
}

export async function listThreads(
  context: Context,
  viewerId: string,
  query: ThreadQuery,
): Promise<Page<ThreadSummary>> {
  const rows = await selectThreads(context, viewerId, query);
  const threads = rows.map((row) => serializeThreadSummary(context, row, viewerId));
  return buildBoundedPage(threads, ({ lastActivityAt, id }) => ({ time: lastActivityAt, id }));
}

export async function getThread(context: Context, viewerId: string, threadId: string): Promise<ThreadDetail> {
  const row = await selectThreadDetail(context, viewerId, threadId);
  if (!row) throw createNotFoundError('thread');
  return serializeThreadDetail(context, row, viewerId);
}

/** Moves the read position forwards only, and never past the last message. */
export async function markThreadRead(
  context: Context,
  profileId: string,
  threadId: string,
  requestedSequence: number,
): Promise<void> {
  const { kind, lastSequence, audienceIds } = await getThreadAccess(context, profileId, threadId);
  const sequence = Math.min(requestedSequence, lastSequence);
  const now = context.clock.now();
  const [updatedCount] = await ThreadMember.update(
    { lastReadSequence: sequence, lastReadAt: now },
    { where: { threadId, profileId, lastReadSequence: { [Op.lt]: sequence } } },
  );
  if (updatedCount === 0) return;

  const recipientIds = kind === 'match' ? audienceIds : [profileId];
  context.realtime.emit(readEvent, recipientIds, { threadId, profileId, sequence, readAt: now.toISOString() });
}

export async function broadcastTyping(context: Context, profileId: string, threadId: string): Promise<void> {
  const { sendRefusal, viewerFirstName, audienceIds } = await getThreadAccess(context, profileId, threadId);
  if (sendRefusal) throw createSendRefusalError(sendRefusal);
  const recipientIds = audienceIds.filter((id) => id !== profileId);
  context.realtime.emit(typingEvent, recipientIds, { threadId, profileId, firstName: viewerFirstName });
}
