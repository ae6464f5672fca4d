import type { Request } from 'express';
import { commonErrors } from '../../http/errors.ts';
import type { Caller, Guard } from '../../http/route.ts';
import { readSessionCookie } from './sessionCookie.ts';
import type { StaffRole } from './staff.schemas.ts';
import { findStaffByToken } from './staffSession.service.ts';

/** A SameSite cookie is still sent with a request from a sibling subdomain. */
function assertSameOrigin(request: Request): void {
  const site = request.get('Sec-Fetch-Site');
  if (site === 'same-site' || site === 'cross-site') {
    throw commonErrors.create('forbidden', `Sec-Fetch-Site (${site}) is not same-origin`);
  }
}

function createStaffGuard(requiredRole?: StaffRole): Guard<Caller & { staffId: string }> {
  return {
    securityScheme: 'staffCookie',
    async authenticate(context, request) {
      assertSameOrigin(request);
      const staff = await findStaffByToken(context, readSessionCookie(request));
      if (!staff) throw commonErrors.create('unauthorized', 'session cookie is missing, expired or revoked');
      if (requiredRole && staff.role !== requiredRole) {
        throw commonErrors.create('forbidden', `role (${staff.role}) is not ${requiredRole}`);
      }
      return { callerId: staff.id, staffId: staff.id };
    },
  };
}

export const staffGuard = createStaffGuard();
export const moderatorGuard = createStaffGuard('moderator');
export const partnerGuard = createStaffGuard('partner');
