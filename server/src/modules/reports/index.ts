import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { reportModel } from './report.model.ts';
import { reportRoutes } from './report.routes.ts';
import { deleteExpiredSnapshots } from './snapshot.service.ts';

export const reportsModule: Module = {
  models: [reportModel],
  routes: reportRoutes,
  jobs: [defineScheduledJob('delete_expired_snapshots', '25 * * * *', deleteExpiredSnapshots)],
};
