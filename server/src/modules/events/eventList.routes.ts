import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { eventListQuerySchema, eventPageSchema, ownEventQuerySchema } from './event.schemas.ts';
import {
  listEventMarkers,
  listNearbyEvents,
  listOwnEvents,
  listPlaceEvents,
  listSharedEvents,
} from './eventList.service.ts';
import { eventMarkerListSchema, eventMarkerQuerySchema } from './eventMarker.schemas.ts';

export const eventListRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'listNearbyEvents',
    summary: "List upcoming events around a position or the caller's home, soonest first",
    guard: memberGuard,
    query: eventListQuerySchema,
    response: eventPageSchema,
    handler: ({ context, viewer, query }) => listNearbyEvents(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/events',
    operationId: 'listOwnEvents',
    summary: 'List the events that the caller hosts, has joined or is invited to',
    guard: memberGuard,
    query: ownEventQuerySchema,
    response: eventPageSchema,
    handler: ({ context, viewer, query }) => listOwnEvents(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id/events',
    operationId: 'listPlaceEvents',
    summary: "List a place's upcoming events",
    guard: memberGuard,
    params: idParamsSchema,
    query: eventListQuerySchema,
    response: eventPageSchema,
    handler: ({ context, viewer, params, query }) => listPlaceEvents(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/profiles/:id/shared-events',
    operationId: 'listSharedEvents',
    summary: 'List the active events that the caller shares with a member; empty once the member is hidden',
    guard: memberGuard,
    params: idParamsSchema,
    query: eventListQuerySchema,
    response: eventPageSchema,
    handler: ({ context, viewer, params, query }) => listSharedEvents(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/event-markers',
    operationId: 'listEventMarkers',
    summary: 'List the soonest events in a viewport, one per place; none if it is larger than a city',
    guard: memberGuard,
    query: eventMarkerQuerySchema,
    response: eventMarkerListSchema,
    handler: async ({ context, viewer, query }) => ({ items: await listEventMarkers(context, viewer.id, query) }),
  }),
];
