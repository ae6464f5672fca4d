import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { dateSchema, idSchema, originQuerySchema } from '../../lib/schemas.ts';
import { bboxSchema } from '../map/boundingBox.ts';
import { placeCategorySchema, placeSummarySchema } from '../places/place.schemas.ts';
import { profileSummarySchema, singleIntentSchema } from '../profiles/profile.schemas.ts';
import { activityTypeSchema, dayPeriodSchema } from './plan.schemas.ts';

export const goingFiltersSchema = z
  .object({
    date: dateSchema,
    dayPeriod: dayPeriodSchema,
    intent: singleIntentSchema,
    activityType: activityTypeSchema,
  })
  .partial();
export type GoingFilters = z.output<typeof goingFiltersSchema>;

export const goingQuerySchema = goingFiltersSchema.extend({
  cursor: createCursorSchema(z.object({ sortKey: z.array(z.int32()), id: idSchema })),
});
export type GoingQuery = z.output<typeof goingQuerySchema>;

export const partnerQuerySchema = goingQuerySchema.extend({
  ...originQuerySchema.shape,
  bbox: bboxSchema,
  category: placeCategorySchema.optional(),
});
export type PartnerQuery = z.output<typeof partnerQuerySchema>;

const planOverlapSchema = z
  .enum(['same_period', 'same_day', 'none'])
  .meta({ id: 'PlanOverlap', description: "How a plan overlaps with the viewer's plan at the same place." });

const goingRelationSchema = z
  .enum(['none', 'liked', 'passed', 'matched'])
  .meta({ id: 'GoingRelation', description: 'What the viewer has decided about a member.' });

export const goingMemberSchema = z
  .object({
    profile: profileSummarySchema,
    date: dateSchema,
    dayPeriod: dayPeriodSchema,
    activityType: activityTypeSchema,
    overlap: planOverlapSchema,
    sharedInterests: z.array(z.string()),
    relation: goingRelationSchema,
  })
  .meta({ id: 'GoingMember', description: 'A member with the plan that overlaps most, otherwise their soonest.' });
export type GoingMember = z.output<typeof goingMemberSchema>;

const partnerSchema = goingMemberSchema
  .extend({ place: placeSummarySchema, distanceKm: z.number().meta({ description: 'From the viewer to the place.' }) })
  .meta({ id: 'Partner' });
export type Partner = z.output<typeof partnerSchema>;

export const goingPageSchema = createPageSchema(goingMemberSchema);
export const partnerPageSchema = createPageSchema(partnerSchema);

const goingDaySchema = z
  .object({
    date: dateSchema,
    goingCount: z.int(),
    countByDayPeriod: z.object({ morning: z.int(), afternoon: z.int(), evening: z.int() }),
  })
  .meta({ id: 'GoingDay' });

export const goingCountsSchema = z.object({
  goingCount: z.int().meta({ description: 'Members, each counted once however many days they go.' }),
  goingDays: z.array(goingDaySchema).meta({ description: 'The days on which someone is going, soonest first.' }),
});
export type GoingCounts = z.output<typeof goingCountsSchema>;
