import type { Context } from '../../context.ts';
import type { Account } from '../auth/account.model.ts';
import { deleteCredentials, findAccount } from '../auth/account.service.ts';
import { hashEmail } from '../auth/emailIdentity.ts';
import { consumeLoginCode } from '../auth/loginCode.service.ts';
import { replaceMessagesWithDeletedUserMarker } from '../chat/messageRemoval.service.ts';
import { lockMailbox, lockProfiles } from '../profiles/profile.service.ts';
import { deactivateProfile } from './deactivation.service.ts';
import { purgeJob } from './purge.service.ts';

/** Hides the member and frees their address at once. A queued job then purges their rows and files. */
export function deleteAccount(context: Context, account: Pick<Account, 'id' | 'email'>): Promise<void> {
  return context.database.runInTransaction(async () => {
    const mailboxProfiles = await lockMailbox(context, hashEmail(context.config, account.email));
    const profile = mailboxProfiles.find(({ authId }) => authId === account.id);
    if (profile) {
      await lockProfiles([profile.id]);
      await deactivateProfile(context, profile);
      await replaceMessagesWithDeletedUserMarker(context, profile.id);
      await profile.update({ deletedAt: context.clock.now() });
    }
    await deleteCredentials(context, account);
    await purgeJob.enqueue(context, { profileId: profile?.id ?? null });
  });
}

/** Returns false if `code` is valid but `email` has no account. */
export async function deleteAccountWithCode(context: Context, email: string, code: string): Promise<boolean> {
  await consumeLoginCode(context, email, 'account_deletion', code);
  const account = await findAccount(email);
  if (account) await deleteAccount(context, account);
  return account !== null;
}
