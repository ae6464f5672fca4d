import { defineRoute } from '../../http/route.ts';
import { accountGuard } from '../auth/auth.guards.ts';
import { geocodeQuerySchema, geocodeResultSchema } from './geocode.schemas.ts';
import { searchLocations } from './geocode.service.ts';

export const geocodeRoutes = [
  defineRoute({
    method: 'get',
    path: '/geocode',
    operationId: 'searchLocations',
    summary: 'Search places and cities by name, nearby first',
    // Onboarding picks a city before the profile exists.
    guard: accountGuard,
    rateLimit: { name: 'search', maxCount: 300, windowSeconds: 60 },
    query: geocodeQuerySchema,
    response: geocodeResultSchema,
    handler: ({ context, query }) => searchLocations(context, query),
  }),
];
