import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { endedMatchPageSchema, matchPageSchema, matchSummarySchema } from './match.schemas.ts';
import { listMatches, unlockMatch } from './match.service.ts';
import { listEndedMatches, unmatchPartner } from './matchEnding.service.ts';

export const matchRoutes = [
  defineRoute({
    method: 'get',
    path: '/matches',
    operationId: 'listMatches',
    summary: 'List active matches, newest first',
    guard: memberGuard,
    query: timeCursorQuerySchema,
    response: matchPageSchema,
    handler: ({ context, viewer, query }) => listMatches(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/matches/ended',
    operationId: 'listEndedMatches',
    summary: 'List ended matches by date and place, most recently ended first',
    guard: memberGuard,
    query: timeCursorQuerySchema,
    response: endedMatchPageSchema,
    handler: ({ context, viewer, query }) => listEndedMatches(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/:id/unlock',
    operationId: 'unlockMatch',
    summary: "Spend coins to unlock a match's chat for both members",
    guard: memberGuard,
    params: idParamsSchema,
    response: matchSummarySchema,
    handler: ({ context, viewer, params }) => unlockMatch(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/matches/:id/unmatch',
    operationId: 'unmatchPartner',
    summary: 'End a match, and cancel its proposal and meetups',
    guard: memberGuard,
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => unmatchPartner(context, viewer.id, params.id),
  }),
];
