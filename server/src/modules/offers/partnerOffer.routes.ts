import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { partnerGuard } from '../staff/staff.guards.ts';
import { offerFieldsSchema, partnerOfferPageSchema, partnerOfferSchema } from './partnerOffer.schemas.ts';
import { createOffer, endOffer, listPartnerOffers, updateOffer } from './partnerOffer.service.ts';

export const partnerOfferRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/places/:id/offers',
    operationId: 'listPartnerOffers',
    summary: "List all offers at one of the caller's places, newest first",
    guard: partnerGuard,
    params: idParamsSchema,
    query: timeCursorQuerySchema,
    response: partnerOfferPageSchema,
    handler: ({ context, staffId, params, query }) => listPartnerOffers(context, staffId, params.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/places/:id/offers',
    operationId: 'createOffer',
    summary: "Publish an offer at one of the caller's places",
    guard: partnerGuard,
    params: idParamsSchema,
    body: offerFieldsSchema,
    response: partnerOfferSchema,
    status: 201,
    handler: ({ context, staffId, params, body }) => createOffer(context, staffId, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/api/offers/:id',
    operationId: 'updateOffer',
    summary: 'Edit an active or scheduled offer',
    guard: partnerGuard,
    params: idParamsSchema,
    body: offerFieldsSchema,
    handler: ({ context, staffId, params, body }) => updateOffer(context, staffId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/offers/:id/end',
    operationId: 'endOffer',
    summary: 'End an offer now',
    guard: partnerGuard,
    params: idParamsSchema,
    handler: ({ context, staffId, params }) => endOffer(context, staffId, params.id),
  }),
];
