import { add } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMeetup, createTestProposal } from '../../../test/factories/meetups.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import type { Coordinates } from '../../lib/geo.ts';
import { getBalance } from '../coins/coin.service.ts';
import { CoinLedgerEntry } from '../coins/coinLedgerEntry.model.ts';

const server = setUpTestServer();
const METERS_PER_LATITUDE_DEGREE = 111_195;

function sendCheckin(
  member: TestMember,
  { id, place }: { id: string; place: Coordinates },
  { distanceMeters = 0, accuracyMeters = 10 } = {},
) {
  const position = { lat: place.lat + distanceMeters / METERS_PER_LATITUDE_DEGREE, lng: place.lng, accuracyMeters };
  return server.request(member).post(`/meetups/${id}/checkin`).send(position);
}

async function createMeetupAt(offsetFromStart = {}) {
  const meetup = await createTestMeetup(server);
  server.clock.setTime(add(meetup.startsAt, offsetFromStart));
  return meetup;
}

describe('POST /meetups/:id/checkin', () => {
  it.each([
    [{ distanceMeters: 149 }, 200, undefined],
    [{ distanceMeters: 151 }, 422, 'checkin_too_far'],
    [{ accuracyMeters: 150 }, 200, undefined],
    [{ accuracyMeters: 151 }, 422, 'checkin_inaccurate'],
  ])('answers a position with %j with %i', async (position, expectedStatus, expectedCode) => {
    const meetup = await createMeetupAt();

    const { status, body } = await sendCheckin(meetup.proposer, meetup, position);

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  });

  it.each([
    [{ minutes: -30, seconds: -1 }, 409, 'checkin_too_early'],
    [{ minutes: -30 }, 200, undefined],
    [{ hours: 2 }, 200, undefined],
    [{ hours: 2, seconds: 1 }, 409, 'checkin_too_late'],
  ])('answers at %j from the start with %i', async (offset, expectedStatus, expectedCode) => {
    const meetup = await createMeetupAt(offset);

    const { status, body } = await sendCheckin(meetup.proposer, meetup);

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  });

  it('completes the meetup when both members check in concurrently', async () => {
    const meetup = await createMeetupAt();

    await Promise.all(meetup.match.members.map((member) => sendCheckin(member, meetup)));

    expect((await server.request(meetup.proposer).get(`/meetups/${meetup.id}`)).body.status).toBe('completed');
  });

  it('rewards each member once under concurrent retries', async () => {
    const meetup = await createMeetupAt();
    const { members } = meetup.match;

    await Promise.all(members.map((member) => repeatConcurrently(3, () => sendCheckin(member, meetup))));

    expect(await Promise.all(members.map(({ id }) => getBalance(id)))).toEqual([30, 30]);
  });

  it('shows a check-in to the other member', async () => {
    const meetup = await createMeetupAt();

    await sendCheckin(meetup.proposer, meetup);

    expect((await server.request(meetup.recipient).get(`/meetups/${meetup.id}`)).body).toMatchObject({
      status: 'scheduled',
      checkedInAt: null,
      otherParticipants: [{ isCheckedIn: true }],
    });
  });

  it('leaves the meetup missed when its window closes with one check-in', async () => {
    const meetup = await createMeetupAt();
    await sendCheckin(meetup.proposer, meetup);

    server.clock.advanceBy({ hours: 3 });

    expect((await server.request(meetup.proposer).get(`/meetups/${meetup.id}`)).body.status).toBe('missed');
  });

  it('lets the only member who checked in keep the reward of a missed meetup', async () => {
    const meetup = await createMeetupAt();
    await sendCheckin(meetup.proposer, meetup);

    server.clock.advanceBy({ hours: 3 });

    expect(await getBalance(meetup.proposer.id)).toBe(30);
  });

  it('notifies the other member', async () => {
    const meetup = await createMeetupAt();

    await sendCheckin(meetup.proposer, meetup);

    const { body } = await server.request(meetup.recipient).get('/notifications');
    expect(body.items[0]).toMatchObject({ kind: 'meetup_checkin', meetupId: meetup.id });
  });

  it('refuses a cancelled meetup', async () => {
    const meetup = await createMeetupAt();
    await server.request(meetup.recipient).post(`/meetups/${meetup.id}/cancel`);

    expect((await sendCheckin(meetup.proposer, meetup)).body.code).toBe('meetup_cancelled');
  });

  it('keeps the window of a meetup that was cancelled after a check-in', async () => {
    const meetup = await createMeetupAt();
    await sendCheckin(meetup.proposer, meetup);
    await server.request(meetup.proposer).post(`/meetups/${meetup.id}/cancel`);

    await expect(createTestProposal(server, { match: meetup.match })).rejects.toMatchObject({ code: 'meetup_overlap' });
  });

  it('returns 404 to a non-participant', async () => {
    const meetup = await createMeetupAt();

    expect((await sendCheckin(await createTestProfile(server), meetup)).status).toBe(404);
  });
});

describe("an event's check-in", () => {
  async function createStartedEvent() {
    const event = await createTestEvent(server);
    const members = [
      event.host,
      await createTestAttendee(server, event),
      await createTestAttendee(server, event),
    ] as const;
    server.clock.setTime(event.startsAt);
    return { event, members, meetup: { id: event.meetupId, place: event.place } };
  }

  it('completes with the second check-in and still accepts the third', async () => {
    const { members, meetup } = await createStartedEvent();

    const statuses = [];
    for (const member of members) statuses.push((await sendCheckin(member, meetup)).body.status);

    expect(statuses).toEqual(['scheduled', 'completed', 'completed']);
  });

  it('keeps a completed meetup upcoming for an attendee who has not checked in', async () => {
    const { members, meetup } = await createStartedEvent();

    for (const member of members.slice(0, 2)) await sendCheckin(member, meetup);

    const { body } = await server.request(members[2]).get('/meetups');
    expect(body.items).toMatchObject([{ id: meetup.id, status: 'completed' }]);
  });

  it('rewards a check-in after the meetup has completed', async () => {
    const { members, meetup } = await createStartedEvent();

    for (const member of members) await sendCheckin(member, meetup);

    expect(await getBalance(members[2].id)).toBe(25);
  });

  it('records the event in the ledger entry', async () => {
    const { event, meetup } = await createStartedEvent();

    await sendCheckin(event.host, meetup);

    expect(await CoinLedgerEntry.findAll({ where: { reason: 'checkin' }, raw: true })).toMatchObject([
      { amount: 10, refId: meetup.id, eventId: event.id },
    ]);
  });
});
