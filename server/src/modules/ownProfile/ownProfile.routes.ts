import { defineRoute } from '../../http/route.ts';
import { accountGuard, memberGuard } from '../auth/auth.guards.ts';
import { ownAccountSchema, profileCreationSchema, profileUpdateSchema } from '../profiles/profile.schemas.ts';
import { createProfile } from './onboarding.service.ts';
import { getOwnAccount, updateProfile } from './ownProfile.service.ts';

export const ownProfileRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    operationId: 'getOwnAccount',
    summary: "Get the caller's account and profile",
    guard: accountGuard,
    response: ownAccountSchema,
    handler: ({ context, accountId, email }) => getOwnAccount(context, { accountId, email }),
  }),
  defineRoute({
    method: 'post',
    path: '/me',
    operationId: 'createProfile',
    summary: 'Complete onboarding',
    guard: accountGuard,
    rateLimit: { name: 'onboarding', maxCount: 30, windowSeconds: 3600 },
    body: profileCreationSchema,
    response: ownAccountSchema,
    status: 201,
    async handler({ context, accountId, email, body }) {
      await createProfile(context, { accountId, email }, body);
      return getOwnAccount(context, { accountId, email });
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    operationId: 'updateProfile',
    summary: "Change the caller's profile, visibility or preferences",
    guard: memberGuard,
    body: profileUpdateSchema,
    response: ownAccountSchema,
    async handler({ context, accountId, email, viewer, body }) {
      await updateProfile(context, { accountId, viewer }, body);
      return getOwnAccount(context, { accountId, email });
    },
  }),
];
