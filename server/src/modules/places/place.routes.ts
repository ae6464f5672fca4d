import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { placeDetailQuerySchema, placeDetailSchema } from './placeDetail.schemas.ts';
import { getPlaceDetail } from './placeDetail.service.ts';

export const placeRoutes = [
  defineRoute({
    method: 'get',
    path: '/places/:id',
    operationId: 'getPlace',
    summary: "Get a place with its going counts and the caller's plans there",
    guard: memberGuard,
    params: idParamsSchema,
    query: placeDetailQuerySchema,
    response: placeDetailSchema,
    handler: ({ context, viewer, params, query }) => getPlaceDetail(context, viewer, params.id, query),
  }),
];
