import { z } from 'zod';
import { defineQueuedJob } from '../../jobs/job.ts';
import { idSchema } from '../../lib/schemas.ts';
import { deleteMediaFiles } from '../media/media.service.ts';
import { purgeProfileRows } from './purge.queries.ts';

/** `profileId` is null for an account that was deleted before onboarding. */
export const purgeJob = defineQueuedJob(
  'purge_account',
  z.object({ profileId: idSchema.nullable() }),
  async (context, { profileId }) => {
    if (profileId) await purgeProfileRows(context, profileId);
    await deleteMediaFiles(context, { accountId: null });
  },
);
