import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { ownPlanListSchema, ownPlanSchema, planCreationSchema, planUpdateSchema } from './plan.schemas.ts';
import { createPlan, deletePlan, listOwnPlans, updatePlan } from './plan.service.ts';

export const planRoutes = [
  defineRoute({
    method: 'get',
    path: '/plans',
    operationId: 'listOwnPlans',
    summary: "List the caller's upcoming plans, soonest first",
    guard: memberGuard,
    response: ownPlanListSchema,
    handler: async ({ context, viewer }) => ({ items: await listOwnPlans(context, viewer.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/plans',
    operationId: 'createPlan',
    summary: "Create a plan, or replace the caller's plan for the same place and date",
    guard: memberGuard,
    body: planCreationSchema,
    response: ownPlanSchema,
    status: 201,
    handler: ({ context, viewer, body }) => createPlan(context, viewer.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/plans/:id',
    operationId: 'updatePlan',
    summary: 'Change the date, window or activity of a plan',
    guard: memberGuard,
    params: idParamsSchema,
    body: planUpdateSchema,
    response: ownPlanSchema,
    handler: ({ context, viewer, params, body }) => updatePlan(context, viewer.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/plans/:id',
    operationId: 'deletePlan',
    summary: 'Delete a plan',
    guard: memberGuard,
    params: idParamsSchema,
    handler: ({ viewer, params }) => deletePlan(viewer.id, params.id),
  }),
];
