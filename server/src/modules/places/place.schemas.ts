import { z } from 'zod';
import { coordinatesSchema, createSingleLineSchema, createTextSchema, idSchema } from '../../lib/schemas.ts';

export const MAX_STORED_NAME_LENGTH = 255;
/** Keeps a member's 20 plans, which are not paged, within one list response. */
export const MAX_ADDRESS_LENGTH = 120;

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

export const placeStatusSchema = z.enum(['published', 'hidden']).meta({ id: 'PlaceStatus' });
export type PlaceStatus = z.output<typeof placeStatusSchema>;

/** What a moderator enters. The name can be as long as an imported one. */
export const placeFieldsSchema = z
  .object({
    name: createSingleLineSchema({ min: 1, max: MAX_STORED_NAME_LENGTH }),
    category: placeCategorySchema,
    address: createTextSchema({ min: 0, max: MAX_ADDRESS_LENGTH }),
    ...coordinatesSchema.shape,
  })
  .meta({ id: 'PlaceFields' });
export type PlaceFields = z.output<typeof placeFieldsSchema>;
