import { createPageSchema, timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { placeFieldsSchema } from '../places/place.schemas.ts';
import { moderatorGuard } from '../staff/staff.guards.ts';
import { suggestionSchema, suggestionStatusSchema } from '../suggestions/suggestion.schemas.ts';
import { listSuggestions } from '../suggestions/suggestion.service.ts';
import { approvePlaceSuggestion, rejectPlaceSuggestion } from './suggestionReview.service.ts';

export const suggestionReviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/suggestions',
    operationId: 'listPlaceSuggestions',
    summary: "List members' suggested places, oldest first",
    guard: moderatorGuard,
    query: timeCursorQuerySchema.extend({ status: suggestionStatusSchema }),
    response: createPageSchema(suggestionSchema).meta({ id: 'PlaceSuggestionPage' }),
    handler: ({ query }) => listSuggestions(query.status, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/suggestions/:id/approve',
    operationId: 'approvePlaceSuggestion',
    summary: 'Publish a suggested place, with corrections',
    guard: moderatorGuard,
    params: idParamsSchema,
    body: placeFieldsSchema,
    handler: ({ context, staffId, params, body }) => approvePlaceSuggestion(context, staffId, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/suggestions/:id/reject',
    operationId: 'rejectPlaceSuggestion',
    summary: 'Reject a suggested place',
    guard: moderatorGuard,
    params: idParamsSchema,
    handler: ({ context, staffId, params }) => rejectPlaceSuggestion(context, staffId, params.id),
  }),
];
