import type { Module } from '../module.ts';
import { placePlanModel } from './placePlan.model.ts';

export const plansModule: Module = { models: [placePlanModel] };
