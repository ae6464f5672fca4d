import { v7 as generateUuidV7 } from 'uuid';
import type { Context } from '../../context.ts';
import { buildMutedCondition } from '../notifications/notification.queries.ts';
import type { Message } from './message.model.ts';
import type { MessageQuery } from './message.schemas.ts';
import { buildMessageJson, type MessageRow } from './message.serializer.ts';
import {
  buildAudienceArray,
  FROM_VISIBLE_MESSAGES,
  READABLE_THREAD_CONDITION,
  SEND_REFUSAL_EXPRESSION,
  THREAD_TABLES,
} from './threadAccess.ts';

export type MessageFields = Pick<Message, 'threadId' | 'senderId' | 'kind'> &
  Partial<Pick<Message, 'clientId' | 'body' | 'systemCode' | 'proposalId'>>;

interface InsertedMessageRow {
  message: MessageRow;
  audienceIds: string[];
  mutedIds: string[];
  eventTitle: string | null;
}

const WRITABLE_THREAD_CONDITION = `EXISTS (
  SELECT FROM ${THREAD_TABLES}
  WHERE membership.thread_id = $threadId AND ${READABLE_THREAD_CONDITION} AND ${SEND_REFUSAL_EXPRESSION} IS NULL
)`;

/**
 * Authorizes, numbers and stores a message and finds its recipients, in one statement because every send runs it.
 * The thread's row lock makes messages commit in sequence order, so a catch-up by sequence skips none.
 * Returns nothing for a text whose sender may not write. The other kinds are authorized by the action they record.
 */
export async function insertMessage(
  { database, clock }: Context,
  fields: MessageFields,
): Promise<InsertedMessageRow | undefined> {
  const { threadId, senderId, kind, clientId = null, body = null, systemCode = null, proposalId = null } = fields;
  const isText = kind === 'text';
  const [row] = await database.selectRows<InsertedMessageRow>(
    `WITH thread AS (
       UPDATE threads SET last_sequence = last_sequence + 1
       WHERE id = $threadId AND ${isText ? WRITABLE_THREAD_CONDITION : 'true'}
       RETURNING id, last_sequence
     ), message AS (
       INSERT INTO messages (id, thread_id, sequence, sender_id, client_id, kind, body, system_code, proposal_id, created_at)
       SELECT $id, id, last_sequence, $viewerId, $clientId, $kind, $body, $systemCode, $proposalId, $now FROM thread
       RETURNING *
     )
     SELECT ${buildMessageJson({ isText })} AS message, ${buildAudienceArray('sender')} AS "audienceIds",
       ARRAY(
         SELECT profile_id FROM thread_members
         WHERE thread_id = $threadId AND ${buildMutedCondition('thread_members.profile_id', 'messages')}
       ) AS "mutedIds",
       (SELECT title FROM events WHERE id = $threadId) AS "eventTitle"
     FROM message JOIN profiles sender ON sender.id = message.sender_id`,
    {
      id: generateUuidV7(),
      threadId,
      viewerId: senderId,
      clientId,
      kind,
      body,
      systemCode,
      proposalId,
      now: clock.now(),
    },
  );
  return row;
}

/** Returns nothing when the viewer may not read the thread. */
export async function selectMessages(
  { database }: Context,
  viewerId: string,
  threadId: string,
  { beforeSequence, afterSequence, limit }: MessageQuery & { limit: number },
): Promise<MessageRow[] | undefined> {
  const [row] = await database.selectRows<{ messages: MessageRow[] }>(
    `SELECT array_to_json(ARRAY(
       SELECT ${buildMessageJson()} ${FROM_VISIBLE_MESSAGES}
         AND ($beforeSequence::int IS NULL OR message.sequence < $beforeSequence)
         AND ($afterSequence::int IS NULL OR message.sequence > $afterSequence)
       ORDER BY message.sequence ${afterSequence === undefined ? 'DESC' : 'ASC'}
       LIMIT $limit
     )) AS messages
     FROM ${THREAD_TABLES} WHERE membership.thread_id = $threadId AND ${READABLE_THREAD_CONDITION}`,
    { viewerId, threadId, beforeSequence: beforeSequence ?? null, afterSequence: afterSequence ?? null, limit },
  );
  return row?.messages;
}

export async function selectMessage(
  { database }: Context,
  viewerId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [row] = await database.selectRows<{ message: MessageRow }>(
    `SELECT visible.message FROM ${THREAD_TABLES}
     CROSS JOIN LATERAL (SELECT ${buildMessageJson()} AS message ${FROM_VISIBLE_MESSAGES} AND message.id = $messageId) visible
     WHERE ${READABLE_THREAD_CONDITION}`,
    { viewerId, messageId },
  );
  return row?.message;
}
