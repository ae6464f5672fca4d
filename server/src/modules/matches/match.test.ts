import { describe, expect, it } from 'vitest';
import { createTestLike, createTestMatch } from '../../../test/factories/matches.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { waitForEvent } from '../../../test/sockets.ts';
import { getBalance } from '../coins/coin.service.ts';

const server = setUpTestServer();

const unlockMatch = (member: TestMember, matchId: string) => server.request(member).post(`/matches/${matchId}/unlock`);
const listMatches = async (member: TestMember) => (await server.request(member).get('/matches')).body.items;
const updateProfile = (member: TestMember, body: object) => server.request(member).patch('/me').send(body);

describe('POST /matches/:id/unlock', () => {
  it('charges the caller 10 coins', async () => {
    const { id, members } = await createTestMatch(server);

    await unlockMatch(members[0], id);

    expect(await getBalance(members[0].id)).toBe(10);
  });

  it('unlocks the chat for the other member too', async () => {
    const { id, members } = await createTestMatch(server);

    await unlockMatch(members[0], id);

    expect(await listMatches(members[1])).toMatchObject([{ id, isLocked: false }]);
  });

  it('returns 409 insufficient_coins and changes nothing when the balance is 5', async () => {
    const member = await createTestProfile(server, { balance: 5 });
    const { id } = await createTestMatch(server, { members: [member, await createTestProfile(server)] });

    const response = await unlockMatch(member, id);

    expect(response).toMatchObject({ status: 409, body: { code: 'insufficient_coins' } });
    expect(await getBalance(member.id)).toBe(5);
    expect(await listMatches(member)).toMatchObject([{ isLocked: true }]);
  });

  it('creates one debit from concurrent unlocks by both members', async () => {
    const { id, members } = await createTestMatch(server);

    const responses = await repeatConcurrently(10, (index) => unlockMatch(members[index % 2 ? 1 : 0], id));

    expect(countStatuses(responses)).toEqual({ 200: 10 });
    expect((await getBalance(members[0].id)) + (await getBalance(members[1].id))).toBe(30);
  });

  it('tells the other member who unlocked the chat', async () => {
    const { id, members } = await createTestMatch(server);
    const socket = await server.connectSocket(members[1]);
    const events = Promise.all([waitForEvent(socket, 'chat:unlocked'), waitForEvent(socket, 'message:new')]);

    await unlockMatch(members[0], id);

    expect(await events).toMatchObject([
      { threadId: id },
      { systemCode: 'chat_unlocked', sender: { id: members[0].id } },
    ]);
  });

  it('returns 404 to a non-member', async () => {
    const { id } = await createTestMatch(server);

    expect((await unlockMatch(await createTestProfile(server), id)).status).toBe(404);
  });
});

describe('a profile change', () => {
  it('keeps matches when visible is turned off', async () => {
    const { id, members } = await createTestMatch(server);

    await updateProfile(members[0], { visible: false });

    expect(await listMatches(members[1])).toMatchObject([{ id }]);
  });

  it('turns dating matches into friend matches on a switch to friends-only', async () => {
    const { members } = await createTestMatch(server, { intent: 'dating' });

    await updateProfile(members[0], { intent: 'friends' });

    expect(await listMatches(members[1])).toMatchObject([{ intent: 'friends' }]);
  });

  it('turns dating likes into friend likes on a switch to friends-only', async () => {
    const [liker, recipient] = [await createTestProfile(server), await createTestProfile(server)];
    await createTestLike(server, liker, recipient, { intent: 'dating' });

    await updateProfile(liker, { intent: 'friends' });

    expect((await server.request(recipient).get('/interested')).body.items).toMatchObject([{ intent: 'friends' }]);
  });
});
