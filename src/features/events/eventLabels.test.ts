import { buildEvent } from '@test/builders/event';
import { buildPlaceSummary } from '@test/builders/place';
import { addToNow } from '@test/clock';
import { formatEventBill, formatTimeRange } from './eventLabels';

it.each([
  ['treat', undefined, 'Your treat'],
  ['invited', undefined, 'Your guests treat'],
  ['invited', 'Aino', "Aino's treat"],
  ['treat', 'Aino', 'Guests treat Aino'],
  ['split', 'Aino', 'Everyone pays their own'],
] as const)('labels the bill %s with hostName %s as "%s"', (bill, hostName, expected) => {
  expect(formatEventBill(bill, hostName)).toBe(expected);
});

it('says when an event ends on the next day', () => {
  const event = buildEvent({ endsAt: addToNow({ days: 1, hours: 13 }) });

  expect(formatTimeRange(event)).toBe('18:00 to 01:00 the next day');
});

it("names the place's time zone when it differs from the phone's", () => {
  const event = buildEvent({ place: buildPlaceSummary({ timeZone: 'Europe/London' }) });

  expect(formatTimeRange(event)).toBe('16:00 to 18:00 (London time)');
});
