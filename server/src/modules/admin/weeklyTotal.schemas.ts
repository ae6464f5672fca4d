import { z } from 'zod';
import { dateSchema } from '../../lib/schemas.ts';

const weeklyTotalSchema = z
  .object({ weekStart: dateSchema, planCount: z.int(), checkinCount: z.int() })
  .meta({ id: 'WeeklyTotal', description: "A week starts on Monday in the place's time zone." });
export type WeeklyTotal = z.output<typeof weeklyTotalSchema>;

export const weeklyTotalListSchema = z.object({ weeks: z.array(weeklyTotalSchema) });
