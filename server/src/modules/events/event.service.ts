import { Op, Transaction } from 'sequelize';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { lockEventMeetup } from '../meetups/eventMeetup.service.ts';
import { lockProfiles } from '../profiles/profile.service.ts';
import { getViewerOrigin, type Viewer } from '../profiles/viewer.ts';
import { Event } from './event.model.ts';
import { findEventDetailRow, type EventDetailRow } from './event.queries.ts';
import type { EventDetail } from './event.schemas.ts';
import { serializeEventDetail } from './event.serializer.ts';

/** Throws `not_found` for an event that is missing or hidden from the viewer. */
export async function getEventRow(context: Context, viewerId: string, eventId: string): Promise<EventDetailRow> {
  const event = await findEventDetailRow(context, viewerId, eventId);
  if (!event) throw createNotFoundError('event');
  return event;
}

export async function getEventDetail(
  context: Context,
  viewer: Viewer,
  eventId: string,
  position: Partial<Coordinates> = {},
): Promise<EventDetail> {
  const event = await getEventRow(context, viewer.id, eventId);
  return serializeEventDetail(context, event, viewer, getViewerOrigin(viewer, position));
}

/** Rows lock in id order, so that two callers cannot deadlock. */
export function lockEvents(eventIds: string[]): Promise<Event[]> {
  return Event.findAll({ where: { id: eventIds }, order: ['id'], lock: Transaction.LOCK.NO_KEY_UPDATE });
}

/** Runs a member's action in a transaction, on the event as they see it once their profile and the event are locked. */
export function runWithLockedEvent(
  context: Context,
  viewerId: string,
  eventId: string,
  callback: (event: EventDetailRow) => Promise<void>,
): Promise<void> {
  return context.database.runInTransaction(async () => {
    await lockProfiles([viewerId]);
    const [event] = await lockEvents([eventId]);
    if (!event) throw createNotFoundError('event');
    // A concurrent first check-in decides whether the host can still cancel or reschedule.
    await lockEventMeetup(eventId);
    await callback(await getEventRow(context, viewerId, eventId));
  });
}

/** Keeps ended events out of the partial indexes. Reads do not depend on it. */
export function finishEvents({ database, clock }: Context): Promise<void> {
  const isPast = { [Op.lte]: clock.now() };
  return database.runInTransaction(async () => {
    const events = await Event.findAll({
      attributes: ['id'],
      where: { status: 'published', startsAt: isPast, endsAt: isPast },
      lock: Transaction.LOCK.NO_KEY_UPDATE,
      skipLocked: true,
    });
    await Event.update({ status: 'finished' }, { where: { id: events.map(({ id }) => id) } });
  });
}
