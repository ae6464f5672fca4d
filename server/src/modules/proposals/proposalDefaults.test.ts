import { describe, expect, it } from 'vitest';
import { createTestMatch, type TestMatch } from '../../../test/factories/matches.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';

const server = setUpTestServer();

const getDefaults = async ({ id, members }: TestMatch) =>
  (await server.request(members[0]).get(`/matches/${id}/proposal-defaults`)).body;

describe('GET /matches/:id/proposal-defaults', () => {
  it('suggests the shared place and day at a fixed time of the day period', async () => {
    const match = await createTestMatch(server);
    const plan = { place: await createTestPlace(server), windowStart: '15:17', windowEnd: '16:43' };
    for (const member of match.members) await createTestPlan(server, { ...plan, member });

    expect(await getDefaults(match)).toMatchObject({
      place: { id: plan.place.id },
      startsAt: '2027-01-14T12:00:00.000Z',
    });
  });

  it("moves a suggestion for today's plan past the minimum lead", async () => {
    const match = await createTestMatch(server);
    for (const member of match.members)
      await createTestPlan(server, { member, place: match.place, date: '2027-01-13' });

    expect((await getDefaults(match)).startsAt).toBe('2027-01-13T09:30:00.000Z');
  });

  it("suggests tomorrow evening at the match's place without a shared plan", async () => {
    const match = await createTestMatch(server);

    expect(await getDefaults(match)).toMatchObject({
      place: { id: match.place.id },
      startsAt: '2027-01-14T16:00:00.000Z',
    });
  });

  it("suggests no place when the match's place is hidden", async () => {
    const match = await createTestMatch(server, { place: await createTestPlace(server, { status: 'hidden' }) });

    expect(await getDefaults(match)).toMatchObject({ place: null, startsAt: null });
  });

  it.each([
    ['treat', 'invited', 'treat'],
    ['invited', 'treat', 'invited'],
    ['treat', 'treat', 'split'],
    ['invited', 'split', 'split'],
  ] as const)('turns the preferences %s and %s into %s', async (viewerBill, partnerBill, expected) => {
    const viewer = await createTestProfile(server, { billPref: viewerBill });
    const partner = await createTestProfile(server, { billPref: partnerBill });

    expect((await getDefaults(await createTestMatch(server, { members: [viewer, partner] }))).bill).toBe(expected);
  });
});
