import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { mediaErrors } from './media.errors.ts';
import { mediaRoutes } from './media.routes.ts';
import { deleteUnattachedMedia } from './media.service.ts';
import { mediaFileModel } from './mediaFile.model.ts';

export const mediaModule: Module = {
  models: [mediaFileModel],
  routes: mediaRoutes,
  errors: mediaErrors,
  jobs: [defineScheduledJob('delete_unattached_media', '15 * * * *', deleteUnattachedMedia)],
};
