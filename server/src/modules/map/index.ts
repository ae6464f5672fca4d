import type { Module } from '../module.ts';
import { mapRoutes } from './map.routes.ts';

export const mapModule: Module = { routes: mapRoutes };
