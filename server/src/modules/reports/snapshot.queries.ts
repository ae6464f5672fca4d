import type { Context } from '../../context.ts';
import type { Report, StoredSnapshot } from './report.model.ts';
import type { SnapshotMessage } from './report.schemas.ts';

export type ReportSubject = Pick<Report, 'reporterId' | 'reportedId' | 'targetType' | 'targetId'>;

interface EventContentRow {
  title: string;
  description: string;
  placeName: string;
  startsAt: Date;
  coverKey: string | null;
}

const SNAPSHOT_MESSAGE_COUNT = 20;

const PAIR_THREAD_CONDITION = `thread_id = (
  SELECT id FROM matches
  WHERE a_id = least($reporterId::uuid, $targetId::uuid) AND b_id = greatest($reporterId::uuid, $targetId::uuid)
)`;

const UP_TO_TARGET_CONDITION = `
  thread_id = (SELECT thread_id FROM messages WHERE id = $targetId)
  AND sequence <= (SELECT sequence FROM messages WHERE id = $targetId)`;

export async function selectEventContent({ database }: Context, eventId: string) {
  const [row] = await database.selectRows<EventContentRow>(
    `SELECT event.title, event.description, place.name AS "placeName", event.starts_at AS "startsAt",
       event.cover_key AS "coverKey"
     FROM events event JOIN places place ON place.id = event.place_id WHERE event.id = $eventId`,
    { eventId },
  );
  return row;
}

/** The two members' texts, newest first: up to the reported message, or else the latest of their own chat. */
export function selectConversation({ database }: Context, { targetType, ...bindings }: ReportSubject) {
  return database.selectRows<Omit<SnapshotMessage, 'createdAt'> & { createdAt: Date }>(
    `SELECT id, body, created_at AS "createdAt",
       CASE WHEN sender_id = $reportedId THEN 'reported' ELSE 'reporter' END AS author
     FROM messages
     WHERE ${targetType === 'message' ? UP_TO_TARGET_CONDITION : PAIR_THREAD_CONDITION}
       AND sender_id IN ($reporterId, $reportedId) AND body IS NOT NULL
     ORDER BY sequence DESC
     LIMIT ${SNAPSHOT_MESSAGE_COUNT}`,
    bindings,
  );
}

export function selectExpiredSnapshots({ database }: Context, cutoffs: { deletedBefore: Date; resolvedBefore: Date }) {
  return database.selectRows<{ id: string; snapshot: StoredSnapshot }>(
    `SELECT report.id, report.snapshot FROM reports report
     JOIN profiles reporter ON reporter.id = report.reporter_id
     JOIN profiles reported ON reported.id = report.reported_id
     WHERE report.snapshot IS NOT NULL AND (
       report.resolved_at <= $resolvedBefore
       OR (least(reporter.deleted_at, reported.deleted_at) <= $deletedBefore AND report.created_at <= $deletedBefore)
     )`,
    cutoffs,
  );
}
