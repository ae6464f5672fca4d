import { buildPlaceSummary } from '@test/builders/place';
import { getEventInterval } from './eventFormValues';

const schedule = { place: buildPlaceSummary(), date: '2027-01-14', startTime: '18:00', endTime: '20:00' };

it("reads the times in the place's time zone", () => {
  const { startsAt } = getEventInterval({ ...schedule, place: buildPlaceSummary({ timeZone: 'Asia/Tokyo' }) });

  expect(startsAt).toEqual(new Date('2027-01-14T09:00Z'));
});

it('ends on the next day when endTime is before startTime', () => {
  expect(getEventInterval({ ...schedule, endTime: '01:00' }).endsAt).toEqual(new Date('2027-01-14T23:00Z'));
});

it('applies a daylight-saving change between the start and the end', () => {
  expect(getEventInterval({ ...schedule, date: '2027-03-27', endTime: '06:00' })).toEqual({
    startsAt: new Date('2027-03-27T16:00Z'),
    endsAt: new Date('2027-03-28T03:00Z'),
  });
});
