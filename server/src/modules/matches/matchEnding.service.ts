import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import type { Page, TimeCursor } from '../../http/pagination.ts';
import { chatLockedEvent } from '../chat/chat.events.ts';
import { removeThreadMember } from '../chat/thread.service.ts';
import { revokeInvitations } from '../events/invitation.service.ts';
import { retractLikes } from '../likes/like.service.ts';
import { cancelScheduledMeetups } from '../meetups/matchMeetup.service.ts';
import { deletePairNotifications } from '../notifications/notification.service.ts';
import { visibilityUpdateEvent } from '../profiles/profile.events.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import { withdrawPendingProposals } from '../proposals/proposalClosing.service.ts';
import { selectEndedMatches } from './match.queries.ts';
import type { EndedMatch } from './match.schemas.ts';
import { serializeEndedMatch } from './match.serializer.ts';
import { getMatchPartnerId, lockMatches, lockMemberMatches } from './match.service.ts';
import { getPartnerId, sortMatchMembers } from './partner.ts';

interface MatchEnding {
  actorId: string;
  otherId: string;
  status: 'unmatched' | 'blocked';
}

export async function listEndedMatches(
  context: Context,
  viewerId: string,
  cursor: TimeCursor,
): Promise<Page<EndedMatch>> {
  const rows = await selectEndedMatches(context, viewerId, cursor);
  return buildBoundedPage(rows.map(serializeEndedMatch), ({ endedAt, id }) => ({ time: endedAt, id }));
}

/**
 * Ends whatever links two members: likes, notifications, and their match with its chat, proposal and meetups. The two
 * need not have a match, and one that has already ended keeps its status. The caller holds both profile locks.
 * No socket event may carry `otherId`: after a block it can be a profile of the same mailbox that the actor never met.
 */
export async function endMatch(context: Context, { actorId, otherId, status }: MatchEnding): Promise<void> {
  const [match] = await lockMatches({ ...sortMatchMembers(actorId, otherId), status: 'active' });
  if (match) {
    await match.update({ status, endedAt: context.clock.now() });
    await withdrawPendingProposals([match.id]);
    await cancelScheduledMeetups(context, [match.id], actorId);
    for (const profileId of [actorId, otherId]) await removeThreadMember(context, match.id, profileId);
  }
  await retractLikes(actorId, otherId);
  await deletePairNotifications(context, [actorId, otherId]);
}

/** Does nothing once the match has ended. The other member receives the same socket events as after a block. */
export async function unmatchPartner(context: Context, actorId: string, matchId: string): Promise<void> {
  const otherId = await getMatchPartnerId(actorId, matchId);
  await context.database.runInTransaction(async () => {
    await lockProfiles([actorId, otherId]);
    const [match] = await lockMatches({ id: matchId, status: 'active' });
    if (!match) return;

    await endMatch(context, { actorId, otherId, status: 'unmatched' });
    await revokeInvitations(context, actorId, otherId);
    context.realtime.emit(visibilityUpdateEvent, [actorId, otherId], {});
  });
}

/**
 * For a suspension or deletion; also tells the other members that the chats have closed. The matches themselves stay,
 * hidden by the visibility predicate, so that a restored account gets them back. The caller holds the profile's lock.
 */
export async function cancelMemberMeetupsAndProposals(context: Context, profileId: string): Promise<void> {
  const matches = await lockMemberMatches(profileId);
  const matchIds = matches.map(({ id }) => id);
  await withdrawPendingProposals(matchIds);
  await cancelScheduledMeetups(context, matchIds, profileId);
  for (const match of matches) {
    context.realtime.emit(chatLockedEvent, [getPartnerId(match, profileId)], { threadId: match.id });
  }
}
