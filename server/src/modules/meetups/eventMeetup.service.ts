import type { Context } from '../../context.ts';
import type { Meetup } from './meetup.model.ts';
import { emitMeetupUpdate, lockMeetup } from './meetup.service.ts';

/* The caller holds the event's row lock, and notifies the attendees. */

type MeetupTerms = Pick<Meetup, 'placeId' | 'startsAt' | 'bill'>;

/** No check-in can commit until the caller's transaction ends. */
export function lockEventMeetup(eventId: string): Promise<Meetup> {
  return lockMeetup({ eventId });
}

export async function rescheduleEventMeetup(
  context: Context,
  eventId: string,
  { placeId, startsAt, bill }: MeetupTerms,
): Promise<void> {
  const meetup = await lockEventMeetup(eventId);
  await emitMeetupUpdate(context, await meetup.update({ placeId, startsAt, bill }));
}

export async function cancelEventMeetup(context: Context, eventId: string): Promise<void> {
  const meetup = await lockEventMeetup(eventId);
  await emitMeetupUpdate(context, await meetup.update({ status: 'cancelled' }));
}
