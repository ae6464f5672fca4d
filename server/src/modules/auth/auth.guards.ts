import type { Request } from 'express';
import type { Context } from '../../context.ts';
import { commonErrors } from '../../http/errors.ts';
import type { Caller, Guard } from '../../http/route.ts';
import type { Viewer } from '../profiles/viewer.ts';
import { authErrors } from './auth.errors.ts';
import { findSessionByToken, type SessionRow } from './session.queries.ts';
import { renewSession } from './session.service.ts';

export type AccountCaller = Caller & SessionRow;
export type MemberCaller = AccountCaller & { viewer: Viewer };

export function getBearerToken(request: Request): string {
  return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

async function authenticateAccount(context: Context, token: string): Promise<AccountCaller> {
  const session = token ? await findSessionByToken(context, token) : undefined;
  if (!session) throw commonErrors.create('unauthorized', 'bearer token is missing, expired or revoked');
  await renewSession(context, session.sessionId, session.expiresAt);
  return { ...session, callerId: session.accountId };
}

export async function authenticateMember(context: Context, token: string): Promise<MemberCaller> {
  const caller = await authenticateAccount(context, token);
  if (!caller.viewer) throw authErrors.create('profile_required', 'account has no profile');
  if (caller.isSuspended) throw authErrors.create('account_suspended', 'profile is suspended');
  return { ...caller, viewer: caller.viewer };
}

/** Any valid token, also before onboarding and during a suspension. */
export const accountGuard: Guard<AccountCaller> = {
  securityScheme: 'bearerToken',
  authenticate: (context, request) => authenticateAccount(context, getBearerToken(request)),
};

/** A valid token whose account has an unsuspended profile. */
export const memberGuard: Guard<MemberCaller> = {
  securityScheme: 'bearerToken',
  authenticate: (context, request) => authenticateMember(context, getBearerToken(request)),
};
