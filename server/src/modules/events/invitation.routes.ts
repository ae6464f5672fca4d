import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { withdrawPendingAttendance } from './attendance.service.ts';
import { invitableMatchPageSchema, invitationCreationSchema } from './invitation.schemas.ts';
import { inviteMatches, listInvitableMatches } from './invitation.service.ts';

export const invitationRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/:id/invitable-matches',
    operationId: 'listInvitableMatches',
    summary: "List the host's matches whose age group and intent fit an event",
    guard: memberGuard,
    params: idParamsSchema,
    query: timeCursorQuerySchema,
    response: invitableMatchPageSchema,
    handler: ({ context, viewer, params, query }) => listInvitableMatches(context, viewer.id, params.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/events/:id/invitations',
    operationId: 'createEventInvitations',
    summary: 'Invite matches to an event as its host',
    guard: memberGuard,
    params: idParamsSchema,
    body: invitationCreationSchema,
    handler: ({ context, viewer, params, body }) => inviteMatches(context, viewer.id, params.id, body.profileIds),
  }),
  defineRoute({
    method: 'post',
    path: '/events/:id/decline',
    operationId: 'declineEventInvitation',
    summary: 'Decline an invitation without telling the host',
    guard: memberGuard,
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => withdrawPendingAttendance(context, viewer.id, params.id, 'invited'),
  }),
];
