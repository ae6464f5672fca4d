import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';

export const placeCategorySchema = z
  .enum(['cafe', 'park', 'restaurant', 'gym', 'beach', 'running_route', 'activity', 'concert', 'community'])
  .meta({ id: 'PlaceCategory' });
export type PlaceCategory = z.output<typeof placeCategorySchema>;

export const placeSummarySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    category: placeCategorySchema,
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
  })
  .meta({ id: 'PlaceSummary' });
export type PlaceSummary = z.output<typeof placeSummarySchema>;
