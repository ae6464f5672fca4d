import type { WhereOptions } from 'sequelize';
import type { Context } from '../../context.ts';
import { messageRemovedEvent } from './chat.events.ts';
import { Message } from './message.model.ts';
import { listThreadMemberIds } from './thread.service.ts';

async function replaceWithMarker(
  context: Context,
  where: WhereOptions<Message>,
  removalReason: Message['removalReason'],
): Promise<void> {
  const affectedThreads = await Message.findAll({ where, attributes: ['threadId'], group: 'threadId' });
  await Message.update({ body: null, proposalId: null, removalReason }, { where });
  for (const { threadId } of affectedThreads) {
    context.realtime.emit(messageRemovedEvent, await listThreadMemberIds(threadId), { threadId });
  }
}

/** A moderator's removal. Does nothing when the message is missing or already removed. */
export function removeMessage(context: Context, messageId: string): Promise<void> {
  return replaceWithMarker(context, { id: messageId, removalReason: null }, 'moderated');
}

export function replaceMessagesWithDeletedUserMarker(context: Context, senderId: string): Promise<void> {
  return replaceWithMarker(context, { senderId }, 'deleted_user');
}
