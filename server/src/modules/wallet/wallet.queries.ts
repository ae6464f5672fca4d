import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildPartnerIdExpression } from '../matches/partner.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';
import type { LedgerEntry } from './wallet.schemas.ts';

type LedgerRow = Omit<LedgerEntry, 'createdAt'> & { createdAt: Date };

export function selectLedgerEntries({ database }: Context, viewerId: string, cursor: TimeCursor) {
  return database.selectPreparedRows<LedgerRow>(
    `SELECT entry.id, entry.amount, entry.reason, entry.created_at AS "createdAt",
       (SELECT place.name FROM meetups meetup JOIN places place ON place.id = meetup.place_id
        WHERE entry.reason = 'checkin' AND meetup.id = entry.ref_id) AS "placeName",
       (SELECT event.title FROM events event JOIN profiles host ON host.id = event.host_id
        WHERE event.id = entry.event_id AND ${buildVisibilityCondition('viewer', 'host')}) AS "eventTitle",
       (SELECT member.first_name FROM profiles member
        WHERE ${buildVisibilityCondition('viewer', 'member')} AND member.id = CASE entry.reason
          WHEN 'referral' THEN entry.ref_id
          WHEN 'unlock_chat' THEN
            (SELECT ${buildPartnerIdExpression('matches', 'viewer')} FROM matches
             WHERE id = entry.ref_id AND status = 'active')
        END) AS "memberFirstName",
       (SELECT title FROM activities WHERE entry.reason = 'activity' AND id = entry.ref_id) AS "activityTitle"
     FROM coin_ledger_entries entry JOIN profiles viewer ON viewer.id = entry.profile_id
     WHERE entry.profile_id = $viewerId AND ${buildTimeKeysetClauses('entry.created_at', 'entry.id', 'DESC')}`,
    { viewerId, ...getTimeKeysetBindings(cursor) },
  );
}
