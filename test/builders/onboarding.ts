import type { OnboardingValues } from '@/features/onboarding/onboardingSchema';
import { buildPositionChoice } from '@/features/profileForm/home/homeChoice';
import { HELSINKI_CENTER } from './place';
import { buildPhoto } from './profile';

/** A draft in which every step is valid. */
export function buildOnboardingValues(overrides: Partial<OnboardingValues> = {}): OnboardingValues {
  return {
    firstName: 'Maya',
    birthDate: '1998-05-20',
    gender: 'woman',
    photos: [{ id: 'draft-1', localUri: 'file:///photos/first.jpg', uploadedPhoto: buildPhoto() }],
    interests: ['coffee'],
    bio: '',
    intent: 'both',
    billPref: 'split',
    home: buildPositionChoice(HELSINKI_CENTER),
    inviteCode: '',
    ...overrides,
  };
}
