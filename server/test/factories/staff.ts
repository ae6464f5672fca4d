import { randomUUID } from 'node:crypto';
import type { StaffAccount, StaffCreation } from '../../src/modules/staff/staff.schemas.ts';
import { addStaff } from '../../src/modules/staff/staff.service.ts';
import { createStaffSession } from '../../src/modules/staff/staffSession.service.ts';
import type { FactoryTarget } from './factoryTarget.ts';
import { createTestPlace } from './places.ts';

export interface TestStaff extends StaffAccount {
  /** The value of the session cookie. */
  sessionToken: string;
}

async function createTestStaff({ context }: FactoryTarget, fields: Omit<StaffCreation, 'email'>): Promise<TestStaff> {
  const account = await addStaff(context, null, { email: `${randomUUID()}@example.com`, ...fields });
  return { ...account, sessionToken: await createStaffSession(context, account.id) };
}

/** A signed-in moderator. */
export function createTestModerator(server: FactoryTarget): Promise<TestStaff> {
  return createTestStaff(server, { role: 'moderator', placeIds: [] });
}

/** A signed-in partner of the place at `placeId`, or of a new one. */
export async function createTestPartner(server: FactoryTarget, options: { placeId?: string } = {}) {
  const placeId = options.placeId ?? (await createTestPlace(server)).id;
  return { ...(await createTestStaff(server, { role: 'partner', placeIds: [placeId] })), placeId };
}
