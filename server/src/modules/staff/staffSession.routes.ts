import { defineRoute, publicGuard } from '../../http/route.ts';
import { codeRequestSchema, codeVerificationSchema, sentCodeSchema } from '../auth/auth.schemas.ts';
import { CODE_ATTEMPT_IP_LIMIT, CODE_REQUEST_IP_LIMIT, sendLoginCode } from '../auth/loginCode.service.ts';
import { clearSessionCookie, readSessionCookie, setSessionCookie } from './sessionCookie.ts';
import { staffGuard } from './staff.guards.ts';
import { staffAccountSchema } from './staff.schemas.ts';
import { getStaffAccount } from './staff.service.ts';
import { deleteStaffSession, signInStaff } from './staffSession.service.ts';

export const staffSessionRoutes = [
  defineRoute({
    method: 'post',
    path: '/admin/api/code',
    operationId: 'requestStaffCode',
    summary: 'Email a sign-in code for the console',
    guard: publicGuard,
    rateLimit: CODE_REQUEST_IP_LIMIT,
    body: codeRequestSchema,
    response: sentCodeSchema,
    // Every address gets a code, so that neither the answer nor its timing reveals who is staff.
    handler: ({ context, body }) => sendLoginCode(context, body.email, 'staff_sign_in'),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/session',
    operationId: 'createStaffSession',
    summary: 'Exchange a sign-in code for a session cookie',
    guard: publicGuard,
    rateLimit: CODE_ATTEMPT_IP_LIMIT,
    body: codeVerificationSchema,
    async handler({ context, body, response }) {
      setSessionCookie(context.config, response, await signInStaff(context, body.email, body.code));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/session',
    operationId: 'getStaffSession',
    summary: "Get the caller's role and places",
    guard: staffGuard,
    response: staffAccountSchema,
    handler: ({ context, staffId }) => getStaffAccount(context, staffId),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/api/session',
    operationId: 'deleteStaffSession',
    summary: 'Sign out of the console',
    guard: staffGuard,
    async handler({ context, request, response }) {
      await deleteStaffSession(readSessionCookie(request));
      clearSessionCookie(context.config, response);
    },
  }),
];
