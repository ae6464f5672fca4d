import type { Context } from '../../context.ts';
import { Account } from './account.model.ts';
import { consumeLoginCode } from './loginCode.service.ts';
import { createSession } from './session.service.ts';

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
