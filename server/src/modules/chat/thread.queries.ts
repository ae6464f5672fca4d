import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { PlaceCategory } from '../places/place.schemas.ts';
import { buildPlaceSummarySubquery } from '../places/placeSummarySubquery.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import { buildProposalSubquery, type ProposalRow } from '../proposals/proposal.serializer.ts';
import { buildMessageJson, type MessageRow } from './message.serializer.ts';
import type { SendRefusal, ThreadDetail, ThreadQuery, ThreadSummary } from './thread.schemas.ts';
import {
  buildAudienceArray,
  FROM_VISIBLE_MESSAGES,
  READABLE_THREAD_CONDITION,
  SEND_REFUSAL_EXPRESSION,
  THREAD_TABLES,
} from './threadAccess.ts';

/** Counting stops here, so that a long unread thread costs no more than a short one. */
const MAX_UNREAD_COUNT = 100;

export interface ThreadSummaryRow extends Pick<ThreadSummary, 'id' | 'kind' | 'isLocked' | 'unreadCount'> {
  partner: ProfileSummaryRow | null;
  event: { title: string; category: PlaceCategory; coverKey: string | null } | null;
  lastMessage: MessageRow | null;
  lastActivityAt: Date;
}

type DetailField = 'intent' | 'place' | 'memberCount' | 'lastReadSequence' | 'partnerReadReceipt' | 'sendRefusal';
export type ThreadDetailRow = ThreadSummaryRow &
  Pick<ThreadDetail, DetailField> & { pendingProposal: ProposalRow | null };

export interface ThreadAccessRow extends Pick<ThreadSummary, 'kind'> {
  lastSequence: number;
  sendRefusal: SendRefusal | null;
  viewerFirstName: string;
  audienceIds: string[];
}

const FROM_READABLE_THREADS = `
  FROM ${THREAD_TABLES} JOIN threads thread ON thread.id = membership.thread_id WHERE ${READABLE_THREAD_CONDITION}`;

const IS_LOCKED_EXPRESSION = '(match.chat_unlocked IS FALSE)';

const PENDING_PROPOSAL_ID_SUBQUERY = `(
  SELECT id FROM proposals WHERE match_id = match.id AND status = 'pending' AND starts_at > $now
)`;

/** A group's system messages, such as each join, are not worth a badge. */
const UNREAD_COUNT_SUBQUERY = `(
  SELECT count(*)::int FROM (
    SELECT ${FROM_VISIBLE_MESSAGES}
      AND message.sequence > membership.last_read_sequence AND sender.id <> viewer.id
      AND message.removal_reason IS NULL AND (message.kind <> 'system' OR thread.kind = 'match')
    ORDER BY message.sequence LIMIT ${MAX_UNREAD_COUNT}
  ) unread
)`;

function buildLastMessageSubquery(expression: string): string {
  return `(SELECT ${expression} ${FROM_VISIBLE_MESSAGES} ORDER BY message.sequence DESC LIMIT 1)`;
}

/** Computed per viewer, so that a message from a blocked attendee does not move the thread. */
const LAST_ACTIVITY_EXPRESSION = `greatest(membership.joined_at, ${buildLastMessageSubquery('message.created_at')})`;

const SUMMARY_COLUMNS = `
  thread.id, thread.kind, ${IS_LOCKED_EXPRESSION} AS "isLocked",
  CASE WHEN thread.kind = 'match' AND partner.deleted_at IS NULL THEN ${buildProfileSummaryJson('partner')} END AS partner,
  (
    SELECT json_build_object('title', event.title, 'category', category, 'coverKey', event.cover_key)
    FROM places WHERE id = event.place_id
  ) AS event,
  ${buildLastMessageSubquery(buildMessageJson())} AS "lastMessage",
  ${LAST_ACTIVITY_EXPRESSION} AS "lastActivityAt", ${UNREAD_COUNT_SUBQUERY} AS "unreadCount"`;

export function selectThreads({ database }: Context, viewerId: string, { kind, lockState, cursor }: ThreadQuery) {
  return database.selectPreparedRows<ThreadSummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} ${FROM_READABLE_THREADS}
       AND ($kind::text IS NULL OR thread.kind = $kind)
       AND ($lockState::text IS NULL OR ${IS_LOCKED_EXPRESSION} = ($lockState = 'locked'))
       AND ${buildTimeKeysetClauses(LAST_ACTIVITY_EXPRESSION, 'thread.id', 'DESC')}`,
    { viewerId, kind: kind ?? null, lockState: lockState ?? null, ...getTimeKeysetBindings(cursor) },
  );
}

export async function selectThreadDetail({ database, clock }: Context, viewerId: string, threadId: string) {
  const [row] = await database.selectPreparedRows<ThreadDetailRow>(
    `SELECT ${SUMMARY_COLUMNS}, ${SEND_REFUSAL_EXPRESSION} AS "sendRefusal",
       coalesce(match.intent, event.intent) AS intent, membership.last_read_sequence AS "lastReadSequence",
       ${buildPlaceSummarySubquery('coalesce(match.place_id, event.place_id)')} AS place,
       (SELECT count(*)::int FROM thread_members WHERE thread_id = thread.id) AS "memberCount",
       (
         SELECT json_build_object('sequence', last_read_sequence, 'readAt', last_read_at) FROM thread_members
         WHERE thread_id = thread.id AND profile_id = partner.id AND last_read_at IS NOT NULL
       ) AS "partnerReadReceipt",
       ${buildProposalSubquery(PENDING_PROPOSAL_ID_SUBQUERY)} AS "pendingProposal"
     ${FROM_READABLE_THREADS} AND thread.id = $threadId`,
    { viewerId, threadId, now: clock.now() },
  );
  return row;
}

export async function selectThreadAccess({ database }: Context, viewerId: string, threadId: string) {
  const [row] = await database.selectPreparedRows<ThreadAccessRow>(
    `SELECT thread.kind, thread.last_sequence AS "lastSequence", ${SEND_REFUSAL_EXPRESSION} AS "sendRefusal",
       viewer.first_name AS "viewerFirstName", ${buildAudienceArray('viewer')} AS "audienceIds"
     ${FROM_READABLE_THREADS} AND thread.id = $threadId`,
    { viewerId, threadId },
  );
  return row;
}

/** The sum of `unreadCount` over the viewer's threads. */
export async function countUnreadMessages({ database }: Context, viewerId: string): Promise<number> {
  const [row] = await database.selectPreparedRows<{ count: number | null }>(
    `SELECT sum(${UNREAD_COUNT_SUBQUERY})::int AS count
     ${FROM_READABLE_THREADS} AND thread.last_sequence > membership.last_read_sequence`,
    { viewerId },
  );
  return row?.count ?? 0;
}
