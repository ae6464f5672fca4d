import { add } from 'date-fns';
import type { Context } from '../../src/context.ts';
import { hashEmail } from '../../src/modules/auth/emailIdentity.ts';
import { deleteMediaFiles } from '../../src/modules/media/media.service.ts';
import { Profile } from '../../src/modules/profiles/profile.model.ts';
import { deleteWithDependents } from './cascadingDelete.ts';
import { createDemoData, MEMBERSHIP_DURATION } from './demoData.ts';
import { MEMBER_DEFINITIONS } from './memberDefinitions.ts';
import { getDemoEmail } from './testLogins.ts';
import { getContextAt, getRelativeDate } from './timeline.ts';

function isSeededToday(context: Context, { createdAt }: Profile): boolean {
  const seedContext = getContextAt(context, add(createdAt, MEMBERSHIP_DURATION));
  return getRelativeDate(seedContext, 0) === getRelativeDate(context, 0);
}

async function deleteProfiles({ database }: Context, profiles: Profile[]): Promise<void> {
  const ids = profiles.map(({ id }) => id);
  await Profile.update({ referredBy: null }, { where: { referredBy: ids } });
  await deleteWithDependents(database, 'profiles', 'id = ANY($ids)', { ids });
  await deleteWithDependents(database, 'threads', 'id NOT IN (SELECT id FROM matches UNION SELECT id FROM events)', {});
}

/** Recreates the demo data unless it is from today. Other accounts lose only what they shared with a demo member. */
export async function refreshDemoData(context: Context, { isForced = false } = {}): Promise<void> {
  const emailHashes = Object.keys(MEMBER_DEFINITIONS).map((key) => hashEmail(context.config, getDemoEmail(key)));
  const profiles = await Profile.findAll({ where: { emailHash: emailHashes } });
  if (!isForced && profiles.some((profile) => isSeededToday(context, profile))) return;

  await context.database.runInTransaction(async () => {
    await deleteProfiles(context, profiles);
    await createDemoData(context);
  });
  await deleteMediaFiles(context, { key: profiles.flatMap(({ photos }) => photos) });
}
