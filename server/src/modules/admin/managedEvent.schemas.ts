import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.ts';
import { idSchema } from '../../lib/schemas.ts';
import { eventDetailSchema } from '../events/event.schemas.ts';
import { memberSummarySchema, searchQuerySchema } from './member.schemas.ts';

export const managedEventSchema = eventDetailSchema
  .pick({
    id: true,
    title: true,
    description: true,
    cover: true,
    place: true,
    startsAt: true,
    endsAt: true,
    intent: true,
    status: true,
    capacity: true,
  })
  .extend({
    host: memberSummarySchema,
    attendeeCount: z.int().meta({ description: 'Includes the host.' }),
    canCancel: z.boolean(),
  })
  .meta({ id: 'ManagedEvent', description: 'Names no attendee but the host.' });
export type ManagedEvent = z.output<typeof managedEventSchema>;

export const managedEventPageSchema = createPageSchema(managedEventSchema).meta({ id: 'ManagedEventPage' });

export const managedEventQuerySchema = searchQuerySchema.extend({
  hostId: idSchema.optional(),
  placeId: idSchema.optional(),
});
export type ManagedEventQuery = z.output<typeof managedEventQuerySchema>;
