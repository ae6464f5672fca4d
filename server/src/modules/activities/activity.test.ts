import { describe, expect, it } from 'vitest';
import { createEventRequests } from '../../../test/eventRequests.ts';
import { createTestAttendee, createTestEvent } from '../../../test/factories/events.ts';
import { createTestMatch } from '../../../test/factories/matches.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile, type TestMember } from '../../../test/factories/profiles.ts';
import { repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { getBalance } from '../coins/coin.service.ts';
import type { ActivityCode, ActivityProgress } from './activity.schemas.ts';

const server = setUpTestServer();
const { createCheckin } = createEventRequests(server);

const NEXT_WEEK_START = '2027-01-18T00:00:00.000Z';

const claimActivity = (member: TestMember, code: ActivityCode) =>
  server.request(member).post(`/activities/${code}/claim`);
const listActivities = async (member: TestMember): Promise<ActivityProgress[]> =>
  (await server.request(member).get('/activities').expect(200)).body.items;
const getActivity = async (member: TestMember, code: ActivityCode) =>
  (await listActivities(member)).find((item) => item.code === code);

async function listClaimableCodes(member: TestMember) {
  return (await listActivities(member)).filter(({ status }) => status === 'claimable').map(({ code }) => code);
}

describe('GET /activities', () => {
  it('lists a completed activity first', async () => {
    const member = await createTestProfile(server, { bio: 'New in town' });

    expect((await listActivities(member))[0]).toMatchObject({ code: 'write_bio', status: 'claimable' });
  });

  it('does not credit a completed activity', async () => {
    const member = await createTestProfile(server, { bio: 'New in town' });

    await listActivities(member);

    expect(await getBalance(member.id)).toBe(20);
  });

  it('completes the first and the weekly plan with one plan', async () => {
    const member = await createTestProfile(server);
    await createTestPlan(server, { member });

    expect(await listClaimableCodes(member)).toEqual(['create_first_plan', 'create_weekly_plan']);
  });

  it('completes get_first_match for both members', async () => {
    const { members } = await createTestMatch(server);

    for (const member of members) expect(await listClaimableCodes(member)).toContain('get_first_match');
  });

  it("completes attending and hosting with an attendee's check-in", async () => {
    const event = await createTestEvent(server);
    const attendee = await createTestAttendee(server, event);
    server.clock.setTime(event.startsAt);
    await createCheckin(attendee, event);

    expect(await listClaimableCodes(attendee)).toEqual(['attend_first_event']);
    expect(await listClaimableCodes(event.host)).toEqual(['host_first_event']);
  });

  it("completes nothing with only the host's check-in", async () => {
    const event = await createTestEvent(server);
    server.clock.setTime(event.startsAt);
    await createCheckin(event.host, event).expect(200);

    expect(await listClaimableCodes(event.host)).toEqual([]);
  });

  it('counts two check-ins at one place once', async () => {
    const host = await createTestProfile(server, { balance: 45 });
    const firstEvent = await createTestEvent(server, { host });
    const samePlaceEvent = await createTestEvent(server, { host, placeId: firstEvent.placeId });
    const events = [firstEvent, samePlaceEvent, await createTestEvent(server, { host })];
    server.clock.setTime(firstEvent.startsAt);
    for (const event of events) await createCheckin(host, event).expect(200);

    expect(await getActivity(host, 'check_in_three_places')).toMatchObject({ progressCount: 2, targetCount: 3 });
  });
});

describe('POST /activities/:code/claim', () => {
  it('credits concurrent claims once', async () => {
    const member = await createTestProfile(server, { bio: 'New in town' });

    await repeatConcurrently(5, () => claimActivity(member, 'write_bio').expect(200));

    expect(await getBalance(member.id)).toBe(25);
  });

  it('marks the activity as claimed', async () => {
    const member = await createTestProfile(server, { bio: 'New in town' });

    await claimActivity(member, 'write_bio');

    expect((await getActivity(member, 'write_bio'))?.status).toBe('claimed');
  });

  it('returns 409 activity_incomplete with the progress', async () => {
    const { body } = await claimActivity(await createTestProfile(server), 'add_three_photos').expect(409);

    expect(body).toMatchObject({ code: 'activity_incomplete', details: { progressCount: 1, targetCount: 3 } });
  });
});

describe('the weekly activity', () => {
  async function completeWeeklyActivity(member: TestMember) {
    await createTestPlan(server, { member });
    return claimActivity(member, 'create_weekly_plan').expect(200);
  }

  it('gives the start of the next ISO week as resetsAt', async () => {
    const member = await createTestProfile(server);
    const { body } = await completeWeeklyActivity(member);

    expect(body.resetsAt).toBe(NEXT_WEEK_START);
  });

  it('starts again at the next ISO week', async () => {
    const member = await createTestProfile(server);
    await completeWeeklyActivity(member);

    server.clock.setTime(NEXT_WEEK_START);

    expect(await getActivity(member, 'create_weekly_plan')).toMatchObject({ status: 'in_progress', progressCount: 0 });
  });

  it.each([
    ['2027-01-17T23:59:59Z', 30],
    [NEXT_WEEK_START, 40],
  ])('completed again at %s leaves a balance of %i', async (time, expectedBalance) => {
    const member = await createTestProfile(server);
    await completeWeeklyActivity(member);
    server.clock.setTime(time);

    await completeWeeklyActivity(member);

    expect(await getBalance(member.id)).toBe(expectedBalance);
  });
});
