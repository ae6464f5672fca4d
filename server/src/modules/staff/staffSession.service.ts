import { addMilliseconds, hoursToMilliseconds } from 'date-fns';
import { Op } from 'sequelize';
import type { Context } from '../../context.ts';
import { generateToken, hashToken } from '../../lib/crypto.ts';
import { consumeLoginCode } from '../auth/loginCode.service.ts';
import { staffErrors } from './staff.errors.ts';
import { findStaffMember } from './staff.service.ts';
import type { StaffMember } from './staffMember.model.ts';
import { StaffSession } from './staffSession.model.ts';

export const STAFF_SESSION_LIFETIME_MS = hoursToMilliseconds(12);

/** Returns the cookie's token. Only its hash is stored. */
export async function createStaffSession({ clock }: Context, staffId: string): Promise<string> {
  const token = generateToken();
  const expiresAt = addMilliseconds(clock.now(), STAFF_SESSION_LIFETIME_MS);
  await StaffSession.create({ staffId, tokenHash: hashToken(token), expiresAt });
  return token;
}

/** The code is checked first, so only the owner of a mailbox learns whether it is staff. */
export async function signInStaff(context: Context, email: string, code: string): Promise<string> {
  await consumeLoginCode(context, email, 'staff_sign_in', code);
  const staff = await findStaffMember(email);
  if (!staff) throw staffErrors.create('staff_access_required', 'email belongs to no staff member');
  return createStaffSession(context, staff.id);
}

export async function findStaffByToken({ clock }: Context, token: string): Promise<StaffMember | undefined> {
  const session = await StaffSession.findOne({
    where: { tokenHash: hashToken(token), expiresAt: { [Op.gt]: clock.now() } },
    include: { association: 'staff', where: { removedAt: null } },
  });
  return session?.staff;
}

export async function deleteStaffSession(token: string): Promise<void> {
  await StaffSession.destroy({ where: { tokenHash: hashToken(token) } });
}

export async function deleteExpiredStaffSessions({ clock }: Context): Promise<void> {
  await StaffSession.destroy({ where: { expiresAt: { [Op.lte]: clock.now() } } });
}
