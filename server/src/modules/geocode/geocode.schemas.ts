import { z } from 'zod';
import { createTextSchema, originQuerySchema } from '../../lib/schemas.ts';
import { citySummarySchema } from '../cities/city.schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';

export const geocodeQuerySchema = originQuerySchema
  .extend({ q: createTextSchema({ min: 1, max: 255 }), kind: z.enum(['places', 'cities']).optional() })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'lat and lng must be given together');
export type GeocodeQuery = z.output<typeof geocodeQuerySchema>;

const placeSearchResultSchema = z
  .object({
    ...placeSummarySchema.shape,
    cityName: z.string().nullable(),
    distanceKm: z.number().nullable().describe('Rounded to 0.5 km. Null without lat and lng.'),
  })
  .meta({ id: 'PlaceSearchResult' });

export const geocodeResultSchema = z
  .object({ places: z.array(placeSearchResultSchema), cities: z.array(citySummarySchema) })
  .meta({ id: 'GeocodeResult' });
export type GeocodeResult = z.output<typeof geocodeResultSchema>;
