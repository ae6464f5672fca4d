import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { clusterQuerySchema, mapContentSchema, mapPlacePageSchema, mapQuerySchema } from './map.schemas.ts';
import { getMapContent, listClusterPlaces } from './map.service.ts';

export const mapRoutes = [
  defineRoute({
    method: 'get',
    path: '/places',
    operationId: 'getMapContent',
    summary: 'Get the markers and the busiest places of a viewport',
    guard: memberGuard,
    query: mapQuerySchema,
    response: mapContentSchema,
    handler: ({ context, viewer, query }) => getMapContent(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/cluster-places',
    operationId: 'listClusterPlaces',
    summary: 'List, by name, the places of a cluster that has no zoom target',
    guard: memberGuard,
    query: clusterQuerySchema,
    response: mapPlacePageSchema,
    handler: ({ context, viewer, query }) => listClusterPlaces(context, viewer, query),
  }),
];
