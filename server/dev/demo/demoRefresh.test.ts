import { beforeEach, describe, expect, it } from 'vitest';
import { createTestAccount, createTestProfile } from '../../test/factories/profiles.ts';
import { setUpTestServer } from '../../test/setUpTestServer.ts';
import { refreshDemoData } from './demoRefresh.ts';
import { getDemoEmail } from './testLogins.ts';

const server = setUpTestServer();

async function readAsSofia(path: string) {
  const sofia = await createTestAccount(server, getDemoEmail('Sofia'));
  return (await server.request(sofia).get(path).expect(200)).body;
}

describe('refreshDemoData', () => {
  beforeEach(() => refreshDemoData(server.context));

  it('keeps the demo members on the same day', async () => {
    const { profile } = await readAsSofia('/me');
    server.clock.advanceBy({ hours: 13 });

    await refreshDemoData(server.context);

    expect((await readAsSofia('/me')).profile.id).toBe(profile.id);
  });

  it('schedules a meetup for the next half hour on a later day', async () => {
    server.clock.setTime('2027-01-13T22:10:00Z');

    await refreshDemoData(server.context);

    expect((await readAsSofia('/meetups')).items[0].startsAt).toBe('2027-01-13T22:30:00.000Z');
  });

  it('keeps a member whom a demo member invited', async () => {
    const member = await createTestProfile(server, { referredBy: (await readAsSofia('/me')).profile.id });
    server.clock.setTime('2027-01-13T21:50:00Z');

    await refreshDemoData(server.context, { isForced: true });

    expect((await server.request(member).get('/me')).body.profile.id).toBe(member.id);
  });
});
