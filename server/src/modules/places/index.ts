import type { Module } from '../module.ts';
import { placeModel } from './place.model.ts';
import { placeRoutes } from './place.routes.ts';

export const placesModule: Module = { models: [placeModel], routes: placeRoutes };
