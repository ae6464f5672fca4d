import { buildPartnerIdExpression } from '../matches/partner.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';

/* SQL fragments that decide who reads and writes a thread. They share the aliases that `THREAD_TABLES` declares. */

export const THREAD_TABLES = `
  thread_members membership
  JOIN profiles viewer ON viewer.id = membership.profile_id
  LEFT JOIN matches match ON match.id = membership.thread_id
  LEFT JOIN profiles partner ON partner.id = ${buildPartnerIdExpression('match', 'viewer')}
  LEFT JOIN events event ON event.id = membership.thread_id
  LEFT JOIN profiles host ON host.id = event.host_id`;

/** `$viewerId` may read the thread. A chat whose partner or host is deleted remains, with markers for their messages. */
export const READABLE_THREAD_CONDITION = `
  membership.profile_id = $viewerId AND CASE
    WHEN match.id IS NULL THEN host.deleted_at IS NOT NULL OR ${buildVisibilityCondition('viewer', 'host')}
    ELSE (match.chat_unlocked AND partner.deleted_at IS NOT NULL) OR ${buildVisibilityCondition('viewer', 'partner')}
  END`;

/** A `SendRefusal`, or NULL when a reader of the thread may also write to it. */
export const SEND_REFUSAL_EXPRESSION = `
  CASE
    WHEN partner.deleted_at IS NOT NULL THEN 'member_deleted'
    WHEN NOT match.chat_unlocked THEN 'chat_locked'
    WHEN event.status = 'cancelled' THEN 'event_cancelled'
    WHEN host.deleted_at IS NOT NULL THEN 'member_deleted'
  END`;

/**
 * The FROM and WHERE clauses for the messages of one thread that the viewer may see. Without the inner SELECT,
 * PostgreSQL would hash all of the viewer's blocks again for each thread.
 */
export const FROM_VISIBLE_MESSAGES = `
  FROM messages message
  JOIN profiles sender ON sender.id = message.sender_id
  WHERE message.thread_id = membership.thread_id
    AND (message.removal_reason = 'deleted_user' OR (SELECT ${buildVisibilityCondition('viewer', 'sender')}))`;

/** SQL for the ids of the members of `$threadId` who may see the `profiles` row at `actor`, the actor included. */
export function buildAudienceArray(actor: string): string {
  return `ARRAY(
    SELECT recipient.id FROM thread_members JOIN profiles recipient ON recipient.id = thread_members.profile_id
    WHERE thread_members.thread_id = $threadId AND ${buildVisibilityCondition('recipient', actor)}
  )`;
}
