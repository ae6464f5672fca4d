import { array, object, string, type InferType } from 'yup';
import type { Gender, Intent, OwnProfile, Preferences, Rules } from '@/api/generated';
import { GENDERS } from '@/features/profileForm/genders';
import { joinDetails } from '@/lib/text';

export type GenderListName = 'friendGenders' | 'datingGenders';

export const GENDER_LISTS_BY_INTENT: Record<Intent, GenderListName[]> = {
  friends: ['friendGenders'],
  dating: ['datingGenders'],
  both: ['friendGenders', 'datingGenders'],
};

export const GENDER_PLURAL_LABELS: Record<Gender, string> = { woman: 'Women', man: 'Men', non_binary: 'Non-binary' };

/** An empty age is no limit. */
export function createPreferencesSchema({ limits: { adultAge, maxAge } }: Rules) {
  const genderListSchema = array(string<Gender>().required()).required().min(1, 'Choose at least one');
  const ageSchema = string()
    .defined()
    .trim()
    .test(
      'ageRange',
      `Use ${adultAge} to ${maxAge}`,
      (text) => text === '' || (/^\d+$/.test(text) && Number(text) >= adultAge && Number(text) <= maxAge),
    );
  return object({
    friendGenders: genderListSchema,
    datingGenders: genderListSchema,
    minAge: ageSchema,
    maxAge: ageSchema.when('minAge', ([minAge]: string[], schema) =>
      schema.test('ageOrder', `Use ${minAge} or more`, (text) => text === '' || !(Number(text) < Number(minAge))),
    ),
  });
}

export type PreferencesFormValues = InferType<ReturnType<typeof createPreferencesSchema>>;

export function buildPreferencesFormValues({ minAge, maxAge, ...genderLists }: Preferences): PreferencesFormValues {
  return { ...genderLists, minAge: String(minAge ?? ''), maxAge: String(maxAge ?? '') };
}

export function parsePreferences({ minAge, maxAge, ...genderLists }: PreferencesFormValues): Preferences {
  return { ...genderLists, minAge: minAge ? Number(minAge) : null, maxAge: maxAge ? Number(maxAge) : null };
}

function formatAgeRange({ minAge, maxAge }: Preferences): string {
  if (minAge === null) return maxAge === null ? '' : `Up to ${maxAge}`;
  return maxAge === null ? `${minAge}+` : `${minAge}–${maxAge}`;
}

function formatGenders(genders: Gender[]): string {
  if (genders.length === GENDERS.length) return '';
  const orderedGenders = GENDERS.filter((gender) => genders.includes(gender));
  return orderedGenders.map((gender) => GENDER_PLURAL_LABELS[gender]).join(', ');
}

/** "Everyone", "Women · 25–35", or "Custom" when the lists for friends and dating differ. */
export function formatPreferences({ intent, preferences }: Pick<OwnProfile, 'intent' | 'preferences'>): string {
  const genderTexts = GENDER_LISTS_BY_INTENT[intent].map((name) => formatGenders(preferences[name]));
  if (new Set(genderTexts).size > 1) return 'Custom';
  return joinDetails(genderTexts[0], formatAgeRange(preferences)) || 'Everyone';
}
