import type { Module } from '../module.ts';
import { activityErrors } from './activity.errors.ts';
import { activityModel } from './activity.model.ts';
import { activityRoutes } from './activity.routes.ts';

export const activitiesModule: Module = { models: [activityModel], routes: activityRoutes, errors: activityErrors };
