import type { Context } from '../../src/context.ts';
import { hashEmail } from '../../src/modules/auth/emailIdentity.ts';
import { deleteMediaFiles } from '../../src/modules/media/media.service.ts';
import { Profile } from '../../src/modules/profiles/profile.model.ts';
import { deleteWithDependents } from './cascadingDelete.ts';
import { createDemoData } from './demoData.ts';
import { MEMBER_DEFINITIONS } from './memberDefinitions.ts';
import { deleteOffers, hasCurrentOffers } from './offers.ts';
import { getDemoEmail } from './testLogins.ts';

const ORPHANED_THREAD_CONDITION = 'id NOT IN (SELECT id FROM matches UNION SELECT id FROM events)';

/** Keeps the accounts, so that open tabs stay signed in. */
async function deleteDemoData(context: Context): Promise<void> {
  const emailHashes = Object.keys(MEMBER_DEFINITIONS).map((key) => hashEmail(context.config, getDemoEmail(key)));
  const profiles = await Profile.findAll({ where: { emailHash: emailHashes } });
  const ids = profiles.map(({ id }) => id);
  await deleteOffers();
  await Profile.update({ referredBy: null }, { where: { referredBy: ids } });
  await deleteWithDependents(context.database, 'profiles', 'id = ANY($ids)', { ids });
  await deleteWithDependents(context.database, 'threads', ORPHANED_THREAD_CONDITION, {});
  await deleteMediaFiles(context, { accountId: profiles.flatMap(({ authId }) => authId ?? []) });
}

/** Recreates the demo data unless it is from today. Other accounts lose only what they shared with a demo member. */
export async function refreshDemoData(context: Context, { isForced = false } = {}): Promise<void> {
  if (!isForced && (await hasCurrentOffers(context))) return;
  await context.database.runInTransaction(() => deleteDemoData(context));
  await createDemoData(context);
}
