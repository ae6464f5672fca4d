import type { Module } from '../module.ts';
import { offerModel } from './offer.model.ts';

export const offersModule: Module = { models: [offerModel] };
