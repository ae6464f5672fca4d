import type { EventActions, EventDetail } from '@/api/generated';
import { addToNow } from '../clock';
import { buildPlaceSummary } from './place';
import { buildOwnProfile, buildPhoto, buildProfileSummary } from './profile';

type EventOverrides = Partial<Omit<EventDetail, 'actions'>> & { actions?: Partial<EventActions> };

const NO_ACTIONS: EventActions = {
  canJoin: false,
  canLeave: false,
  canJoinWaitlist: false,
  canLeaveWaitlist: false,
  canDeclineInvitation: false,
  canAddToCalendar: false,
  canReport: false,
  canInvite: false,
  canEdit: false,
  canReschedule: false,
  canChangeTerms: false,
  canRemoveAttendees: false,
  canCancel: false,
  canHostAgain: false,
};

/** Aino's event tomorrow from 18:00 to 20:00, as a visitor sees it. `actions` lists the only allowed ones. */
export function buildEvent({
  actions = { canJoin: true, canReport: true },
  ...overrides
}: EventOverrides = {}): EventDetail {
  const host = overrides.host ?? buildProfileSummary();
  return {
    id: 'event-1',
    title: 'Board games',
    description: 'Bring a game if you have one.',
    cover: null,
    place: buildPlaceSummary(),
    distanceKm: 1.5,
    startsAt: addToNow({ days: 1, hours: 6 }),
    endsAt: addToNow({ days: 1, hours: 8 }),
    intent: 'friends',
    bill: 'split',
    status: 'published',
    role: 'visitor',
    host,
    hostedEventCount: 0,
    capacity: 6,
    attendeeCount: 1,
    attendees: [host],
    attendeePhotos: [buildPhoto()],
    waitlistCount: 0,
    meetupId: null,
    threadId: null,
    joinCost: 5,
    joinRefusal: null,
    actions: { ...NO_ACTIONS, ...actions },
    ...overrides,
  };
}

export function buildJoinedEvent(overrides: EventOverrides = {}): EventDetail {
  return buildEvent({
    role: 'joined',
    meetupId: 'meetup-1',
    threadId: 'event-1',
    actions: { canLeave: true, canAddToCalendar: true, canReport: true },
    ...overrides,
  });
}

export function buildHostedEvent(overrides: EventOverrides = {}): EventDetail {
  return buildJoinedEvent({
    role: 'host',
    host: buildOwnProfile(),
    actions: {
      canAddToCalendar: true,
      canInvite: true,
      canEdit: true,
      canReschedule: true,
      canChangeTerms: true,
      canRemoveAttendees: true,
      canCancel: true,
    },
    ...overrides,
  });
}
