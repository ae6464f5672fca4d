import type { WhereOptions } from 'sequelize';
import type { Context } from '../../context.ts';
import { messageRemovedEvent } from './chat.events.ts';
import { Message } from './message.model.ts';
import { ThreadMember } from './threadMember.model.ts';

async function replaceWithMarker(
  context: Context,
  where: WhereOptions<Message>,
  removalReason: Message['removalReason'],
): Promise<void> {
  const affectedThreads = await Message.findAll({ where, attributes: ['threadId'], group: 'threadId' });
  await Message.update({ body: null, proposalId: null, removalReason }, { where });

  const threadIds = affectedThreads.map(({ threadId }) => threadId);
  const members = await ThreadMember.findAll({ where: { threadId: threadIds }, attributes: ['threadId', 'profileId'] });
  for (const threadId of threadIds) {
    const memberIds = members.filter((member) => member.threadId === threadId).map(({ profileId }) => profileId);
    context.realtime.emit(messageRemovedEvent, memberIds, { threadId });
  }
}

/** A moderator's removal. Does nothing when the message is missing or already removed. */
export function removeMessage(context: Context, messageId: string): Promise<void> {
  return replaceWithMarker(context, { id: messageId, removalReason: null }, 'moderated');
}

export function replaceMessagesWithDeletedUserMarker(context: Context, senderId: string): Promise<void> {
  return replaceWithMarker(context, { senderId }, 'deleted_user');
}
