import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestBlock } from '../../../test/factories/blocks.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { creditCoins, debitCoins } from '../coins/coin.service.ts';
import { rewardReferral } from '../coins/referral.service.ts';

const server = setUpTestServer();
const { cancelEvent, createCheckin } = createEventRequests(server);

const getLedger = async (member: TestMember, query = {}) =>
  (await server.request(member).get('/wallet/ledger').query(query)).body;
const getLatestEntry = async (member: TestMember) => (await getLedger(member)).items[0];

it('returns the balance, the invite code and the remaining referrals', async () => {
  const member = await createTestProfile(server);
  await rewardReferral(server.context, member.id, randomUUID());

  const { body } = await server.request(member).get('/wallet');

  expect(body).toEqual({ balance: 50, inviteCode: member.inviteCode, remainingReferralCount: 19 });
});

describe('GET /wallet/ledger', () => {
  it('lists one signup entry for a new member', async () => {
    expect((await getLedger(await createTestProfile(server))).items).toMatchObject([{ reason: 'signup', amount: 20 }]);
  });

  it('pages newest first through equal timestamps', async () => {
    const member = await createTestProfile(server, { balance: 0 });
    const amounts = Array.from({ length: 23 }, (_, index) => index + 1);
    for (const amount of amounts) {
      await creditCoins(server.context, { profileId: member.id, reason: 'checkin', refId: randomUUID() }, amount);
    }

    const firstPage = await getLedger(member);
    const secondPage = await getLedger(member, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage.items].map(({ amount }) => amount)).toEqual(amounts.toReversed());
  });

  it('names the event of a refund', async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    await cancelEvent(event.host, event);

    expect(await getLatestEntry(attendee)).toMatchObject({ reason: 'refund', amount: 5, eventTitle: event.title });
  });

  it('names the place of a check-in', async () => {
    const event = await createTestEvent(server);
    server.clock.setTime(event.startsAt);
    await createCheckin(event.host, event);

    expect(await getLatestEntry(event.host)).toMatchObject({ reason: 'checkin', placeName: event.place.name });
  });

  it('names a claimed activity', async () => {
    const member = await createTestProfile(server, { bio: 'New in town' });
    await server.request(member).post('/activities/write_bio/claim');

    expect((await getLatestEntry(member)).activityTitle).toBe('Say a little about yourself');
  });

  it('names the other member of an unlocked chat', async () => {
    const member = await createTestProfile(server);
    const match = await createTestMatch(server, {
      members: [member, await createTestProfile(server, { firstName: 'Jonas' })],
    });
    await debitCoins(server.context, { profileId: member.id, reason: 'unlock_chat', refId: match.id });

    expect((await getLatestEntry(member)).memberFirstName).toBe('Jonas');
  });

  it('omits the name of an invitee who has blocked the member', async () => {
    const [member, invitee] = [await createTestProfile(server), await createTestProfile(server)];
    await rewardReferral(server.context, member.id, invitee.id);
    await createTestBlock(server, invitee, member);

    expect(await getLatestEntry(member)).toMatchObject({ reason: 'referral', memberFirstName: null });
  });
});
