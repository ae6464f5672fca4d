import pg from 'pg';
import { v7 as generateUuidV7 } from 'uuid';
import type { Context } from '../../context.ts';
import { buildMutedCondition } from '../notifications/notification.queries.ts';
import type { Message } from './message.model.ts';
import type { MessageCreation, MessageQuery } from './message.schemas.ts';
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

/**
 * Numbers and stores a message if `condition` holds, and finds its recipients. The thread's row lock makes messages
 * commit in sequence order, so a catch-up by sequence skips none.
 */
function buildInsertStatement(condition: string, messageJson: string): string {
  return `
    WITH thread AS (
      UPDATE threads SET last_sequence = last_sequence + 1 WHERE id = $threadId AND ${condition}
      RETURNING id, last_sequence
    ), message AS (
      INSERT INTO messages
        (id, thread_id, sequence, sender_id, client_id, kind, body, system_code, proposal_id, created_at)
      SELECT $id, id, last_sequence, $viewerId, $clientId, $kind, $body, $systemCode, $proposalId, $now FROM thread
      RETURNING *
    )
    SELECT ${messageJson} AS message, ${buildAudienceArray('sender')} AS "audienceIds",
      ARRAY(
        SELECT profile_id FROM thread_members
        WHERE thread_id = $threadId AND ${buildMutedCondition('thread_members.profile_id', 'messages')}
      ) AS "mutedIds",
      (SELECT title FROM events WHERE id = $threadId) AS "eventTitle"
    FROM message JOIN profiles sender ON sender.id = message.sender_id`;
}

const WRITABLE_THREAD_CONDITION = `EXISTS (
  SELECT FROM ${THREAD_TABLES}
  WHERE membership.thread_id = $threadId AND ${READABLE_THREAD_CONDITION} AND ${SEND_REFUSAL_EXPRESSION} IS NULL
)`;
const INSERT_ACTION_STATEMENT = buildInsertStatement('true', buildMessageJson());
const INSERT_TEXT_STATEMENT = buildInsertStatement(WRITABLE_THREAD_CONDITION, buildMessageJson({ isText: true }));

function buildInsertBindings({ clock }: Context, { senderId, ...fields }: MessageFields) {
  const { threadId, kind, clientId = null, body = null, systemCode = null, proposalId = null } = fields;
  const id = generateUuidV7();
  return { id, threadId, viewerId: senderId, kind, clientId, body, systemCode, proposalId, now: clock.now() };
}

/**
 * Every send runs this, so it is one prepared statement. Call it outside a transaction, which a resend would abort.
 * Returns nothing when the sender may not write to the thread, or has used `creation.clientId` before.
 */
export async function insertTextMessage(context: Context, senderId: string, creation: MessageCreation) {
  const bindings = buildInsertBindings(context, { ...creation, senderId, kind: 'text' });
  try {
    const [row] = await context.database.selectPreparedRows<InsertedMessageRow>(INSERT_TEXT_STATEMENT, bindings);
    return row;
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'messages_client_id') return undefined;
    throw error;
  }
}

/** For a proposal or system message, which the action that it records has authorized. */
export async function insertActionMessage(context: Context, fields: MessageFields) {
  const bindings = buildInsertBindings(context, fields);
  const [row] = await context.database.selectRows<InsertedMessageRow>(INSERT_ACTION_STATEMENT, bindings);
  return row;
}

/** Returns nothing when the viewer may not read the thread. */
export async function selectMessages(
  { database }: Context,
  viewerId: string,
  threadId: string,
  { beforeSequence, afterSequence, limit }: MessageQuery & { limit: number },
): Promise<MessageRow[] | undefined> {
  const [row] = await database.selectPreparedRows<{ messages: MessageRow[] }>(
    `SELECT array_to_json(ARRAY(
       SELECT ${buildMessageJson()} ${FROM_VISIBLE_MESSAGES}
         ${beforeSequence === undefined ? '' : 'AND message.sequence < $beforeSequence'}
         ${afterSequence === undefined ? '' : 'AND message.sequence > $afterSequence'}
       ORDER BY message.sequence ${afterSequence === undefined ? 'DESC' : 'ASC'}
       LIMIT $limit
     )) AS messages
     FROM ${THREAD_TABLES} WHERE membership.thread_id = $threadId AND ${READABLE_THREAD_CONDITION}`,
    { viewerId, threadId, beforeSequence, afterSequence, limit },
  );
  return row?.messages;
}

export async function selectMessage(
  { database }: Context,
  viewerId: string,
  messageId: string,
): Promise<MessageRow | undefined> {
  const [row] = await database.selectPreparedRows<{ message: MessageRow }>(
    `SELECT visible.message FROM ${THREAD_TABLES}
     CROSS JOIN LATERAL (SELECT ${buildMessageJson()} AS message ${FROM_VISIBLE_MESSAGES} AND message.id = $messageId) visible
     WHERE ${READABLE_THREAD_CONDITION}`,
    { viewerId, messageId },
  );
  return row?.message;
}
