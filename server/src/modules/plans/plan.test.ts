import { beforeEach, describe, expect, it } from 'vitest';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestProfile } from '../../../test/factories/profiles.ts';
import { countStatuses, repeatConcurrently } from '../../../test/requests.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { addCalendarDays } from './planFields.ts';

const server = setUpTestServer();

const planWindow = { date: '2027-01-14', windowStart: '19:00', windowEnd: '21:00' };
let member;
let place;

beforeEach(async () => {
  member = await createTestProfile(server);
  place = await createTestPlace(server);
});

function postPlan(fields = {}, caller = member) {
  const body = { placeId: place.id, ...planWindow, ...fields };
  return server.request(caller).post('/plans').send(body);
}

const putPlan = (plan, body = planWindow) => server.request(member).put(`/plans/${plan.id}`).send(body);
const postDailyPlans = (count) =>
  repeatConcurrently(count, (index) => postPlan({ date: addCalendarDays(planWindow.date, index) }));
const listPlans = async () => (await server.request(member).get('/plans')).body.items;

describe('POST /plans', () => {
  it('reads 19:00 from a member in New York as Helsinki time', async () => {
    const traveller = await createTestProfile(server, { homeLat: 40.71, homeLng: -74.01 });

    const { body } = await postPlan({}, traveller).expect(201);

    expect(body).toMatchObject({ ...planWindow, dayPeriod: 'evening', startsAt: '2027-01-14T17:00:00.000Z' });
  });

  it('ends a window from 22:00 to 02:00 on the next day', async () => {
    const { body } = await postPlan({ windowStart: '22:00', windowEnd: '02:00' });

    expect(body).toMatchObject({ date: '2027-01-14', expiresAt: '2027-01-15T00:00:00.000Z' });
  });

  it('follows a daylight-saving change within the window', async () => {
    const { body } = await postPlan({ date: '2027-03-27', windowStart: '23:00', windowEnd: '05:00' });

    expect(body).toMatchObject({ startsAt: '2027-03-27T21:00:00.000Z', expiresAt: '2027-03-28T02:00:00.000Z' });
  });

  it.each([
    ['11:59', 'morning'],
    ['12:00', 'afternoon'],
    ['16:59', 'afternoon'],
    ['17:00', 'evening'],
  ])('puts a start at %s in the %s', async (windowStart, dayPeriod) => {
    expect((await postPlan({ windowStart })).body.dayPeriod).toBe(dayPeriod);
  });

  it("defaults activityType from the place's category", async () => {
    expect((await postPlan()).body.activityType).toBe('coffee');
  });

  it('replaces the plan for the same place and date', async () => {
    await postPlan();

    await postPlan({ windowStart: '18:00', activityType: 'food' });

    expect(await listPlans()).toMatchObject([{ windowStart: '18:00', activityType: 'food' }]);
  });

  it.each([
    ['that has started', { date: '2027-01-13', windowStart: '09:00', windowEnd: '10:01' }],
    ['90 days ahead', { date: '2027-04-13' }],
    ['of 12 hours', { windowStart: '09:00' }],
  ])('accepts a window %s', async (_description, fields) => {
    expect((await postPlan(fields)).status).toBe(201);
  });

  it.each([
    ['plan_in_past', { date: '2027-01-13', windowStart: '09:00', windowEnd: '10:00' }],
    ['plan_too_far_ahead', { date: '2027-04-14' }],
    ['plan_too_long', { windowStart: '08:59' }],
    ['plan_too_long', { windowEnd: '07:01' }],
    ['validation_failed', { windowEnd: '19:00' }],
    ['validation_failed', { windowEnd: '24:00' }],
    ['validation_failed', { date: '2027-02-30' }],
  ])('returns %s for %j', async (code, fields) => {
    expect((await postPlan(fields)).body.code).toBe(code);
  });

  it('returns 404 for a hidden place', async () => {
    await place.update({ status: 'hidden' });

    expect((await postPlan()).status).toBe(404);
  });

  it('accepts 20 of 22 concurrent plans', async () => {
    expect(countStatuses(await postDailyPlans(22))).toEqual({ 201: 20, 409: 2 });
  });

  it('replaces a plan at the limit', async () => {
    await postDailyPlans(20);

    expect((await postPlan({ windowStart: '18:00' })).status).toBe(201);
  });
});

describe('GET /plans', () => {
  it('lists the soonest plan first', async () => {
    await postPlan({ date: '2027-01-20' });
    await postPlan({ date: '2027-01-15' });

    expect(await listPlans()).toMatchObject([{ date: '2027-01-15' }, { date: '2027-01-20' }]);
  });

  it('omits a plan from the end of its window', async () => {
    const { body } = await postPlan();

    server.clock.setTime(body.expiresAt);

    expect(await listPlans()).toEqual([]);
  });
});

describe('PUT /plans/:id', () => {
  it('changes the window and keeps the activity', async () => {
    const plan = await createTestPlan(server, { member, place, activityType: 'hiking' });

    await putPlan(plan);

    expect(await listPlans()).toMatchObject([{ id: plan.id, ...planWindow, activityType: 'hiking' }]);
  });

  it('replaces another plan at the place on the new date', async () => {
    await postPlan();
    const plan = await createTestPlan(server, { member, place, date: '2027-01-20' });

    await putPlan(plan);

    expect(await listPlans()).toMatchObject([{ id: plan.id, date: planWindow.date }]);
  });

  it("returns 404 for another member's plan", async () => {
    expect((await putPlan(await createTestPlan(server))).status).toBe(404);
  });
});

describe('DELETE /plans/:id', () => {
  it('deletes the plan', async () => {
    const plan = await createTestPlan(server, { member });

    await server.request(member).delete(`/plans/${plan.id}`).expect(204);

    expect(await listPlans()).toEqual([]);
  });

  it("returns 404 for another member's plan", async () => {
    const plan = await createTestPlan(server);

    expect((await server.request(member).delete(`/plans/${plan.id}`)).status).toBe(404);
  });
});
