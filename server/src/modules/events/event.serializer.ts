import type { Context } from '../../context.ts';
import { getRoundedDistanceKm, type Coordinates } from '../../lib/geo.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import { serializeProfileSummary } from '../profiles/profile.serializer.ts';
import type { Viewer } from '../profiles/viewer.ts';
import { getViewerBill } from '../proposals/bill.ts';
import { COIN_COSTS } from '../rules/rules.constants.ts';
import type { EventDetailRow, EventRow } from './event.queries.ts';
import type { EventDetail, EventSummary } from './event.schemas.ts';
import { PREVIEW_GUEST_COUNT } from './eventList.queries.ts';
import { getEventActions, getEventRole, getEventStatus, getJoinRefusal, isParticipant } from './eventPolicy.ts';

export function serializeEventSummary(
  context: Context,
  event: EventRow,
  viewer: Viewer,
  origin: Coordinates,
): EventSummary {
  const previewMembers = [event.host, ...event.guests.slice(0, PREVIEW_GUEST_COUNT)];
  return {
    id: event.id,
    title: event.title,
    cover: event.coverKey ? serializePhoto(context, event.coverKey) : null,
    place: event.place,
    distanceKm: getRoundedDistanceKm(origin, event.place),
    startsAt: event.startsAt.toISOString(),
    endsAt: event.endsAt.toISOString(),
    intent: event.intent,
    status: getEventStatus(event, context.clock.now()),
    role: getEventRole(event, viewer.id),
    host: serializeProfileSummary(context, event.host),
    capacity: event.capacity,
    attendeeCount: event.attendeeCount,
    attendeePhotos: previewMembers.flatMap(({ photos }) => photos).map((key) => serializePhoto(context, key)),
    meetupId: isParticipant(event) ? event.meetupId : null,
  };
}

export function serializeEventDetail(
  context: Context,
  event: EventDetailRow,
  viewer: Viewer,
  origin: Coordinates,
): EventDetail {
  const now = context.clock.now();
  return {
    ...serializeEventSummary(context, event, viewer, origin),
    description: event.description,
    bill: getViewerBill(event.bill, event.hostId === viewer.id),
    hostedEventCount: event.hostedEventCount,
    attendees: [event.host, ...event.guests].map((member) => serializeProfileSummary(context, member)),
    waitlistCount: event.waitlistCount,
    threadId: isParticipant(event) ? event.id : null,
    joinCost: COIN_COSTS.join_event,
    joinRefusal: getJoinRefusal(event, viewer, now),
    actions: getEventActions(event, viewer, now),
  };
}
