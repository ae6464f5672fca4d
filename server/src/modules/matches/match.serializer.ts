import type { Context } from '../../context.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import { COIN_COSTS } from '../rules/rules.constants.ts';
import type { EndedMatchRow, MatchRow } from './match.queries.ts';
import type { EndedMatch, MatchSummary } from './match.schemas.ts';

export function serializeMatch(context: Context, row: MatchRow): MatchSummary {
  return {
    id: row.id,
    partner: serializeProfileSummary(context, row.partner),
    intent: row.intent,
    place: row.place,
    sharedPlan: row.sharedPlans[0] ?? null,
    isLocked: row.isLocked,
    unlockCost: COIN_COSTS.unlock_chat,
    createdAt: row.createdAt.toISOString(),
  };
}

export function serializeEndedMatch({ id, place, createdAt, endedAt, isBlocked }: EndedMatchRow): EndedMatch {
  return { id, place, createdAt: createdAt.toISOString(), endedAt: endedAt.toISOString(), isBlocked };
}
