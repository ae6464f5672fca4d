import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createTestMessage } from '../../../test/factories/chat.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMeetup } from '../../../test/factories/meetups.ts';
import { createTestAccount, createTestProfile, type TestAccount } from '../../../test/factories/profiles.ts';
import { createTestReport } from '../../../test/factories/reports.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { createBlock } from '../blocks/block.service.ts';

const server = setUpTestServer();

/** Maps each file name in the archive to its content as text. */
async function downloadArchive(account: TestAccount): Promise<Record<string, string>> {
  const { body } = await server.request(account).get('/me/export').responseType('blob').expect('Content-Type', /zip/);
  return Object.fromEntries(Object.entries(unzipSync(body)).map(([name, content]) => [name, strFromU8(content)]));
}

async function downloadSection(account: TestAccount, name: string): Promise<unknown> {
  return JSON.parse((await downloadArchive(account))[`${name}.json`] ?? 'null');
}

describe('GET /me/export', () => {
  it("holds the member's private profile fields", async () => {
    const member = await createTestProfile(server, { minAge: 25 });

    expect(await downloadSection(member, 'profile')).toMatchObject([{ birth_date: member.birthDate, min_age: 25 }]);
  });

  it("holds only the member's own photos", async () => {
    const { proposer } = await createTestMeetup(server);

    const fileNames = Object.keys(await downloadArchive(proposer));

    expect(fileNames.filter((name) => name.endsWith('.jpg'))).toEqual([`photos/${proposer.photos[0]}.jpg`]);
  });

  it('holds only the messages that the member sent', async () => {
    const { match, proposer, recipient } = await createTestMeetup(server);
    await createTestMessage(server, { threadId: match.id, sender: proposer, body: 'Sent' });
    await createTestMessage(server, { threadId: match.id, sender: recipient, body: 'Received' });

    expect(await downloadSection(proposer, 'messages')).toMatchObject([{ body: 'Sent' }]);
  });

  it.each(['matches', 'proposals', 'meetups'])('names the place in %s', async (section) => {
    const { proposer, place } = await createTestMeetup(server);

    expect(await downloadSection(proposer, section)).toMatchObject([{ place: place.name }]);
  });

  it('holds the events that the member joined', async () => {
    const event = await createTestEvent(server);
    const member = await createTestAttendee(server, event);

    expect(await downloadSection(member, 'event_attendance')).toMatchObject([{ title: event.title, status: 'joined' }]);
  });

  it('holds nothing about a match who reported and blocked the member', async () => {
    const { proposer: member, recipient: other } = await createTestMeetup(server);
    await createTestReport(server, { reporter: other, targetId: member.id, details: 'Confidential' });
    await createBlock(server.context, other.id, { targetType: 'profile', targetId: member.id });

    const content = Object.values(await downloadArchive(member)).join();

    expect(content).not.toMatch(
      new RegExp([other.id, other.email, other.firstName, 'Confidential', 'blocked'].join('|')),
    );
  });

  it('works before onboarding', async () => {
    const account = await createTestAccount(server);

    expect(await downloadSection(account, 'account')).toMatchObject([{ email: account.email }]);
  });

  it('works during a suspension', async () => {
    const member = await createTestProfile(server, { suspendedAt: server.clock.now(), suspensionReason: 'Spam' });

    expect(await downloadSection(member, 'profile')).toMatchObject([{ suspension_reason: 'Spam' }]);
  });
});
