import { Op, Transaction, type WhereOptions } from 'sequelize';
import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page, TimeCursor } from '../../http/pagination.ts';
import { getCreationSortKey } from '../../http/pagination.ts';
import { chatUnlockedEvent } from '../chat/chat.events.ts';
import { createSystemMessage } from '../chat/message.service.ts';
import { createThread } from '../chat/thread.service.ts';
import { debitCoins } from '../coins/coin.service.ts';
import { createNotification } from '../notifications/notification.service.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import { matchUpdateEvent, newMatchEvent } from './match.events.ts';
import { Match } from './match.model.ts';
import { selectMatch, selectMatches, type MatchRow } from './match.queries.ts';
import type { MatchSummary } from './match.schemas.ts';
import { serializeMatch } from './match.serializer.ts';
import { getPartnerId, sortMatchMembers } from './partner.ts';

interface MatchActivation extends Pick<Match, 'intent' | 'placeId'> {
  /** The member whose like completed the match. */
  actorId: string;
  partnerId: string;
}

export async function listMatches(context: Context, viewerId: string, cursor: TimeCursor): Promise<Page<MatchSummary>> {
  const rows = await selectMatches(context, viewerId, cursor);
  const matches = rows.map((row) => serializeMatch(context, row));
  return buildBoundedPage(matches, getCreationSortKey);
}

/** Throws `not_found` unless the match is the viewer's, is active, and its other member is visible. */
export async function getActiveMatchRow(context: Context, viewerId: string, matchId: string): Promise<MatchRow> {
  const row = await selectMatch(context, viewerId, matchId);
  if (!row) throw createNotFoundError('match');
  return row;
}

export async function getMatch(context: Context, viewerId: string, matchId: string): Promise<MatchSummary> {
  return serializeMatch(context, await getActiveMatchRow(context, viewerId, matchId));
}

/** A match's row lock serializes every change to it, to its proposals and to its set of meetups. */
export function lockMatches(where: WhereOptions<Match>): Promise<Match[]> {
  return Match.findAll({ where, order: ['id'], lock: Transaction.LOCK.NO_KEY_UPDATE });
}

export function lockMemberMatches(profileId: string): Promise<Match[]> {
  return lockMatches({ status: 'active', [Op.or]: [{ aId: profileId }, { bId: profileId }] });
}

/** Checks access after the lock, so that a block or suspension that held it first is seen. */
export async function lockActiveMatch(context: Context, viewerId: string, matchId: string): Promise<MatchRow> {
  await lockMatches({ id: matchId });
  return getActiveMatchRow(context, viewerId, matchId);
}

/** For a report or block by match id. It accepts an ended match, so the result must not reach the viewer. */
export async function getMatchPartnerId(viewerId: string, matchId: string): Promise<string> {
  const match = await Match.findByPk(matchId);
  if (!match || ![match.aId, match.bId].includes(viewerId)) throw createNotFoundError('match');
  return getPartnerId(match, viewerId);
}

/** Creates the pair's match, or reactivates it with its history and unlock. The caller holds both profile locks. */
export async function activateMatch(
  context: Context,
  { actorId, partnerId, intent, placeId }: MatchActivation,
): Promise<MatchSummary> {
  const members = sortMatchMembers(actorId, partnerId);
  const fields = { intent, placeId, status: 'active', createdAt: context.clock.now(), endedAt: null } as const;
  const [endedMatch] = await lockMatches(members);
  const { id } = await (endedMatch?.update(fields) ?? Match.create({ ...members, ...fields, chatUnlocked: false }));
  await createThread(context, { id, kind: 'match', memberIds: [actorId, partnerId] });

  const match = await getMatch(context, actorId, id);
  context.realtime.emit(newMatchEvent, [actorId], match);
  context.realtime.emit(newMatchEvent, [partnerId], await getMatch(context, partnerId, id));
  await createNotification(context, { kind: 'match', recipientIds: [partnerId], actorId, placeId, matchId: id });
  return match;
}

/** Idempotent: only the first unlock of a match is charged. */
export function unlockMatch(context: Context, viewerId: string, matchId: string): Promise<MatchSummary> {
  return context.database.runInTransaction(async () => {
    await lockProfiles([viewerId]);
    const match = serializeMatch(context, await lockActiveMatch(context, viewerId, matchId));
    if (!match.isLocked) return match;

    await debitCoins(context, { profileId: viewerId, reason: 'unlock_chat', refId: matchId });
    await Match.update({ chatUnlocked: true, unlockedBy: viewerId }, { where: { id: matchId } });
    const partnerId = match.partner.id;
    context.realtime.emit(chatUnlockedEvent, [viewerId, partnerId], { threadId: matchId });
    await createSystemMessage(context, { threadId: matchId, senderId: viewerId, systemCode: 'chat_unlocked' });
    await createNotification(context, { kind: 'chat_unlocked', recipientIds: [partnerId], actorId: viewerId, matchId });
    return { ...match, isLocked: false };
  });
}

export async function convertDatingMatchesToFriends(context: Context, profileId: string): Promise<void> {
  const matches = await lockMemberMatches(profileId);
  for (const match of matches.filter(({ intent }) => intent === 'dating')) {
    await match.update({ intent: 'friends' });
    context.realtime.emit(matchUpdateEvent, [match.aId, match.bId], { matchId: match.id });
  }
}
