import type { Match, ProfileCard, ReceivedLike, SharedPlan } from '@/api/generated';
import { buildPlaceSummary } from './place';
import { TODAY, TOMORROW } from './plan';
import { buildPhoto, buildProfileSummary } from './profile';

const CREATED_AT = `${TODAY}T09:00:00.000Z`;

/** A member whom the viewer has neither liked nor passed. */
export function buildProfileCard(overrides: Partial<ProfileCard> = {}): ProfileCard {
  return {
    ...buildProfileSummary(),
    gender: 'woman',
    bio: '',
    photos: [buildPhoto()],
    interests: [],
    commonInterests: [],
    sharedPlans: [],
    ownLike: null,
    receivedLikeIntent: null,
    match: null,
    allowedLikeIntents: ['friends'],
    allowedActions: ['like', 'pass', 'report', 'block'],
    ...overrides,
  };
}

export function buildSharedPlan(overrides: Partial<SharedPlan> = {}): SharedPlan {
  return { place: buildPlaceSummary(), date: TOMORROW, dayPeriod: 'morning', isSameDay: true, ...overrides };
}

export function buildReceivedLike(overrides: Partial<ReceivedLike> = {}): ReceivedLike {
  return {
    profile: buildProfileSummary(),
    intent: 'friends',
    place: buildPlaceSummary(),
    allowedLikeIntents: ['friends'],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: 'match-1',
    partner: buildProfileSummary(),
    intent: 'friends',
    place: buildPlaceSummary(),
    sharedPlan: null,
    isLocked: true,
    unlockCost: 10,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
