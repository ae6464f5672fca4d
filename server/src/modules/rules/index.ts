import type { Module } from '../module.ts';
import { ruleRoutes } from './rules.routes.ts';

export const rulesModule: Module = { routes: ruleRoutes };
