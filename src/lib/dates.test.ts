import { getCalendars } from 'expo-localization';
import { addDaysToDate, formatDateTime, formatDay, formatLocalTime, formatShortDateTime, getToday } from './dates';

it.each([
  ['2027-01-11', 'Mon 11 Jan'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-13', 'Today'],
  ['2027-01-14', 'Tomorrow'],
  ['2027-01-19', 'Tuesday'],
  ['2027-01-20', 'Wed 20 Jan'],
])('formats %s as %s', (date, expected) => {
  expect(formatDay(date)).toBe(expected);
});

it("takes today's date from the given zone", () => {
  expect(getToday('Pacific/Kiritimati')).toBe('2027-01-14');
});

it('adds days across a daylight-saving change', () => {
  expect(addDaysToDate('2027-10-31', 1)).toBe('2027-11-01');
});

it.each([
  { uses24hourClock: true, expected: '19:05' },
  { uses24hourClock: false, expected: '7:05 PM' },
])('formats a time as $expected when uses24hourClock is $uses24hourClock', ({ uses24hourClock, expected }) => {
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], uses24hourClock }]);
  expect(formatLocalTime('19:05')).toBe(expected);
});

it("omits the name of a zone whose clock equals the phone's", () => {
  expect(formatDateTime('2027-01-14T02:30:00Z', 'Europe/Tallinn')).toBe('Tomorrow, 04:30');
});

it("names a zone whose clock differs from the phone's", () => {
  expect(formatDateTime('2027-01-14T02:30:00Z', 'America/New_York')).toBe('Today, 21:30 (New York time)');
});

it.each([
  ['2027-01-14', 'Thu 14, 17:30'],
  ['2027-02-04', '4 Feb, 17:30'],
])('shortens %s at 17:30 to "%s"', (date, expected) => {
  expect(formatShortDateTime({ date, time: '17:30' })).toBe(expected);
});
