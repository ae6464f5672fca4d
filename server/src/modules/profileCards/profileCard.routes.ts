import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { profileCardSchema } from './profileCard.schemas.ts';
import { getProfileCard } from './profileCard.service.ts';

export const profileCardRoutes = [
  defineRoute({
    method: 'get',
    path: '/profiles/:id',
    operationId: 'getProfileCard',
    summary: 'Get the card of the caller, or of a member met through a plan, a like, a match or an event',
    guard: memberGuard,
    params: idParamsSchema,
    response: profileCardSchema,
    handler: ({ context, viewer, params }) => getProfileCard(context, viewer.id, params.id),
  }),
];
