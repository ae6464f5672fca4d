import type { Module } from '../module.ts';
import { createMetricsRouter } from './metrics.routes.ts';

export const metricsModule: Module = { createPageRouter: createMetricsRouter };
