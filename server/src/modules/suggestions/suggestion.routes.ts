import { secondsInDay } from 'date-fns/constants';
import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { suggestionCreationSchema, suggestionSchema } from './suggestion.schemas.ts';
import { createSuggestion } from './suggestion.service.ts';

export const suggestionRoutes = [
  defineRoute({
    method: 'post',
    path: '/place-suggestions',
    operationId: 'createPlaceSuggestion',
    summary: 'Suggest a place, which appears once a moderator approves it',
    guard: memberGuard,
    rateLimit: { name: 'place-suggestion', maxCount: 10, windowSeconds: secondsInDay },
    body: suggestionCreationSchema,
    response: suggestionSchema,
    status: 201,
    handler: ({ context, viewer, body }) => createSuggestion(context, viewer.id, body),
  }),
];
