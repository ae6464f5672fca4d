import type { Context } from '../../src/context.ts';
import type { StaffAccess } from '../../src/modules/staff/staff.schemas.ts';
import { addStaff, findStaffMember } from '../../src/modules/staff/staff.service.ts';
import type { DemoPlaces } from './places.ts';
import { getDemoEmail } from './testLogins.ts';

async function findOrAddStaff(context: Context, actorId: string | null, access: StaffAccess) {
  const email = getDemoEmail(access.role);
  const { id } = (await findStaffMember(email)) ?? (await addStaff(context, actorId, { email, ...access }));
  return { id, email };
}

export async function findOrCreateStaff(context: Context, places: DemoPlaces) {
  const moderator = await findOrAddStaff(context, null, { role: 'moderator', placeIds: [] });
  const placeIds = [places.cafeAalto.id, places.cafeEkberg.id];
  return { moderator, partner: await findOrAddStaff(context, moderator.id, { role: 'partner', placeIds }) };
}
