import { describe, expect, it } from 'vitest';
import { createTestMeetup } from '../../../test/factories/meetups.ts';
import { createTestPlace } from '../../../test/factories/places.ts';
import { createTestPlan } from '../../../test/factories/plans.ts';
import { createTestPartner } from '../../../test/factories/staff.ts';
import { setUpTestServer } from '../../../test/setUpTestServer.ts';
import { requestAsStaff } from '../../../test/staffRequests.ts';
import { createCheckin } from '../meetups/checkin.service.ts';

const server = setUpTestServer();

async function listLastTwoWeeks(placeId: string) {
  const partner = await createTestPartner(server, { placeId });
  const { body } = await requestAsStaff(server, partner).get(`/admin/api/places/${placeId}/weekly-totals`).expect(200);
  return body.weeks.slice(-2);
}

describe('GET /admin/api/places/:id/weekly-totals', () => {
  it("returns only counts, with the place's plans in the week of their date", async () => {
    const place = await createTestPlace(server);
    for (const date of ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18']) {
      await createTestPlan(server, { place, date });
    }
    await createTestPlan(server);

    expect(await listLastTwoWeeks(place.id)).toEqual([
      { weekStart: '2027-01-04', planCount: 1, checkinCount: 0 },
      { weekStart: '2027-01-11', planCount: 2, checkinCount: 0 },
    ]);
  });

  it("counts each check-in in the week of the place's time zone", async () => {
    const { id, match, place, startsAt } = await createTestMeetup(server, {
      startsAt: new Date('2027-01-18T00:30+02:00'),
    });
    server.clock.setTime(startsAt);
    for (const member of match.members) await createCheckin(server.context, member.id, id, place);

    expect(await listLastTwoWeeks(place.id)).toMatchObject([
      { weekStart: '2027-01-11', checkinCount: 0 },
      { weekStart: '2027-01-18', checkinCount: 2 },
    ]);
  });

  it("returns 404 for another partner's place", async () => {
    const [partner, { placeId }] = [await createTestPartner(server), await createTestPartner(server)];

    await requestAsStaff(server, partner).get(`/admin/api/places/${placeId}/weekly-totals`).expect(404);
  });
});
