import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { accountModel } from './account.model.ts';
import { deleteAbandonedAccounts } from './account.service.ts';
import { authErrors } from './auth.errors.ts';
import { authRoutes } from './auth.routes.ts';
import { loginCodeModel } from './loginCode.model.ts';
import { deleteExpiredLoginCodes } from './loginCode.service.ts';
import { sessionModel } from './session.model.ts';
import { revokeExpiredSessions } from './session.service.ts';

export const authModule: Module = {
  models: [accountModel, loginCodeModel, sessionModel],
  routes: authRoutes,
  errors: authErrors,
  jobs: [
    defineScheduledJob('delete_expired_login_codes', '5 * * * *', deleteExpiredLoginCodes),
    defineScheduledJob('revoke_expired_sessions', '10 * * * *', revokeExpiredSessions),
    defineScheduledJob('delete_abandoned_accounts', '20 3 * * *', deleteAbandonedAccounts),
  ],
};
