import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { goingPageSchema, goingQuerySchema, partnerPageSchema, partnerQuerySchema } from './going.schemas.ts';
import { listGoingMembers, listPartners } from './going.service.ts';

export const goingRoutes = [
  defineRoute({
    method: 'get',
    path: '/places/:id/going',
    operationId: 'listGoingMembers',
    summary: 'List who is going to a place: overlapping plans first, passed members last',
    guard: memberGuard,
    params: idParamsSchema,
    query: goingQuerySchema,
    response: goingPageSchema,
    handler: ({ context, viewer, params, query }) => listGoingMembers(context, viewer, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/partners',
    operationId: 'listPartners',
    summary: 'List who has a plan in an area: overlapping plans and shared interests first, passed members last',
    guard: memberGuard,
    query: partnerQuerySchema,
    response: partnerPageSchema,
    handler: ({ context, viewer, query }) => listPartners(context, viewer, query),
  }),
];
