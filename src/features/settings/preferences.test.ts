import type { Intent, Preferences } from '@/api/generated';
import { buildOwnProfile } from '@test/builders/profile';
import { formatPreferences } from './preferences';

it.each<[Intent, Partial<Preferences>, string]>([
  ['both', {}, 'Everyone'],
  ['both', { minAge: 25 }, '25+'],
  ['both', { maxAge: 40 }, 'Up to 40'],
  ['both', { datingGenders: ['man'] }, 'Custom'],
  ['friends', { datingGenders: ['man'] }, 'Everyone'],
  ['friends', { friendGenders: ['woman'], minAge: 25, maxAge: 35 }, 'Women · 25–35'],
])('formats intent %s with %j as "%s"', (intent, overrides, expectedText) => {
  const preferences = { ...buildOwnProfile().preferences, ...overrides };

  expect(formatPreferences({ intent, preferences })).toBe(expectedText);
});
