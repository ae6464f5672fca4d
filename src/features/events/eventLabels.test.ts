import { buildEvent } from '@test/builders/event';
import { buildPlaceSummary } from '@test/builders/place';
import { addToNow } from '@test/clock';
import { formatEventBill, formatTimeRange } from './eventLabels';

it.each([
  ['host', 'treat', 'Your treat'],
  ['host', 'invited', 'Your guests treat'],
  ['visitor', 'invited', "Aino's treat"],
  ['visitor', 'treat', 'Guests treat Aino'],
  ['visitor', 'split', 'Everyone pays their own'],
] as const)('labels the bill of a %s whose side is %s as "%s"', (role, bill, expected) => {
  expect(formatEventBill(buildEvent({ role, bill }))).toBe(expected);
});

it('says when an event ends on the next day', () => {
  const event = buildEvent({ endsAt: addToNow({ days: 1, hours: 13 }) });

  expect(formatTimeRange(event)).toBe('18:00 to 01:00 the next day');
});

it("names the place's time zone when it differs from the phone's", () => {
  const event = buildEvent({ place: buildPlaceSummary({ timeZone: 'Europe/London' }) });

  expect(formatTimeRange(event)).toBe('16:00 to 18:00 (London time)');
});
