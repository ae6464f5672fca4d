import type { Context } from '../../context.ts';
import type { Profile } from '../profiles/profile.model.ts';
import { getProfile, lockMailbox, lockProfiles } from '../profiles/profile.service.ts';
import { deactivateProfile, emitVisibilityUpdate } from './deactivation.service.ts';

async function lockMailboxProfiles(context: Context, profileId: string): Promise<Profile[]> {
  const { emailHash } = await getProfile(profileId);
  const profiles = await lockMailbox(context, emailHash);
  return lockProfiles(profiles.map(({ id }) => id));
}

/**
 * Suspends every profile of the member's mailbox; `profileId` may be a deleted one. The member is shown `reason`.
 * Suspending again only replaces the reason.
 */
export function suspendProfile(context: Context, profileId: string, reason: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    for (const profile of await lockMailboxProfiles(context, profileId)) {
      if (!profile.suspendedAt && !profile.deletedAt) await deactivateProfile(context, profile);
      await profile.update({ suspendedAt: profile.suspendedAt ?? context.clock.now(), suspensionReason: reason });
    }
  });
}

/** Lifts the suspension of the member's mailbox. Matches and chats return; cancelled meetups and events do not. */
export function restoreProfile(context: Context, profileId: string): Promise<void> {
  return context.database.runInTransaction(async () => {
    const profiles = await lockMailboxProfiles(context, profileId);
    for (const profile of profiles.filter(({ suspendedAt }) => suspendedAt)) {
      await profile.update({ suspendedAt: null, suspensionReason: null });
      await emitVisibilityUpdate(context, profile.id);
    }
  });
}
