import { z } from 'zod';

export const citySummarySchema = z
  .object({
    id: z.int(),
    name: z.string(),
    region: z.string(),
    country: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
  })
  .meta({ id: 'City' });
export type CitySummary = z.output<typeof citySummarySchema>;
