import type { Context } from '../../context.ts';
import { serializeCity } from '../cities/city.serializer.ts';
import { serializePhoto } from '../media/media.serializer.ts';
import { getAge, listAllowedIntents } from './age.ts';
import type { Profile } from './profile.model.ts';
import type { OwnProfile, ProfileSummary } from './profile.schemas.ts';

export type ProfileSummaryRow = Pick<Profile, 'id' | 'firstName' | 'birthDate' | 'photos' | 'intent' | 'billPref'>;

/** SQL that selects the `profiles` row at `alias` as a `ProfileSummaryRow`. */
export function buildProfileSummaryJson(alias: string): string {
  return `json_build_object(
    'id', ${alias}.id, 'firstName', ${alias}.first_name, 'birthDate', ${alias}.birth_date,
    'photos', ${alias}.photos[1:1], 'intent', ${alias}.intent, 'billPref', ${alias}.bill_pref
  )`;
}

export function serializeProfileSummary(context: Context, profile: ProfileSummaryRow): ProfileSummary {
  const [photoKey] = profile.photos;
  return {
    id: profile.id,
    firstName: profile.firstName,
    age: getAge(profile.birthDate, context.clock.now()),
    photo: photoKey ? serializePhoto(context, photoKey) : null,
    intent: profile.intent,
    billPref: profile.billPref,
  };
}

export function serializeOwnProfile(context: Context, profile: Profile): OwnProfile {
  const summary = serializeProfileSummary(context, profile);
  const { friendGenders, datingGenders, minAge, maxAge } = profile;
  return {
    ...summary,
    birthDate: profile.birthDate,
    gender: profile.gender,
    bio: profile.bio,
    photos: profile.photos.map((key) => serializePhoto(context, key)),
    interests: profile.interests,
    allowedIntents: listAllowedIntents(summary.age),
    home: { lat: profile.homeLat, lng: profile.homeLng },
    homeCity: profile.homeCity ? serializeCity(profile.homeCity) : null,
    visible: profile.visible,
    preferences: { friendGenders, datingGenders, minAge, maxAge },
  };
}
