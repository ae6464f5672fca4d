import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from '../../lib/schemas.ts';
import { bboxSchema } from '../map/boundingBox.ts';
import { placeCategorySchema, placeSummarySchema } from '../places/place.schemas.ts';
import { singleIntentSchema } from '../profiles/profile.schemas.ts';

export const eventMarkerQuerySchema = z.object({
  bbox: bboxSchema,
  category: placeCategorySchema.optional(),
  date: dateSchema.optional(),
  intent: singleIntentSchema.optional(),
});
export type EventMarkerQuery = z.output<typeof eventMarkerQuerySchema>;

const eventMarkerSchema = placeSummarySchema
  .pick({ category: true, lat: true, lng: true, timeZone: true })
  .extend({ id: idSchema, placeId: idSchema, title: z.string(), startsAt: timestampSchema })
  .meta({ id: 'EventMarker' });
export type EventMarker = z.output<typeof eventMarkerSchema>;

export const eventMarkerListSchema = z.object({ items: z.array(eventMarkerSchema) }).meta({ id: 'EventMarkerList' });
