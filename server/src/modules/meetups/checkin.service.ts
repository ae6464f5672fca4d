import type { Context } from '../../context.ts';
import { createSystemMessage } from '../chat/message.service.ts';
import { creditCoins } from '../coins/coin.service.ts';
import { createNotification } from '../notifications/notification.service.ts';
import { COIN_REWARDS } from '../rules/rules.constants.ts';
import { assertPositionAtPlace, findCheckinClosedError } from './checkinRules.ts';
import type { Meetup } from './meetup.model.ts';
import type { CheckinPosition, MeetupDetail } from './meetup.schemas.ts';
import { emitMeetupUpdate, getMeetup, lockMeetup } from './meetup.service.ts';

const COMPLETION_CHECKIN_COUNT = 2;

async function recordCheckin(context: Context, meetup: Meetup, profileId: string): Promise<void> {
  const checkins = { ...meetup.checkins, [profileId]: context.clock.now().toISOString() };
  const status = Object.keys(checkins).length >= COMPLETION_CHECKIN_COUNT ? 'completed' : 'scheduled';
  await meetup.update({ checkins, status });
  const { id: refId, eventId } = meetup;
  await creditCoins(context, { profileId, reason: 'checkin', refId, eventId }, COIN_REWARDS.checkin);
}

async function notifyPartner(context: Context, meetup: Meetup, actorId: string, partnerId: string): Promise<void> {
  const { id: meetupId, threadId, matchId, proposalId, placeId, startsAt } = meetup;
  const kind = meetup.status === 'completed' ? 'meetup_completed' : 'meetup_checkin';
  await createSystemMessage(context, { threadId, proposalId, senderId: actorId, systemCode: kind });
  await createNotification(context, { kind, recipientIds: [partnerId], actorId, matchId, meetupId, placeId, startsAt });
}

/** Idempotent, so that a retry after a lost response succeeds. */
export function createCheckin(
  context: Context,
  viewerId: string,
  meetupId: string,
  position: CheckinPosition,
): Promise<MeetupDetail> {
  return context.database.runInTransaction(async () => {
    const meetup = await lockMeetup({ id: meetupId });
    const detail = await getMeetup(context, viewerId, meetupId);
    if (detail.checkedInAt) return detail;

    const closedError = findCheckinClosedError(meetup, context.clock.now());
    if (closedError) throw closedError;
    assertPositionAtPlace(position, detail.place);

    await recordCheckin(context, meetup, viewerId);
    await emitMeetupUpdate(context, meetup, [viewerId, ...detail.otherParticipants.map(({ profile }) => profile.id)]);
    if (detail.partner) await notifyPartner(context, meetup, viewerId, detail.partner.id);
    return getMeetup(context, viewerId, meetupId);
  });
}
