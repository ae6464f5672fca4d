import type { Context } from '../../context.ts';
import type { AccountCaller, MemberCaller } from '../auth/auth.guards.ts';
import { hashEmail } from '../auth/emailIdentity.ts';
import { convertDatingLikesToFriends } from '../likes/like.service.ts';
import { convertDatingMatchesToFriends } from '../matches/match.service.ts';
import { replaceAttachments } from '../media/media.service.ts';
import { assertIntentAllowed, getAge } from '../profiles/age.ts';
import { profileErrors } from '../profiles/profile.errors.ts';
import type { OwnAccount, ProfileUpdate } from '../profiles/profile.schemas.ts';
import { serializeOwnProfile } from '../profiles/profile.serializer.ts';
import { findAccountProfile, findSuspensionReason, lockActiveProfile } from '../profiles/profile.service.ts';
import { LIMITS } from '../rules/rules.constants.ts';
import { buildHomeFields } from './home.ts';

export async function getOwnAccount(
  context: Context,
  { accountId, email }: Pick<AccountCaller, 'accountId' | 'email'>,
): Promise<OwnAccount> {
  const profile = await findAccountProfile(accountId);
  if (profile) {
    return { email, profile: serializeOwnProfile(context, profile), suspensionReason: profile.suspensionReason };
  }
  return { email, profile: null, suspensionReason: await findSuspensionReason(hashEmail(context.config, email)) };
}

export async function updateProfile(
  context: Context,
  { accountId, viewer }: Pick<MemberCaller, 'accountId' | 'viewer'>,
  { home, preferences, ...fields }: ProfileUpdate,
): Promise<void> {
  const age = getAge(viewer.birthDate, context.clock.now());
  if (fields.intent) assertIntentAllowed(fields.intent, age);
  if (age < LIMITS.adultAge && (preferences?.minAge ?? preferences?.maxAge)) {
    throw profileErrors.create('adults_only', `minAge and maxAge require age ${LIMITS.adultAge}`);
  }
  const homeFields = home && (await buildHomeFields(context, home));

  await context.database.runInTransaction(async () => {
    const profile = await lockActiveProfile(viewer.id);
    if (fields.photos) await replaceAttachments(accountId, profile.photos, fields.photos);
    await profile.update({ ...fields, ...preferences, ...homeFields });
    if (fields.intent === 'friends') {
      await convertDatingLikesToFriends(viewer.id);
      await convertDatingMatchesToFriends(context, viewer.id);
    }
  });
}
