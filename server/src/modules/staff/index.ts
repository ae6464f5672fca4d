import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { auditRoutes } from './audit.routes.ts';
import { auditEntryModel } from './auditEntry.model.ts';
import { staffErrors } from './staff.errors.ts';
import { staffRoutes } from './staff.routes.ts';
import { staffMemberModel } from './staffMember.model.ts';
import { staffSessionModel } from './staffSession.model.ts';
import { staffSessionRoutes } from './staffSession.routes.ts';
import { deleteExpiredStaffSessions } from './staffSession.service.ts';

export const staffModule: Module = {
  models: [auditEntryModel, staffMemberModel, staffSessionModel],
  routes: [...staffSessionRoutes, ...staffRoutes, ...auditRoutes],
  errors: staffErrors,
  jobs: [defineScheduledJob('delete_expired_staff_sessions', '12 * * * *', deleteExpiredStaffSessions)],
};
