import { beforeEach, describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestMessage } from '../../../test/factories/chat.ts';
import {
  createTestAttendee,
  createTestEvent,
  createTestWaitlistedMember,
  type TestEvent,
} from '../../../test/factories/events.ts';
import type { TestMember } from '../../../test/factories/profiles.ts';
import { getIds } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { suspendProfile } from '../account/suspension.service.ts';
import { getBalance } from '../coins/coin.service.ts';

const server = setUpTestServer();
const { getEvent, listNotifications, requestEvent } = createEventRequests(server);

let event: TestEvent;
let attendee: TestMember;
let otherAttendee: TestMember;

beforeEach(async () => {
  event = await createTestEvent(server, { capacity: 3 });
  attendee = await createTestAttendee(server, event);
  otherAttendee = await createTestAttendee(server, event);
});

async function blockMember(blocker: TestMember, blocked: TestMember) {
  await server.request(blocker).post('/blocks').send({ targetType: 'profile', targetId: blocked.id }).expect(204);
}

const suspendMember = ({ id }: TestMember) => suspendProfile(server.context, id, 'Spam');

describe.each([
  ['the host', () => blockMember(event.host, attendee)],
  ['the attendee', () => blockMember(attendee, event.host)],
])('a block between host and attendee, by %s', (_blocker, createBlock) => {
  it('removes the attendee', async () => {
    await createBlock();

    expect((await getEvent(event.host, event)).attendeeCount).toBe(2);
  });

  it('hides the event from the attendee', async () => {
    await createBlock();

    await requestEvent(attendee, event).expect(404);
  });

  it('refunds the attendee before the start', async () => {
    await createBlock();

    expect(await getBalance(attendee.id)).toBe(20);
  });

  it('refunds nothing from the start', async () => {
    server.clock.setTime(event.startsAt);

    await createBlock();

    expect(await getBalance(attendee.id)).toBe(15);
  });
});

it('tells an attendee whom the host blocks of a removal, without an actor', async () => {
  await blockMember(event.host, attendee);

  expect(await listNotifications(attendee, 'event_removed')).toMatchObject([{ actor: null }]);
});

it('removes a member whom the host blocks from the waitlist', async () => {
  await blockMember(event.host, await createTestWaitlistedMember(server, event));

  expect((await getEvent(event.host, event)).waitlistCount).toBe(0);
});

describe('a block between two attendees', () => {
  beforeEach(() => blockMember(attendee, otherAttendee));

  it('hides each from the other and keeps the count', async () => {
    for (const member of [attendee, otherAttendee]) {
      expect(await getEvent(member, event)).toMatchObject({
        attendeeCount: 3,
        attendees: [{ id: event.host.id }, { id: member.id }],
      });
    }
  });

  it("hides each one's messages in the group chat", async () => {
    const message = await createTestMessage(server, { threadId: event.id, sender: attendee });

    const { body } = await server.request(otherAttendee).get(`/threads/${event.id}/messages`).expect(200);

    expect(getIds(body.items)).not.toContain(message.id);
  });

  it('empties their shared events', async () => {
    const { body } = await server.request(attendee).get(`/profiles/${otherAttendee.id}/shared-events`);

    expect(body.items).toEqual([]);
  });
});

describe('a suspension', () => {
  it("refunds a host's attendees", async () => {
    await suspendMember(event.host);

    expect(await getBalance(attendee.id)).toBe(20);
  });

  it('does not refund the host', async () => {
    await suspendMember(event.host);

    expect(await getBalance(event.host.id)).toBe(5);
  });

  it("notifies a host's attendees of the cancellation", async () => {
    await suspendMember(event.host);

    expect(await listNotifications(attendee, 'event_cancelled')).toMatchObject([{ startsAt: event.startsAt }]);
  });

  it('takes the member off a waitlist', async () => {
    await suspendMember(await createTestWaitlistedMember(server, event));

    expect((await getEvent(event.host, event)).waitlistCount).toBe(0);
  });

  it("frees an attendee's spot for the waitlist", async () => {
    const waitlistedMember = await createTestWaitlistedMember(server, event);

    await suspendMember(attendee);

    expect(await listNotifications(waitlistedMember, 'event_spot_opened')).toHaveLength(1);
  });
});
