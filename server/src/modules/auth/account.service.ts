import { subDays } from 'date-fns';
import type { Context } from '../../context.ts';
import { Account } from './account.model.ts';
import { consumeLoginCode, deleteLoginCodes } from './loginCode.service.ts';
import { createSession, revokeAccountSessions } from './session.service.ts';

export function findAccount(email: string): Promise<Account | null> {
  return Account.findOne({ where: { email } });
}

export async function findOrCreateAccount({ clock }: Context, email: string): Promise<Account> {
  await Account.bulkCreate([{ email, createdAt: clock.now() }], { ignoreDuplicates: true });
  return Account.findOne({ where: { email }, rejectOnEmpty: true });
}

/** Exchanges an emailed code for a bearer token. */
export async function signInWithCode(context: Context, email: string, code: string): Promise<string> {
  await consumeLoginCode(context, email, 'member_sign_in', code);
  const account = await findOrCreateAccount(context, email);
  return createSession(context, account.id);
}

/** Deletes the account's sessions and every row that holds its address. */
export async function deleteCredentials(context: Context, { id, email }: Pick<Account, 'id' | 'email'>): Promise<void> {
  await revokeAccountSessions(context, id);
  await deleteLoginCodes(email);
  await Account.destroy({ where: { id } });
}

/** Forgets the address of someone who has no profile and is signed in nowhere, such as one who was too young. */
export function deleteAbandonedAccounts({ database, clock }: Context): Promise<void> {
  return database.executeStatement(
    `DELETE FROM accounts
     WHERE created_at < $maxCreatedAt
       AND NOT EXISTS (SELECT FROM profiles WHERE auth_id = accounts.id)
       AND NOT EXISTS (SELECT FROM sessions WHERE account_id = accounts.id)`,
    // A sign-in creates the account before its session.
    { maxCreatedAt: subDays(clock.now(), 1) },
  );
}
