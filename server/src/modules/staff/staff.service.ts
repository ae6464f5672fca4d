import type { Context } from '../../context.ts';
import { buildBoundedPage } from '../../http/boundedPage.ts';
import { createNotFoundError } from '../../http/errors.ts';
import type { Page } from '../../http/pagination.ts';
import type { PlaceSummary } from '../places/place.schemas.ts';
import { recordAction } from './audit.service.ts';
import { staffErrors } from './staff.errors.ts';
import { replaceAssignments, selectAssignedPlace, selectStaffAccount, selectStaffAccounts } from './staff.queries.ts';
import type { StaffAccess, StaffAccount, StaffCreation } from './staff.schemas.ts';
import { StaffMember } from './staffMember.model.ts';

/** All that the `staff:add` command has. */
type StaffContext = Pick<Context, 'database' | 'clock'>;

export function findStaffMember(email: string): Promise<StaffMember | null> {
  return StaffMember.findOne({ where: { email, removedAt: null } });
}

export async function getStaffAccount({ database }: StaffContext, staffId: string): Promise<StaffAccount> {
  const account = await selectStaffAccount(database, staffId);
  if (!account) throw createNotFoundError('staff member');
  return account;
}

/** In the order they were added. */
export async function listStaff({ database }: StaffContext, afterId: string | undefined): Promise<Page<StaffAccount>> {
  return buildBoundedPage(await selectStaffAccounts(database, afterId), ({ id }) => id);
}

/** Another partner's place gives the same error as a missing one. */
export async function getAssignedPlace(context: StaffContext, staffId: string, placeId: string): Promise<PlaceSummary> {
  const place = await selectAssignedPlace(context.database, staffId, placeId);
  if (!place) throw createNotFoundError('place');
  return place;
}

/** Changes run one at a time, so that two moderators cannot remove each other. */
function runStaffChange<Result>({ database }: StaffContext, callback: () => Promise<Result>): Promise<Result> {
  return database.runInTransaction(async () => {
    await database.acquireAdvisoryLock('staff');
    return callback();
  });
}

async function assignPlaces(context: StaffContext, staffId: string, { role, placeIds }: StaffAccess): Promise<void> {
  const uniqueIds = role === 'partner' ? [...new Set(placeIds)] : [];
  const assignedCount = await replaceAssignments(context.database, staffId, uniqueIds);
  if (assignedCount < uniqueIds.length) throw createNotFoundError('place');
}

function assertNotLastModerator({ id, isLastModerator }: StaffAccount): void {
  if (isLastModerator) throw staffErrors.create('last_moderator', `staff member (${id}) is the only moderator`);
}

export function addStaff(
  context: StaffContext,
  actorId: string | null,
  creation: StaffCreation,
): Promise<StaffAccount> {
  const { email, role } = creation;
  return runStaffChange(context, async () => {
    if (await findStaffMember(email)) throw staffErrors.create('staff_exists', `email (${email}) is already staff`);
    const { id: staffId } = await StaffMember.create({ email, role, createdAt: context.clock.now() });
    await assignPlaces(context, staffId, creation);
    await recordAction(context, actorId, 'add_staff', { staffId });
    return getStaffAccount(context, staffId);
  });
}

export function updateStaff(context: StaffContext, actorId: string, staffId: string, access: StaffAccess) {
  return runStaffChange(context, async () => {
    const account = await getStaffAccount(context, staffId);
    if (access.role !== 'moderator') assertNotLastModerator(account);
    await StaffMember.update({ role: access.role }, { where: { id: staffId } });
    await assignPlaces(context, staffId, access);
    await recordAction(context, actorId, 'update_staff', { staffId });
  });
}

/** Their sessions stop working at once, because each request checks `removedAt`. */
export function removeStaff(context: StaffContext, actorId: string, staffId: string): Promise<void> {
  return runStaffChange(context, async () => {
    assertNotLastModerator(await getStaffAccount(context, staffId));
    await StaffMember.update({ removedAt: context.clock.now() }, { where: { id: staffId } });
    await recordAction(context, actorId, 'remove_staff', { staffId });
  });
}
