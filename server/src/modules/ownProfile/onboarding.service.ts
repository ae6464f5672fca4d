import type { Context } from '../../context.ts';
import { authErrors } from '../auth/auth.errors.ts';
import { hashEmail } from '../auth/emailIdentity.ts';
import { inheritBlocks } from '../blocks/blockInheritance.service.ts';
import { creditCoins } from '../coins/coin.service.ts';
import { rewardReferral } from '../coins/referral.service.ts';
import { replaceAttachments } from '../media/media.service.ts';
import { assertIntentAllowed, getAge } from '../profiles/age.ts';
import type { Profile } from '../profiles/profile.model.ts';
import type { ProfileCreation } from '../profiles/profile.schemas.ts';
import { insertProfile, lockInviter, lockMailbox } from '../profiles/profile.service.ts';
import { COIN_REWARDS } from '../rules/rules.constants.ts';
import { buildHomeFields } from './home.ts';
import { ownProfileErrors } from './ownProfile.errors.ts';

function assertMinimumAge({ config }: Context, age: number): void {
  const minimumAge = config.MINIMUM_AGE;
  if (age < minimumAge) {
    throw ownProfileErrors.create('underage', `age (${age}) is less than MINIMUM_AGE (${minimumAge})`, { minimumAge });
  }
}

async function resolveInviterId(inviteCode: string): Promise<string> {
  const inviter = await lockInviter(inviteCode);
  if (!inviter) throw ownProfileErrors.create('invalid_invite_code', `inviteCode (${inviteCode}) matches no member`);
  return inviter.id;
}

/** Completes onboarding: creates the profile, credits the signup reward and rewards the inviter. */
export async function createProfile(
  context: Context,
  { accountId, email }: { accountId: string; email: string },
  { home, inviteCode, ...fields }: ProfileCreation,
): Promise<Profile> {
  const age = getAge(fields.birthDate, context.clock.now());
  assertMinimumAge(context, age);
  assertIntentAllowed(fields.intent, age);

  const emailHash = hashEmail(context.config, email);
  const homeFields = await buildHomeFields(context, home);

  return context.database.runInTransaction(async () => {
    const earlierProfiles = await lockMailbox(context, emailHash);
    if (earlierProfiles.some(({ suspendedAt }) => suspendedAt)) {
      throw authErrors.create('account_suspended', 'mailbox is suspended');
    }
    if (earlierProfiles.some(({ authId }) => authId === accountId)) {
      throw ownProfileErrors.create('profile_exists', 'account already has a profile');
    }

    const inviterId = inviteCode ? await resolveInviterId(inviteCode) : null;
    const profile = await insertProfile({
      ...fields,
      ...homeFields,
      authId: accountId,
      emailHash,
      referredBy: inviterId,
      createdAt: context.clock.now(),
    });
    const earlierProfileIds = earlierProfiles.map(({ id }) => id);
    await replaceAttachments(accountId, [], profile.photos);
    await inheritBlocks(earlierProfileIds, profile.id);
    await creditCoins(context, { profileId: profile.id, reason: 'signup', refId: null }, COIN_REWARDS.signup);
    if (inviterId && earlierProfiles.length === 0) await rewardReferral(context, inviterId, profile.id);
    return profile;
  });
}
