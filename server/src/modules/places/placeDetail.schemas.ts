import { z } from 'zod';
import { dateSchema, originQuerySchema } from '../../lib/schemas.ts';
import { goingCountsSchema, goingFiltersSchema } from '../plans/going.schemas.ts';
import { activityTypeSchema, ownPlanSchema } from '../plans/plan.schemas.ts';
import { placeSummarySchema } from './place.schemas.ts';

export const placeDetailQuerySchema = originQuerySchema.extend({ intent: goingFiltersSchema.shape.intent });
export type PlaceDetailQuery = z.output<typeof placeDetailQuerySchema>;

export const placeDetailSchema = z
  .object({
    ...placeSummarySchema.shape,
    ...goingCountsSchema.shape,
    cityName: z.string().nullable(),
    distanceKm: z.number(),
    ownPlans: z.array(ownPlanSchema),
    defaultActivityType: activityTypeSchema,
    today: dateSchema.meta({ description: "In the place's time zone." }),
    lastPlanDate: dateSchema,
    canCreatePlan: z.boolean().meta({ description: 'False while the viewer has the maximum number of active plans.' }),
  })
  .meta({ id: 'PlaceDetail' });
export type PlaceDetail = z.output<typeof placeDetailSchema>;
