import { randomUUID } from 'node:crypto';
import { sub, type Duration } from 'date-fns';
import type { InferAttributes } from 'sequelize';
import { getUtcDate } from '../../src/lib/dates.ts';
import { findOrCreateAccount } from '../../src/modules/auth/account.service.ts';
import { hashEmail } from '../../src/modules/auth/emailIdentity.ts';
import { createSession } from '../../src/modules/auth/session.service.ts';
import { creditCoins } from '../../src/modules/coins/coin.service.ts';
import { replaceAttachments } from '../../src/modules/media/media.service.ts';
import { buildHomeFields } from '../../src/modules/ownProfile/home.ts';
import type { Profile } from '../../src/modules/profiles/profile.model.ts';
import type { ProfileCreation } from '../../src/modules/profiles/profile.schemas.ts';
import { insertProfile } from '../../src/modules/profiles/profile.service.ts';
import { COIN_REWARDS, LIMITS } from '../../src/modules/rules/rules.constants.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestPhoto } from './media.ts';

const DEFAULT_AGE = 28;

export interface TestAccount {
  accountId: string;
  email: string;
  token: string;
}

/** Also a valid `Viewer` for calling services directly. */
export type TestMember = TestAccount & InferAttributes<Profile>;

export type ProfileOverrides = Partial<InferAttributes<Profile>> & { age?: number; balance?: number; email?: string };

export function getBirthDate({ context }: FactoryTarget, age: Duration): string {
  return getUtcDate(sub(context.clock.now(), age));
}

/** A signed-in account that has not completed onboarding. A repeated `email` gives another session. */
export async function createTestAccount(
  { context }: FactoryTarget,
  email = `${randomUUID()}@example.com`,
): Promise<TestAccount> {
  const account = await findOrCreateAccount(context, email);
  return { accountId: account.id, email, token: await createSession(context, account.id) };
}

export async function buildProfileCreation(server: FactoryTarget, account: TestAccount): Promise<ProfileCreation> {
  return {
    firstName: 'Aino',
    birthDate: getBirthDate(server, { years: DEFAULT_AGE }),
    gender: 'woman',
    photos: [await createTestPhoto(server, account)],
    interests: ['coffee'],
    intent: 'both',
    billPref: 'split',
    home: { lat: 60.17, lng: 24.94 },
  };
}

/** A signed-in member with the signup balance. `age` makes today their birthday. */
export async function createTestProfile(
  server: FactoryTarget,
  { age = DEFAULT_AGE, balance = COIN_REWARDS.signup, email, ...overrides }: ProfileOverrides = {},
): Promise<TestMember> {
  const { context } = server;
  const account = await createTestAccount(server, email);
  const { home, ...fields } = await buildProfileCreation(server, account);
  const profile = await insertProfile({
    ...fields,
    ...(await buildHomeFields(context, home)),
    authId: account.accountId,
    emailHash: hashEmail(context.config, account.email),
    birthDate: getBirthDate(server, { years: age }),
    intent: age < LIMITS.adultAge ? 'friends' : 'both',
    createdAt: context.clock.now(),
    ...overrides,
  });
  await replaceAttachments(account.accountId, [], profile.photos);
  if (balance > 0) await creditCoins(context, { profileId: profile.id, reason: 'signup', refId: null }, balance);
  return { ...account, ...profile.get() };
}
