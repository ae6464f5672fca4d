import type { Module } from '../module.ts';
import { offerModel } from './offer.model.ts';
import { offerRoutes } from './offer.routes.ts';

export const offersModule: Module = { models: [offerModel], routes: offerRoutes };
