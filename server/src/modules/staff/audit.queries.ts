import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import type { AuditLogEntry } from './audit.schemas.ts';

export function selectAuditEntries({ database }: Context, cursor: TimeCursor) {
  return database.selectRows<Omit<AuditLogEntry, 'createdAt'> & { createdAt: Date }>(
    `SELECT entry.id, entry.action, entry.report_id AS "reportId", entry.created_at AS "createdAt",
       (SELECT email FROM staff_members WHERE id = entry.actor_id) AS "actorEmail",
       (SELECT json_build_object('id', id, 'name', first_name) FROM profiles WHERE id = entry.profile_id) AS member,
       (SELECT json_build_object('id', id, 'name', name) FROM places WHERE id = entry.place_id) AS place,
       coalesce(
         (SELECT title FROM events WHERE id = entry.event_id),
         (SELECT title FROM offers WHERE id = entry.offer_id),
         (SELECT name FROM place_suggestions WHERE id = entry.suggestion_id),
         (SELECT email FROM staff_members WHERE id = entry.staff_id)
       ) AS "subjectName"
     FROM audit_entries entry
     WHERE ${buildTimeKeysetClauses('entry.created_at', 'entry.id', 'DESC')}`,
    getTimeKeysetBindings(cursor),
  );
}
