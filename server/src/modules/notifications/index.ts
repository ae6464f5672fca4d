import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { newNotificationEvent, notificationUpdateEvent } from './notification.events.ts';
import { notificationModel } from './notification.model.ts';
import { notificationRoutes } from './notification.routes.ts';
import { deleteOldNotifications } from './notification.service.ts';
import { notificationMuteModel } from './notificationMute.model.ts';
import { pushTokenModel } from './pushToken.model.ts';

export const notificationsModule: Module = {
  models: [notificationModel, notificationMuteModel, pushTokenModel],
  routes: notificationRoutes,
  serverEvents: [newNotificationEvent, notificationUpdateEvent],
  jobs: [defineScheduledJob('delete_old_notifications', '20 * * * *', deleteOldNotifications)],
};
