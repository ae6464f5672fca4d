import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestAttendee, createTestEvent, createTestInvitee } from '../../../test/factories/events.ts';
import { createTestProposal } from '../../../test/factories/meetups.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpModerator } from '../../../test/setUpModerator.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();
const moderator = setUpModerator(server);
const { getEvent, joinEvent } = createEventRequests(server);

function hidePlace(placeId: string) {
  return moderator.request().put(`/admin/api/places/${placeId}/status`).send({ status: 'hidden' }).expect(204);
}

describe('hiding a place', () => {
  it('closes a card that only a plan there opened', async () => {
    const { placeId, profileId } = await createTestPlan(server);
    const viewer = await createTestProfile(server);

    await hidePlace(placeId);

    await server.request(viewer).get(`/profiles/${profileId}`).expect(404);
  });

  it('stops members from joining an event there', async () => {
    const event = await createTestEvent(server);
    const invitee = await createTestInvitee(server, event);

    await hidePlace(event.placeId);

    await joinEvent(invitee, event).expect(404);
  });

  it('keeps an event there open to its attendees', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);

    await hidePlace(event.placeId);

    expect((await getEvent(attendee, event)).role).toBe('joined');
  });

  it('stops a proposal there from being accepted', async () => {
    const { id, place, recipient } = await createTestProposal(server);

    await hidePlace(place.id);

    await server.request(recipient).post(`/proposals/${id}/accept`).expect(404);
  });

  it('leaves a proposal there open to a counter or a decline', async () => {
    const { match, place, recipient } = await createTestProposal(server);

    await hidePlace(place.id);

    const { body } = await server.request(recipient).get(`/threads/${match.id}`);
    expect(body.pendingProposal.allowedActions).toEqual(['counter', 'decline']);
  });
});

it('keeps the local end of a plan when its place moves to another time zone', async () => {
  const member = await createTestProfile(server);
  const place = await createTestPlace(server);
  await createTestPlan(server, { member, place, date: '2027-01-14', windowStart: '22:00', windowEnd: '02:00' });
  const stockholmFields = { name: place.name, category: place.category, address: '', lat: 59.33, lng: 18.06 };

  await moderator.request().put(`/admin/api/places/${place.id}`).send(stockholmFields).expect(204);

  const { body } = await server.request(member).get('/plans');
  expect(body.items).toMatchObject([{ windowEnd: '02:00', expiresAt: '2027-01-15T01:00:00.000Z' }]);
});
