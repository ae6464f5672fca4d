import { z } from 'zod';
import { coordinatesSchema, createTextSchema, idSchema } from '../../lib/schemas.ts';
import { LIMITS } from '../rules/rules.constants.ts';

const MAX_STORED_TEXT_LENGTH = 255;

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

export function createPlaceNameSchema(max: number = LIMITS.placeNameMaxLength) {
  return createTextSchema({ min: 1, max }).refine((name) => !/\p{Cc}/u.test(name), 'must be one line');
}

/** What a moderator enters. The name can be as long as an imported one. */
export const placeFieldsSchema = z
  .object({
    name: createPlaceNameSchema(MAX_STORED_TEXT_LENGTH),
    category: placeCategorySchema,
    address: createTextSchema({ min: 0, max: MAX_STORED_TEXT_LENGTH }),
    ...coordinatesSchema.shape,
  })
  .meta({ id: 'PlaceFields' });
export type PlaceFields = z.output<typeof placeFieldsSchema>;
