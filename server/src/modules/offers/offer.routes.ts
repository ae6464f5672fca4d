import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import {
  nearbyOfferPageSchema,
  nearbyOfferQuerySchema,
  offerPageSchema,
  placeOfferQuerySchema,
} from './offer.schemas.ts';
import { listNearbyOffers, listPlaceOffers } from './offer.service.ts';

export const offerRoutes = [
  defineRoute({
    method: 'get',
    path: '/offers',
    operationId: 'listNearbyOffers',
    summary: "List active offers around a position or the caller's home, nearest first",
    guard: memberGuard,
    query: nearbyOfferQuerySchema,
    response: nearbyOfferPageSchema,
    handler: ({ context, viewer, query }) => listNearbyOffers(context, viewer, query),
  }),
  defineRoute({
    method: 'get',
    path: '/places/:id/offers',
    operationId: 'listPlaceOffers',
    summary: "List a place's active offers, by end date",
    guard: memberGuard,
    params: idParamsSchema,
    query: placeOfferQuerySchema,
    response: offerPageSchema,
    handler: ({ context, params, query }) => listPlaceOffers(context, params.id, query),
  }),
];
