import type { Module } from '../module.ts';
import { placeModel } from './place.model.ts';

export const placesModule: Module = { models: [placeModel] };
