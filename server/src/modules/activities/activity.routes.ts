import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { activityListSchema, activityParamsSchema, activitySchema } from './activity.schemas.ts';
import { claimActivity, listActivities } from './activity.service.ts';

export const activityRoutes = [
  defineRoute({
    method: 'get',
    path: '/activities',
    operationId: 'listActivities',
    summary: "List the activities that earn coins with the caller's progress, claimable ones first",
    guard: memberGuard,
    response: activityListSchema,
    handler: async ({ context, viewer }) => ({ items: await listActivities(context, viewer.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/activities/:code/claim',
    operationId: 'claimActivity',
    summary: 'Claim the reward of a completed activity',
    guard: memberGuard,
    params: activityParamsSchema,
    response: activitySchema,
    handler: ({ context, viewer, params }) => claimActivity(context, viewer.id, params.code),
  }),
];
