import { defineRoute, publicGuard } from '../../http/route.ts';
import { signInWithCode } from './account.service.ts';
import { accountGuard } from './auth.guards.ts';
import { codeRequestSchema, codeVerificationSchema, sentCodeSchema, sessionTokenSchema } from './auth.schemas.ts';
import { CODE_ATTEMPT_IP_LIMIT, CODE_REQUEST_IP_LIMIT, sendLoginCode } from './loginCode.service.ts';
import { revokeAccountSessions, revokeSession } from './session.service.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'requestCode',
    summary: 'Email a sign-in code',
    guard: publicGuard,
    rateLimit: CODE_REQUEST_IP_LIMIT,
    body: codeRequestSchema,
    response: sentCodeSchema,
    handler: ({ context, body }) => sendLoginCode(context, body.email, 'member_sign_in'),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifyCode',
    summary: 'Exchange a sign-in code for a session token',
    guard: publicGuard,
    rateLimit: CODE_ATTEMPT_IP_LIMIT,
    body: codeVerificationSchema,
    response: sessionTokenSchema,
    handler: async ({ context, body }) => ({ token: await signInWithCode(context, body.email, body.code) }),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out on this device',
    guard: accountGuard,
    handler: ({ context, sessionId }) => revokeSession(context, sessionId),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/sessions',
    operationId: 'deleteAllSessions',
    summary: 'Sign out on every device',
    guard: accountGuard,
    handler: ({ context, accountId }) => revokeAccountSessions(context, accountId),
  }),
];
