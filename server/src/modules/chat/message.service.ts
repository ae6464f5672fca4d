import { setImmediate } from 'node:timers/promises';
import type { Context } from '../../context.ts';
import { getBoundedPageSize } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { newNotificationEvent } from '../notifications/notification.events.ts';
import { chatErrors, createSendRefusalError } from './chat.errors.ts';
import { newMessageEvent } from './chat.events.ts';
import { Message } from './message.model.ts';
import {
  insertActionMessage,
  insertTextMessage,
  selectMessage,
  selectMessages,
  type MessageFields,
} from './message.queries.ts';
import type { ChatMessage, MessageCreation, MessagePage, MessageQuery, SystemCode } from './message.schemas.ts';
import { serializeMessage, serializeMessageNotification } from './message.serializer.ts';
import { getThreadAccess } from './thread.service.ts';

const MESSAGE_PAGE_SIZE = 30;

export async function listMessages(
  context: Context,
  viewerId: string,
  threadId: string,
  query: MessageQuery,
): Promise<MessagePage> {
  const rows = await selectMessages(context, viewerId, threadId, { ...query, limit: MESSAGE_PAGE_SIZE + 1 });
  if (!rows) throw createNotFoundError('thread');
  const messages = rows.map((row) => serializeMessage(context, row, viewerId));
  const pageSize = getBoundedPageSize(messages, MESSAGE_PAGE_SIZE);
  return { items: messages.slice(0, pageSize), hasMore: messages.length > pageSize };
}

/** Throws `not_found` unless the message is in the viewer's history. */
async function getMessage(context: Context, viewerId: string, messageId: string): Promise<ChatMessage> {
  const row = await selectMessage(context, viewerId, messageId);
  if (!row) throw createNotFoundError('message');
  return serializeMessage(context, row, viewerId);
}

/** Explains a send that stored nothing: returns the original of a resend, or throws the refusal. */
async function resolveUnstoredSend(
  context: Context,
  senderId: string,
  { threadId, clientId }: MessageCreation,
): Promise<ChatMessage> {
  const original = await Message.findOne({ where: { senderId, clientId } });
  if (original?.threadId === threadId) return getMessage(context, senderId, original.id);
  if (original) throw chatErrors.create('client_id_reused', `clientId (${clientId}) belongs to another thread`);

  const { sendRefusal } = await getThreadAccess(context, senderId, threadId);
  // Without a refusal, the chat was unlocked after the insert ran.
  throw createSendRefusalError(sendRefusal ?? 'chat_locked');
}

/** Idempotent by `creation.clientId`. */
export async function sendMessage(context: Context, senderId: string, creation: MessageCreation): Promise<ChatMessage> {
  const row = await insertTextMessage(context, senderId, creation);
  if (!row) return resolveUnstoredSend(context, senderId, creation);

  const message = serializeMessage(context, row.message, senderId);
  context.realtime.emit(newMessageEvent, row.audienceIds, message);
  // Lets the adapter publish the message before this instance works on the notification and the acknowledgement.
  await setImmediate();
  const notifiedIds = row.audienceIds.filter((id) => id !== senderId && !row.mutedIds.includes(id));
  context.realtime.emit(newNotificationEvent, notifiedIds, serializeMessageNotification(message, row.eventTitle));
  return message;
}

async function createActionMessage(context: Context, fields: MessageFields): Promise<void> {
  const row = await insertActionMessage(context, fields);
  if (!row) throw createNotFoundError('thread');
  // A proposal's bill and actions differ by reader; any other message is one broadcast.
  const { message, audienceIds } = row;
  if (message.proposal) {
    for (const id of audienceIds) context.realtime.emit(newMessageEvent, [id], serializeMessage(context, message, id));
  } else {
    context.realtime.emit(newMessageEvent, audienceIds, serializeMessage(context, message, fields.senderId));
  }
}

/** Records an action of `senderId`, who need not be a member of the thread any more. */
export function createSystemMessage(
  context: Context,
  fields: Pick<MessageFields, 'threadId' | 'senderId' | 'proposalId'> & { systemCode: SystemCode },
): Promise<void> {
  return createActionMessage(context, { ...fields, kind: 'system' });
}

export function createProposalMessage(
  context: Context,
  fields: { threadId: string; senderId: string; proposalId: string },
): Promise<void> {
  return createActionMessage(context, { ...fields, kind: 'proposal' });
}
