import { z } from 'zod';
import { timestampSchema } from '../../lib/schemas.ts';

export const activityCodeSchema = z
  .enum([
    'add_three_photos',
    'write_bio',
    'create_first_plan',
    'create_weekly_plan',
    'get_first_match',
    'attend_first_event',
    'host_first_event',
    'check_in_three_places',
  ])
  .meta({ id: 'ActivityCode' });
export type ActivityCode = z.output<typeof activityCodeSchema>;

/** In list order. */
export const activityStatusSchema = z.enum(['claimable', 'in_progress', 'claimed']).meta({ id: 'ActivityStatus' });
export type ActivityStatus = z.output<typeof activityStatusSchema>;

export const activitySchema = z
  .object({
    code: activityCodeSchema,
    title: z.string(),
    reward: z.int(),
    progressCount: z.int(),
    targetCount: z.int(),
    status: activityStatusSchema,
    resetsAt: timestampSchema.nullable().meta({ description: 'When a weekly activity starts again.' }),
  })
  .meta({ id: 'Activity' });
export type ActivityProgress = z.output<typeof activitySchema>;

export const activityListSchema = z.object({ items: z.array(activitySchema) }).meta({ id: 'ActivityList' });
export const activityParamsSchema = z.object({ code: activityCodeSchema });
