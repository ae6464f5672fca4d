import { addMinutes, subMinutes } from 'date-fns';
import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { commonErrors } from '../../http/errors.ts';
import { createSystemMessage } from '../chat/message.service.ts';
import { listThreadMemberIds } from '../chat/thread.service.ts';
import { createNotification } from '../notifications/notification.service.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { getEarliestOpenStart } from './checkinWindow.ts';
import { meetupErrors } from './meetup.errors.ts';
import { Meetup } from './meetup.model.ts';
import type { MeetupDetail } from './meetup.schemas.ts';
import { emitMeetupUpdate, getMeetup, lockMeetup } from './meetup.service.ts';

const CHECKIN_WINDOW_MINUTES = LIMITS.checkinOpensMinutesBefore + LIMITS.checkinClosesMinutesAfter;

/** A cancelled meetup with a check-in keeps its window, or cancelling would let one visit earn coins repeatedly. */
export async function assertNoOverlappingMeetup(matchId: string, startsAt: Date): Promise<void> {
  const overlappingStart = {
    [Op.gte]: subMinutes(startsAt, CHECKIN_WINDOW_MINUTES),
    [Op.lte]: addMinutes(startsAt, CHECKIN_WINDOW_MINUTES),
  };
  const meetups = await Meetup.findAll({ where: { matchId, startsAt: overlappingStart } });
  const conflict = meetups.find(({ status, checkins }) => status !== 'cancelled' || Object.keys(checkins).length > 0);
  if (!conflict) return;

  const message = `check-in window of startsAt (${startsAt.toISOString()}) overlaps that of meetup ${conflict.id}`;
  throw meetupErrors.create('meetup_overlap', message, {
    meetupId: conflict.id,
    startsAt: conflict.startsAt.toISOString(),
  });
}

/** The notification has no actor, so it is the same whatever the cause, and it survives a block. */
async function announceCancellation(context: Context, meetup: Meetup, actorId: string): Promise<void> {
  const memberIds = await listThreadMemberIds(meetup.threadId);
  await emitMeetupUpdate(context, meetup, memberIds);
  await createNotification(context, {
    kind: 'meetup_cancelled',
    recipientIds: memberIds.filter((id) => id !== actorId),
    meetupId: meetup.id,
    placeId: meetup.placeId,
    startsAt: meetup.startsAt,
  });
}

/** Idempotent. */
export function cancelMeetup(context: Context, viewerId: string, meetupId: string): Promise<MeetupDetail> {
  return context.database.runInTransaction(async () => {
    const meetup = await lockMeetup({ id: meetupId });
    const detail = await getMeetup(context, viewerId, meetupId);
    if (detail.event) throw commonErrors.create('forbidden', "an event's meetup is cancelled with the event");
    if (detail.status === 'cancelled') return detail;
    if (!detail.allowedActions.includes('cancel')) {
      throw meetupErrors.create('meetup_not_scheduled', `meetup status is ${detail.status}`, { status: detail.status });
    }

    await announceCancellation(context, await meetup.update({ status: 'cancelled' }), viewerId);
    const { threadId, proposalId } = meetup;
    await createSystemMessage(context, { threadId, proposalId, senderId: viewerId, systemCode: 'meetup_cancelled' });
    return getMeetup(context, viewerId, meetupId);
  });
}

/** The caller holds the row locks of the matches, of which `actorId` is a member. */
export async function cancelScheduledMeetups(context: Context, matchIds: string[], actorId: string): Promise<void> {
  const startsAt = { [Op.gte]: getEarliestOpenStart(context.clock.now()) };
  const where = { matchId: matchIds, status: 'scheduled', startsAt };
  const [, meetups] = await Meetup.update({ status: 'cancelled' }, { where, returning: true });
  for (const meetup of meetups) await announceCancellation(context, meetup, actorId);
}
