import type { MeetupDetail } from '@/api/generated';
import { buildPlaceSummary } from './place';
import { buildProfileSummary } from './profile';

/** A meetup with Aino that starts 12 minutes after `NOW` and is open for check-in. Also a valid `MeetupSummary`. */
export function buildMeetup(overrides: Partial<MeetupDetail> = {}): MeetupDetail {
  const partner = buildProfileSummary();
  return {
    id: 'meetup-1',
    threadId: 'thread-1',
    status: 'scheduled',
    place: buildPlaceSummary({ name: 'Café Aalto', address: 'Pohjoisesplanadi 39' }),
    startsAt: '2027-01-13T10:12:00.000Z',
    partner,
    event: null,
    intent: 'friends',
    bill: 'split',
    createdAt: '2027-01-12T10:00:00.000Z',
    otherParticipants: [{ profile: partner, isOrganizer: true, isCheckedIn: false }],
    checkedInAt: null,
    checkinOpensAt: '2027-01-13T09:42:00.000Z',
    checkinClosesAt: '2027-01-13T12:12:00.000Z',
    checkinRadiusMeters: 150,
    checkinReward: 10,
    allowedActions: ['open_chat', 'cancel', 'check_in'],
    ...overrides,
  };
}
