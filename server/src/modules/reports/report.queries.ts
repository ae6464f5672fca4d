import type { Context } from '../../context.ts';
import type { ReportTargetType } from './report.schemas.ts';

/* These apply no visibility predicate, so that blocking first does not escape a report. No result reaches a member. */
const AUTHOR_STATEMENTS: Record<ReportTargetType, string> = {
  profile: 'SELECT id FROM profiles WHERE id = $targetId',
  event: 'SELECT host_id AS id FROM events WHERE id = $targetId',
  message: `
    SELECT sender_id AS id FROM messages WHERE id = $targetId AND (
      EXISTS (SELECT FROM matches WHERE id = thread_id AND $reporterId IN (a_id, b_id))
      OR EXISTS (
        SELECT FROM event_attendees
        WHERE event_id = thread_id AND profile_id = $reporterId AND status IN ('joined', 'left', 'removed')
      )
    )`,
};

/** Returns nothing for the reporter's own content, or for a message in a thread that they were never in. */
export async function selectAuthorId(
  { database }: Context,
  reporterId: string,
  targetType: ReportTargetType,
  targetId: string,
): Promise<string | undefined> {
  const [author] = await database.selectRows<{ id: string }>(
    `SELECT id FROM (${AUTHOR_STATEMENTS[targetType]}) author WHERE id <> $reporterId`,
    { reporterId, targetId },
  );
  return author?.id;
}
