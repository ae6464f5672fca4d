import type { Module } from '../module.ts';
import { healthRoutes } from './health.routes.ts';

export const healthModule: Module = { routes: healthRoutes };
