import type { Module } from '../module.ts';
import { accountRoutes } from './account.routes.ts';
import { purgeJob } from './purge.service.ts';

export const accountModule: Module = { routes: accountRoutes, jobs: [purgeJob] };
