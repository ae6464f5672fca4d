import { isEqual } from 'date-fns';
import type { Context } from '../../context.ts';
import { getLocalDate } from '../../lib/dates.ts';
import { getDistanceMeters } from '../../lib/geo.ts';
import { createSystemMessage } from '../chat/message.service.ts';
import { rescheduleEventMeetup } from '../meetups/eventMeetup.service.ts';
import { getPublishedPlace } from '../places/place.service.ts';
import { assertIntentAllowed, getAge } from '../profiles/age.ts';
import { replaceCover, type HostCaller } from './cover.service.ts';
import { eventErrors } from './event.errors.ts';
import { Event } from './event.model.ts';
import type { EventDetailRow } from './event.queries.ts';
import type { EventChanges } from './event.schemas.ts';
import { runWithLockedEvent } from './event.service.ts';
import { createEventNotification, emitEventUpdate, notifyWaitlist } from './eventNotification.service.ts';
import { getEndedRefusal, getScheduleRefusal, hasGuests, isFull } from './eventPolicy.ts';
import {
  assertAgeGroupsUnchanged,
  assertDurationInRange,
  assertHost,
  assertNoRefusal,
  assertStartInRange,
} from './eventValidation.ts';

/** Between places that belong to no city, a longer move counts as a change of city. */
const MAX_RURAL_MOVE_METERS = 25_000;

async function applyChanges(event: EventDetailRow, changes: EventChanges): Promise<EventDetailRow> {
  const edited = {
    ...event,
    ...changes,
    startsAt: new Date(changes.startsAt ?? event.startsAt),
    endsAt: new Date(changes.endsAt ?? event.endsAt),
  };
  if (edited.placeId === event.placeId) return edited;
  const place = await getPublishedPlace(edited.placeId);
  return { ...edited, place, cityId: place.cityId };
}

function isRescheduled(event: EventDetailRow, edited: EventDetailRow): boolean {
  return (
    edited.placeId !== event.placeId ||
    !isEqual(edited.startsAt, event.startsAt) ||
    !isEqual(edited.endsAt, event.endsAt)
  );
}

function isSameCity(event: EventDetailRow, edited: EventDetailRow): boolean {
  if (event.cityId !== null || edited.cityId !== null) return event.cityId === edited.cityId;
  return getDistanceMeters(event.place, edited.place) <= MAX_RURAL_MOVE_METERS;
}

const getStartDate = ({ startsAt, place }: EventDetailRow) => getLocalDate(startsAt, place.timeZone);

/** The terms are what attendees paid for: the city, day, intent and bill. */
function findChangedTerm(event: EventDetailRow, edited: EventDetailRow): keyof EventChanges | null {
  if (!isSameCity(event, edited)) return 'placeId';
  if (getStartDate(edited) !== getStartDate(event)) return 'startsAt';
  if (edited.intent !== event.intent) return 'intent';
  return edited.bill === event.bill ? null : 'bill';
}

function assertChangesAllowed(event: EventDetailRow, edited: EventDetailRow, now: Date): void {
  const field = findChangedTerm(event, edited);
  assertNoRefusal(field || isRescheduled(event, edited) ? getScheduleRefusal(event, now) : getEndedRefusal(event, now));
  if (field && hasGuests(event)) {
    const message = `${field} would change the city, day, intent or bill after a member has joined`;
    throw eventErrors.create('event_terms_locked', message, { field });
  }
}

function assertValuesValid(event: EventDetailRow, edited: EventDetailRow, now: Date): void {
  const { startsAt, endsAt, capacity, attendeeCount } = edited;
  if (capacity < attendeeCount) {
    const message = `capacity (${capacity}) is less than attendeeCount (${attendeeCount})`;
    throw eventErrors.create('capacity_below_attendee_count', message, { attendeeCount });
  }
  if (!isEqual(startsAt, event.startsAt)) assertStartInRange(startsAt, now);
  assertDurationInRange(startsAt, endsAt);
  assertIntentAllowed(edited.intent, getAge(event.host.birthDate, now));
  assertAgeGroupsUnchanged([event.host, ...event.guests], endsAt, now);
}

async function announceReschedule(context: Context, event: EventDetailRow): Promise<void> {
  const recipientIds = event.guests.map(({ id }) => id);
  await createSystemMessage(context, { threadId: event.id, senderId: event.hostId, systemCode: 'event_updated' });
  await createEventNotification(context, event, { kind: 'event_updated', recipientIds, actorId: event.hostId });
}

export function updateEvent(
  context: Context,
  caller: HostCaller,
  eventId: string,
  changes: EventChanges,
): Promise<void> {
  return runWithLockedEvent(context, caller.viewer.id, eventId, async (event) => {
    assertHost(event, caller.viewer.id);
    const edited = await applyChanges(event, changes);
    const now = context.clock.now();
    assertChangesAllowed(event, edited, now);
    assertValuesValid(event, edited, now);

    const { placeId, startsAt, endsAt, bill } = edited;
    await replaceCover(caller, eventId, event.coverKey, edited.coverKey);
    await Event.update({ ...changes, startsAt, endsAt }, { where: { id: eventId } });
    if (isRescheduled(event, edited) || bill !== event.bill) {
      await rescheduleEventMeetup(context, eventId, { placeId, startsAt, bill });
    }
    if (isRescheduled(event, edited)) await announceReschedule(context, edited);
    if (isFull(event) && !isFull(edited)) await notifyWaitlist(context, edited);
    await emitEventUpdate(context, eventId);
  });
}
