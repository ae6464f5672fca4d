import { Op, Transaction, type CreationAttributes } from 'sequelize';
import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page, TimeCursor } from '../../http/pagination.ts';
import { listThreadMemberIds } from '../chat/thread.service.ts';
import { getEarliestOpenStart } from './checkinWindow.ts';
import { meetupUpdateEvent } from './meetup.events.ts';
import { Meetup } from './meetup.model.ts';
import { selectMeetupDetail, selectUpcomingMeetups } from './meetup.queries.ts';
import type { MeetupDetail, MeetupSummary } from './meetup.schemas.ts';
import { serializeMeetupDetail, serializeMeetupSummary } from './meetup.serializer.ts';

export async function listUpcomingMeetups(
  context: Context,
  viewerId: string,
  cursor: TimeCursor,
): Promise<Page<MeetupSummary>> {
  const rows = await selectUpcomingMeetups(context, viewerId, cursor);
  const meetups = rows.map((row) => serializeMeetupSummary(context, row));
  return buildBoundedPage(meetups, ({ startsAt, id }) => ({ time: startsAt, id }));
}

export async function getMeetup(context: Context, viewerId: string, meetupId: string): Promise<MeetupDetail> {
  const row = await selectMeetupDetail(context, viewerId, meetupId);
  if (!row) throw createNotFoundError('meetup');
  return serializeMeetupDetail(context, row, viewerId);
}

export async function lockMeetup(where: { id: string } | { eventId: string }): Promise<Meetup> {
  const meetup = await Meetup.findOne({ where, lock: Transaction.LOCK.NO_KEY_UPDATE });
  if (!meetup) throw createNotFoundError('meetup');
  return meetup;
}

/** `recipientIds` defaults to every participant. */
export async function emitMeetupUpdate(context: Context, meetup: Meetup, recipientIds?: string[]): Promise<void> {
  const { id, threadId, status, startsAt } = meetup;
  const payload = { meetupId: id, threadId, status, startsAt: startsAt.toISOString() };
  context.realtime.emit(meetupUpdateEvent, recipientIds ?? (await listThreadMemberIds(threadId)), payload);
}

export async function createMeetup(
  context: Context,
  fields: Omit<CreationAttributes<Meetup>, 'status' | 'checkins' | 'createdAt'>,
): Promise<Meetup> {
  const meetup = await Meetup.create({ ...fields, status: 'scheduled', checkins: {}, createdAt: context.clock.now() });
  await emitMeetupUpdate(context, meetup);
  return meetup;
}

export async function closeMissedMeetups(context: Context): Promise<void> {
  const where = { status: 'scheduled', startsAt: { [Op.lt]: getEarliestOpenStart(context.clock.now()) } };
  const [, meetups] = await Meetup.update({ status: 'missed' }, { where, returning: true });
  for (const meetup of meetups) await emitMeetupUpdate(context, meetup);
}
