import type { Module } from '../module.ts';
import { offerErrors } from './offer.errors.ts';
import { offerModel } from './offer.model.ts';
import { offerRoutes } from './offer.routes.ts';
import { partnerOfferRoutes } from './partnerOffer.routes.ts';

export const offersModule: Module = {
  models: [offerModel],
  routes: [...offerRoutes, ...partnerOfferRoutes],
  errors: offerErrors,
};
