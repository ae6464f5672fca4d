import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildEventAccessCondition } from '../events/eventVisibility.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';
import type { BlockEntry } from './block.schemas.ts';

export interface BlockRow extends Omit<BlockEntry, 'photo' | 'createdAt'> {
  photoKey: string | null;
  createdAt: Date;
}

/** A photo is listed only while its owner keeps it on their profile. */
export function selectBlocks({ database }: Context, blockerId: string, cursor: TimeCursor) {
  return database.selectPreparedRows<BlockRow>(
    `SELECT block.entry_id AS id, block.created_at AS "createdAt", place.name AS "matchPlaceName",
       CASE WHEN member.id IS NOT NULL THEN block.first_name END AS "firstName",
       CASE WHEN block.photo_key = ANY (member.photos) THEN block.photo_key END AS "photoKey"
     FROM blocks block
     LEFT JOIN profiles member ON member.id = block.blocked_id AND member.deleted_at IS NULL
     LEFT JOIN matches match ON match.id = block.match_id
     LEFT JOIN places place ON place.id = match.place_id
     WHERE block.blocker_id = $blockerId AND NOT block.is_inherited
       AND ${buildTimeKeysetClauses('block.created_at', 'block.entry_id', 'DESC')}`,
    { blockerId, ...getTimeKeysetBindings(cursor) },
  );
}

/** The viewer sees the member's name on an event that they host, or on a message in a shared thread. */
export async function isVisibleAsAuthor({ database, clock }: Context, viewerId: string, memberId: string) {
  const rows = await database.selectPreparedRows(
    `SELECT member.id FROM profiles viewer JOIN profiles member ON member.id = $memberId
     WHERE viewer.id = $viewerId AND ${buildVisibilityCondition('viewer', 'member')} AND (
       EXISTS (
         SELECT FROM events event JOIN profiles host ON host.id = event.host_id
         WHERE host.id = member.id AND event.status = 'published' AND ${buildEventAccessCondition('viewer')}
       )
       OR EXISTS (
         SELECT FROM messages JOIN thread_members USING (thread_id) WHERE sender_id = member.id AND profile_id = viewer.id
       )
     )`,
    { viewerId, memberId, now: clock.now() },
  );
  return rows.length > 0;
}
