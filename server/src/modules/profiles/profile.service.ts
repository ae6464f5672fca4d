import { Op, Transaction, type CreationAttributes } from 'sequelize';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/errors.ts';
import { authErrors } from '../auth/auth.errors.ts';
import { generateInviteCode, normalizeInviteCode } from './inviteCode.ts';
import { Profile } from './profile.model.ts';

export async function insertProfile(fields: Omit<CreationAttributes<Profile>, 'inviteCode'>): Promise<Profile> {
  let inviteCode = generateInviteCode();
  while (await Profile.count({ where: { inviteCode } })) inviteCode = generateInviteCode();
  return Profile.create({ ...fields, inviteCode });
}

/** Applies no visibility rule. */
export async function getProfile(profileId: string): Promise<Profile> {
  const profile = await Profile.findByPk(profileId);
  if (!profile) throw createNotFoundError('profile');
  return profile;
}

export function findAccountProfile(accountId: string): Promise<Profile | null> {
  return Profile.findOne({ where: { authId: accountId, deletedAt: null }, include: 'homeCity' });
}

/** Call it before inserting a row that references the inviter, or their concurrent deletion would deadlock. */
export function lockInviter(typedCode: string): Promise<Profile | null> {
  const where = { inviteCode: normalizeInviteCode(typedCode), deletedAt: null, suspendedAt: null };
  return Profile.findOne({ where, lock: Transaction.LOCK.NO_KEY_UPDATE });
}

/**
 * Serializes the open transaction with the mailbox's registrations, blocks, suspensions and deletions, and returns every
 * profile that it has registered, deleted ones included. Call it before `lockProfiles`.
 */
export async function lockMailbox({ database }: Context, emailHash: string): Promise<Profile[]> {
  await database.acquireAdvisoryLock(`mailbox:${emailHash}`);
  return Profile.findAll({ where: { emailHash } });
}

/** A suspension covers the mailbox, so it outlasts deletion and applies to aliases. */
export async function findSuspensionReason(emailHash: string): Promise<string | null> {
  const profile = await Profile.findOne({ where: { emailHash, suspendedAt: { [Op.ne]: null } } });
  return profile?.suspensionReason ?? null;
}

/**
 * Serializes the open transaction with others on the same members. Rows lock in id order, so that two callers cannot
 * deadlock, and NO KEY UPDATE lets other transactions insert rows that reference them.
 */
export function lockProfiles(profileIds: string[]): Promise<Profile[]> {
  return Profile.findAll({ where: { id: profileIds }, order: ['id'], lock: Transaction.LOCK.NO_KEY_UPDATE });
}

/** For a write that a suspension or deletion must undo, which it cannot if it committed after authentication. */
export async function lockActiveProfile(profileId: string): Promise<Profile> {
  const [profile] = await lockProfiles([profileId]);
  if (!profile || profile.deletedAt) throw authErrors.create('profile_required', 'profile is deleted');
  if (profile.suspendedAt) throw authErrors.create('account_suspended', 'profile is suspended');
  return profile;
}
