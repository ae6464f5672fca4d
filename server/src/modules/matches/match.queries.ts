import type { Context } from '../../context.ts';
import { buildTimeKeysetClauses, getTimeKeysetBindings } from '../../db/timeKeyset.ts';
import type { TimeCursor } from '../../http/pagination.ts';
import { buildPublishedPlaceCondition } from '../places/placeConditions.ts';
import { buildPlaceSummarySubquery } from '../places/placeSummarySubquery.ts';
import { buildSharedPlansJson, type SharedPlan } from '../profileCards/sharedPlans.ts';
import { buildProfileSummaryJson, type ProfileSummaryRow } from '../profiles/profile.serializer.ts';
import { buildVisibilityCondition } from '../profiles/visibility.ts';
import type { MatchSummary } from './match.schemas.ts';
import { buildPartnerIdExpression } from './partner.ts';

export interface MatchRow extends Pick<MatchSummary, 'id' | 'intent' | 'place' | 'isLocked'> {
  partner: ProfileSummaryRow;
  sharedPlans: SharedPlan[];
  isPlacePublished: boolean;
  createdAt: Date;
}

export interface EndedMatchRow extends Pick<MatchRow, 'id' | 'place' | 'createdAt'> {
  endedAt: Date;
  isBlocked: boolean;
}

const COMMON_COLUMNS = `match.id, ${buildPlaceSummarySubquery('match.place_id')} AS place, match.created_at AS "createdAt"`;

const FROM_VIEWER_MATCHES = `
  FROM matches match
  JOIN profiles viewer ON viewer.id = $viewerId
  JOIN profiles partner ON partner.id = ${buildPartnerIdExpression('match', 'viewer')}
  WHERE (match.a_id = $viewerId OR match.b_id = $viewerId)`;

/** An inherited block would tell the viewer that two profiles belong to one person. */
const OWN_BLOCK_CONDITION =
  'EXISTS (SELECT FROM blocks WHERE blocker_id = viewer.id AND blocked_id = partner.id AND NOT is_inherited)';

const SELECT_ACTIVE_MATCHES = `
  SELECT ${COMMON_COLUMNS}, match.intent, NOT match.chat_unlocked AS "isLocked",
    ${buildProfileSummaryJson('partner')} AS partner, ${buildSharedPlansJson('viewer', 'partner')} AS "sharedPlans",
    ${buildPublishedPlaceCondition('match.place_id')} AS "isPlacePublished"
  ${FROM_VIEWER_MATCHES} AND match.status = 'active' AND ${buildVisibilityCondition('viewer', 'partner')}`;

export function selectMatches({ database, clock }: Context, viewerId: string, cursor: TimeCursor) {
  return database.selectPreparedRows<MatchRow>(
    `${SELECT_ACTIVE_MATCHES} AND ${buildTimeKeysetClauses('match.created_at', 'match.id', 'DESC')}`,
    { viewerId, now: clock.now(), ...getTimeKeysetBindings(cursor) },
  );
}

export async function selectMatch({ database, clock }: Context, viewerId: string, matchId: string) {
  const bindings = { viewerId, matchId, now: clock.now() };
  const [row] = await database.selectPreparedRows<MatchRow>(
    `${SELECT_ACTIVE_MATCHES} AND match.id = $matchId`,
    bindings,
  );
  return row;
}

/** A match with a deleted or suspended member is listed too, so that leaving the service does not escape a report. */
export function selectEndedMatches({ database }: Context, viewerId: string, cursor: TimeCursor) {
  const endedAt = 'least(match.ended_at, partner.suspended_at, partner.deleted_at)';
  return database.selectPreparedRows<EndedMatchRow>(
    `SELECT ${COMMON_COLUMNS}, ${endedAt} AS "endedAt", ${OWN_BLOCK_CONDITION} AS "isBlocked" ${FROM_VIEWER_MATCHES}
       AND ${endedAt} IS NOT NULL AND ${buildTimeKeysetClauses(endedAt, 'match.id', 'DESC')}`,
    { viewerId, ...getTimeKeysetBindings(cursor) },
  );
}
