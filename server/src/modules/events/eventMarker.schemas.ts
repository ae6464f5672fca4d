import { z } from 'zod';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { mapQuerySchema } from '../map/map.schemas.ts';
import { placeSummarySchema } from '../places/place.schemas.ts';

export const eventMarkerQuerySchema = mapQuerySchema.pick({ bbox: true, category: true, date: true, intent: true });
export type EventMarkerQuery = z.output<typeof eventMarkerQuerySchema>;

const eventMarkerSchema = placeSummarySchema
  .pick({ category: true, lat: true, lng: true, timeZone: true })
  .extend({ id: idSchema, placeId: idSchema, title: z.string(), startsAt: timestampSchema })
  .meta({ id: 'EventMarker' });
export type EventMarker = z.output<typeof eventMarkerSchema>;

export const eventMarkerListSchema = z.object({ items: z.array(eventMarkerSchema) }).meta({ id: 'EventMarkerList' });
