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
