import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildPlaceSummarySubquery } from '../places/placeSummarySubquery.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import type { ReceivedLike } from './like.schemas.ts';
import { buildInterestedCondition } from './likeConditions.ts';

export interface ReceivedLikeRow extends Pick<ReceivedLike, 'intent' | 'place'> {
  profile: ProfileSummaryRow;
  createdAt: Date;
}

const FROM_INTERESTED = `
  FROM likes received, profiles viewer, profiles liker
  WHERE viewer.id = $viewerId AND ${buildInterestedCondition('received', 'viewer', 'liker')}`;

export function selectInterested({ database, clock }: Context, viewerId: string, cursor: TimeCursor) {
  return database.selectPreparedRows<ReceivedLikeRow>(
    `SELECT ${buildProfileSummaryJson('liker')} AS profile, received.intent, received.created_at AS "createdAt",
       ${buildPlaceSummarySubquery('received.place_id')} AS place
     ${FROM_INTERESTED} AND ${buildTimeKeysetClauses('received.created_at', 'received.from_id', 'DESC')}`,
    { viewerId, now: clock.now(), ...getTimeKeysetBindings(cursor) },
  );
}

export async function countInterested({ database, clock }: Context, viewerId: string): Promise<number> {
  const [row] = await database.selectPreparedRows<{ count: number }>(`SELECT count(*)::int ${FROM_INTERESTED}`, {
    viewerId,
    now: clock.now(),
  });
  return row?.count ?? 0;
}

export async function isListedInInterested(
  { database, clock }: Context,
  viewerId: string,
  likerId: string,
): Promise<boolean> {
  const bindings = { viewerId, likerId, now: clock.now() };
  const rows = await database.selectPreparedRows(
    `SELECT liker.id ${FROM_INTERESTED} AND liker.id = $likerId`,
    bindings,
  );
  return rows.length > 0;
}
