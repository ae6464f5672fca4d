import { subDays, subYears } from 'date-fns';
import type { Context } from '../../src/context.ts';
import { getUtcDate } from '../../src/lib/dates.ts';
import { findOrCreateAccount } from '../../src/modules/auth/account.service.ts';
import { storeImage } from '../../src/modules/media/media.service.ts';
import { createProfile } from '../../src/modules/ownProfile/onboarding.service.ts';
import { MEMBER_DEFINITIONS, type MemberDefinition, type MemberKey } from './memberDefinitions.ts';
import { renderPortrait } from './portraits.ts';
import { mapRecordSequentially } from './records.ts';
import { getDemoEmail } from './testLogins.ts';

const HOME = { lat: 60.17, lng: 24.94 };
const PHOTO_SIZE_PIXELS = 720;
/** The first members appear on most screens and get a third photo. */
const FEATURED_MEMBER_COUNT = 12;

export type DemoMember = Awaited<ReturnType<typeof createMember>>;
export type DemoMembers = Record<MemberKey, DemoMember>;

async function createMember(context: Context, key: MemberKey, index: number, inviteCode?: string) {
  const [age, gender, intent, billPref, interests, appearance, bio]: MemberDefinition = MEMBER_DEFINITIONS[key];
  const email = getDemoEmail(key);
  const { id: accountId } = await findOrCreateAccount(context, email);

  const variantIndexes = index < FEATURED_MEMBER_COUNT ? [index, index + 2, index + 7] : [index, index + 2];
  const portraits = await Promise.all(
    variantIndexes.map((variantIndex) => renderPortrait(appearance, variantIndex, PHOTO_SIZE_PIXELS)),
  );
  const photos: string[] = [];
  for (const portrait of portraits) photos.push(await storeImage(context, accountId, portrait));

  const firstName = key.charAt(0).toUpperCase() + key.slice(1);
  const birthDate = getUtcDate(subDays(subYears(context.clock.now(), age), index + 1));
  const fields = { firstName, birthDate, gender, intent, billPref, interests, bio, photos, home: HOME, inviteCode };
  const profile = await createProfile(context, { accountId, email }, fields);
  return { ...profile.get(), accountId, email };
}

export function createMembers(context: Context): Promise<DemoMembers> {
  let sofiaInviteCode: string | undefined;
  return mapRecordSequentially(MEMBER_DEFINITIONS, async (key, index) => {
    const member = await createMember(context, key, index, key === 'mei' ? sofiaInviteCode : undefined);
    if (key === 'sofia') sofiaInviteCode = member.inviteCode;
    return member;
  });
}
