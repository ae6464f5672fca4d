import type { Module } from '../module.ts';
import { cityModel } from './city.model.ts';

export const citiesModule: Module = { models: [cityModel] };
