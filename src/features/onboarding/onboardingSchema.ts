import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';
import { mixed, string, type InferType } from 'yup';
import type { Intent, ProfileCreation, Rules } from '@/api/generated';
import type { HomeChoice } from '@/features/profileForm/home/homeChoice';
import { createProfileSchema, listPhotoKeys } from '@/features/profileForm/profileSchema';
import { getToday } from '@/lib/dates';

const INVITE_CODE_MAX_LENGTH = 32;
export const INVALID_INVITE_CODE_MESSAGE = "We don't know that code. Check it, or leave it empty.";

/** A birthday starts at midnight UTC, as on the server. */
export function getAge(birthDate: string): number {
  return differenceInYears(parseISO(getToday('UTC')), parseISO(birthDate));
}

/** Once the profile exists, the server sends these as its `allowedIntents`. */
export function listAllowedIntents(birthDate: string, { limits }: Rules): Intent[] {
  return getAge(birthDate) >= limits.adultAge ? ['friends', 'dating', 'both'] : ['friends'];
}

export function formatMinimumAgeError(minimumAge: number): string {
  return `You need to be ${minimumAge} or older to use Samespot`;
}

export function createOnboardingSchema(rules: Rules) {
  return createProfileSchema(rules).shape({
    birthDate: string()
      .required('Choose your birth date')
      .test(
        'minimumAge',
        formatMinimumAgeError(rules.minimumAge),
        (birthDate) => !birthDate || getAge(birthDate) >= rules.minimumAge,
      ),
    home: mixed<HomeChoice>().required('Use your location or choose a city'),
    inviteCode: string().defined().trim().max(INVITE_CODE_MAX_LENGTH, INVALID_INVITE_CODE_MESSAGE),
  });
}

export type OnboardingValues = InferType<ReturnType<typeof createOnboardingSchema>>;

export function buildProfileCreation({ photos, home, ...fields }: OnboardingValues): ProfileCreation {
  return { ...fields, photos: listPhotoKeys(photos), home: home.coordinates };
}
