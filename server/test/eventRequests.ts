import type { EventDetail } from '../src/modules/events/event.schemas.ts';
import type { MemberNotification } from '../src/modules/notifications/notification.schemas.ts';
import type { TestEvent } from './factories/events.ts';
import type { TestMember } from './factories/profiles.ts';
import type { setUpTestServer } from './setUpTestServer.ts';

/** The HTTP calls that the tests of events share. */
export function createEventRequests(server: ReturnType<typeof setUpTestServer>) {
  const createAction = (action: string) => (member: TestMember, event: TestEvent) =>
    server.request(member).post(`/events/${event.id}/${action}`);
  const requestEvent = (member: TestMember, event: TestEvent) => server.request(member).get(`/events/${event.id}`);

  return {
    requestEvent,
    joinEvent: createAction('join'),
    leaveEvent: createAction('leave'),
    cancelEvent: createAction('cancel'),
    joinWaitlist: createAction('waitlist'),
    declineInvitation: createAction('decline'),
    updateEvent: (event: TestEvent, changes: object) =>
      server.request(event.host).patch(`/events/${event.id}`).send(changes),
    removeAttendee: (event: TestEvent, member: TestMember) =>
      server.request(event.host).delete(`/events/${event.id}/attendees/${member.id}`),
    createCheckin: (member: TestMember, { meetupId, place: { lat, lng } }: TestEvent) =>
      server.request(member).post(`/meetups/${meetupId}/checkin`).send({ lat, lng }),
    getEvent: async (member: TestMember, event: TestEvent) =>
      (await requestEvent(member, event).expect(200)).body as EventDetail,
    listNotifications: async (member: TestMember, kind: MemberNotification['kind']) => {
      const response = await server.request(member).get('/notifications').expect(200);
      return (response.body as { items: MemberNotification[] }).items.filter((item) => item.kind === kind);
    },
  };
}
