import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../http/pagination.ts';
import { idSchema } from '../../lib/schemas.ts';
import { placeStatusSchema, placeSummarySchema } from '../places/place.schemas.ts';

export const managedPlaceSchema = z
  .object({ ...placeSummarySchema.shape, cityName: z.string().nullable(), status: placeStatusSchema })
  .meta({ id: 'ManagedPlace' });
export type ManagedPlace = z.output<typeof managedPlaceSchema>;

export const managedPlacePageSchema = createPageSchema(managedPlaceSchema).meta({ id: 'ManagedPlacePage' });

export const managedPlaceQuerySchema = z.object({
  filter: z.enum(['edited', 'hidden']),
  cursor: createCursorSchema(idSchema),
});
export type ManagedPlaceQuery = z.output<typeof managedPlaceQuerySchema>;

export const placeStatusUpdateSchema = z.object({ status: placeStatusSchema });
