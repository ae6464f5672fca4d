import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { areaPlaceQuerySchema, mapContentSchema, mapPlacePageSchema, mapQuerySchema } from './map.schemas.ts';
import { getMapContent, listAreaPlaces } from './map.service.ts';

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
    path: '/area-places',
    operationId: 'listAreaPlaces',
    summary: 'List up to 200 places of a viewport or cluster, from its centre outwards',
    guard: memberGuard,
    query: areaPlaceQuerySchema,
    response: mapPlacePageSchema,
    handler: ({ context, viewer, query }) => listAreaPlaces(context, viewer, query),
  }),
];
