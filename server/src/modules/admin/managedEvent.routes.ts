import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { moderatorGuard } from '../staff/staff.guards.ts';
import { managedEventPageSchema, managedEventQuerySchema, managedEventSchema } from './managedEvent.schemas.ts';
import { getManagedEvent, searchManagedEvents } from './managedEvent.service.ts';
import { cancelManagedEvent } from './moderation.service.ts';

export const managedEventRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/events',
    operationId: 'searchManagedEvents',
    summary: 'Search upcoming and running events by title, host or place, soonest first',
    guard: moderatorGuard,
    query: managedEventQuerySchema,
    response: managedEventPageSchema,
    handler: ({ context, query }) => searchManagedEvents(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/events/:id',
    operationId: 'getManagedEvent',
    summary: 'Get an event in any status',
    guard: moderatorGuard,
    params: idParamsSchema,
    response: managedEventSchema,
    handler: ({ context, params }) => getManagedEvent(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/events/:id/cancel',
    operationId: 'cancelManagedEvent',
    summary: 'Cancel an event and refund its attendees',
    guard: moderatorGuard,
    params: idParamsSchema,
    handler: ({ context, staffId, params }) => cancelManagedEvent(context, staffId, params.id),
  }),
];
