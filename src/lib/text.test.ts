import { countCharacters, formatCount, formatDistance, joinDetails } from './text';

it.each([
  ['  Aino ', 4],
  ['😀😀', 2],
  ['e\u0301', 1],
])('counts %j as %i characters', (text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});

it.each([
  [0, '0 coins'],
  [1, '1 coin'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count, 'coin')).toBe(expected);
});

it('uses an irregular plural', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});

it('joins only the details that are present', () => {
  expect(joinDetails('Café', '', null, false, '1 km')).toBe('Café · 1 km');
});

it.each([
  [0.5, '0.5\u00A0km'],
  [120.5, '121\u00A0km'],
])('formats the distance %d as %s', (distanceKm, expected) => {
  expect(formatDistance(distanceKm)).toBe(expected);
});
