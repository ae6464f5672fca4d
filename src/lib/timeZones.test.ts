import { getLocalDateTime, parseLocalDateTime } from './timeZones';

const CASES = [
  { timeZone: 'Europe/Helsinki', date: '2027-01-14', time: '00:05', instant: '2027-01-13T22:05:00.000Z' },
  { timeZone: 'Europe/Helsinki', date: '2027-03-28', time: '02:30', instant: '2027-03-28T00:30:00.000Z' },
  { timeZone: 'Europe/Helsinki', date: '2027-03-28', time: '04:30', instant: '2027-03-28T01:30:00.000Z' },
  { timeZone: 'America/New_York', date: '2027-03-14', time: '03:30', instant: '2027-03-14T07:30:00.000Z' },
  { timeZone: 'Asia/Kathmandu', date: '2027-01-13', time: '19:00', instant: '2027-01-13T13:15:00.000Z' },
];

it.each(CASES)('shows $instant as $date $time in $timeZone', ({ timeZone, date, time, instant }) => {
  expect(getLocalDateTime(instant, timeZone)).toEqual({ date, time });
});

it.each(CASES)('parses $date $time in $timeZone as $instant', ({ timeZone, date, time, instant }) => {
  expect(parseLocalDateTime({ date, time }, timeZone).toISOString()).toBe(instant);
});
