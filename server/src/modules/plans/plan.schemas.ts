import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';

export const dayPeriodSchema = z.enum(['morning', 'afternoon', 'evening']).meta({ id: 'DayPeriod' });
export type DayPeriod = z.output<typeof dayPeriodSchema>;

export const activityTypeSchema = z
  .enum(['coffee', 'food', 'walking', 'hiking', 'running', 'gym', 'sports', 'swimming', 'concerts', 'hangout'])
  .meta({ id: 'ActivityType' });
export type ActivityType = z.output<typeof activityTypeSchema>;

const localTimeSchema = z.iso.time({ precision: -1, error: 'must be a time of the form HH:mm' });

export const planUpdateSchema = z
  .object({
    date: dateSchema,
    windowStart: localTimeSchema,
    windowEnd: localTimeSchema,
    activityType: activityTypeSchema.optional(),
  })
  .refine((plan) => plan.windowEnd !== plan.windowStart, { path: ['windowEnd'], error: 'must differ from windowStart' })
  .meta({ id: 'PlanUpdate', description: "In the place's time zone. An end before the start is on the next day." });
export type PlanUpdate = z.output<typeof planUpdateSchema>;

export const planCreationSchema = planUpdateSchema.safeExtend({ placeId: idSchema }).meta({ id: 'PlanCreation' });
export type PlanCreation = z.output<typeof planCreationSchema>;

/** Only its owner receives a plan in this form, since it has the exact window. */
export const ownPlanSchema = z
  .object({
    id: idSchema,
    place: placeSummarySchema,
    date: dateSchema,
    windowStart: localTimeSchema,
    windowEnd: localTimeSchema,
    dayPeriod: dayPeriodSchema,
    activityType: activityTypeSchema,
    startsAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'OwnPlan' });
export type OwnPlan = z.output<typeof ownPlanSchema>;

export const ownPlanListSchema = z.object({ items: z.array(ownPlanSchema) });
