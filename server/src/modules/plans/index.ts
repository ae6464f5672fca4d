import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { goingRoutes } from './going.routes.ts';
import { placePlanModel } from './placePlan.model.ts';
import { planErrors } from './plan.errors.ts';
import { planRoutes } from './plan.routes.ts';
import { archiveExpiredPlans } from './plan.service.ts';

export const plansModule: Module = {
  models: [placePlanModel],
  routes: [...planRoutes, ...goingRoutes],
  errors: planErrors,
  jobs: [defineScheduledJob('archive_expired_plans', '*/15 * * * *', archiveExpiredPlans)],
};
