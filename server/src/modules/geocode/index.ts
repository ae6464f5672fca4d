import type { Module } from '../module.ts';
import { geocodeRoutes } from './geocode.routes.ts';

export const geocodeModule: Module = { routes: geocodeRoutes };
