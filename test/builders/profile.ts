import type { Gender, OwnAccount, OwnProfile, Photo, ProfileSummary } from '@/api/generated';
import { buildCity, HELSINKI_CENTER } from './place';

const ALL_GENDERS: Gender[] = ['woman', 'man', 'non_binary'];

export function buildPhoto(key = 'photo-1'): Photo {
  return { key, url: `/media/${key}/full?signature=1`, thumbnailUrl: `/media/${key}/thumbnail?signature=1` };
}

/** Another member. */
export function buildProfileSummary(overrides: Partial<ProfileSummary> = {}): ProfileSummary {
  return {
    id: 'profile-1',
    firstName: 'Aino',
    age: 27,
    photo: buildPhoto(),
    intent: 'both',
    billPref: 'split',
    ...overrides,
  };
}

/** The signed-in member. */
export function buildOwnProfile(overrides: Partial<OwnProfile> = {}): OwnProfile {
  const photo = buildPhoto('own-photo');
  return {
    ...buildProfileSummary({ id: 'own-profile', firstName: 'Maya', age: 28, photo }),
    birthDate: '1998-05-20',
    gender: 'woman',
    bio: '',
    photos: [photo],
    interests: ['coffee'],
    allowedIntents: ['friends', 'dating', 'both'],
    home: HELSINKI_CENTER,
    homeCity: buildCity(),
    visible: true,
    preferences: { friendGenders: ALL_GENDERS, datingGenders: ALL_GENDERS, minAge: null, maxAge: null },
    ...overrides,
  };
}

export function buildOwnAccount(overrides: Partial<OwnAccount> = {}): OwnAccount {
  return { email: 'maya@example.com', profile: buildOwnProfile(), suspensionReason: null, ...overrides };
}
