import { buildEventMarker, buildMapContent, buildPlaceMarker } from '@test/builders/map';
import { addToNow } from '@test/clock';
import {
  formatAreaSubtitle,
  formatAreaTitle,
  formatCompactCount,
  formatEventStart,
  formatSnapshotAge,
} from './mapLabels';

it.each([
  [999, '999'],
  [65_400, '65k'],
  [1_200_000, '1M'],
])('formats a cluster of %d as %s', (count, expected) => {
  expect(formatCompactCount(count)).toBe(expected);
});

it.each([
  [{ goingCount: 0 }, 'No one to meet yet'],
  [{ goingCount: 1 }, '1 person going nearby'],
  [{ goingCount: 60, isGoingCountPartial: true }, '60+ people going nearby'],
])('titles an area with %j as "%s"', (overrides, expected) => {
  expect(formatAreaTitle(buildMapContent({ places: [buildPlaceMarker()], ...overrides }))).toBe(expected);
});

it.each([
  [{ date: '2027-01-14' }, 'Tomorrow in Helsinki'],
  [{ category: 'concert' }, 'Concerts in Helsinki'],
] as const)('describes the filters %j as "%s"', (filters, expected) => {
  expect(formatAreaSubtitle(buildMapContent(), filters)).toBe(expected);
});

it('gives the date of a snapshot from an earlier day', () => {
  expect(formatSnapshotAge(addToNow({ hours: -48 }))).toBe('Showing pins from 11 Jan.');
});

it.each([
  [0, 'Today 12:00'],
  [6, 'Tue 12:00'],
  [7, '20 Jan'],
])('labels an event in %d days as "%s"', (days, expected) => {
  expect(formatEventStart(buildEventMarker({ startsAt: addToNow({ days }) }))).toBe(expected);
});
