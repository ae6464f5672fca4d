import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { badgeCountsSchema } from './badge.schemas.ts';
import { getBadgeCounts } from './badge.service.ts';
import {
  notificationPageSchema,
  notificationReadSchema,
  notificationSettingsSchema,
  notificationSettingsUpdateSchema,
  pushRegistrationSchema,
} from './notification.schemas.ts';
import { listNotifications, markNotificationsRead } from './notification.service.ts';
import {
  getNotificationSettings,
  registerPushToken,
  updateNotificationSettings,
} from './notificationSettings.service.ts';

export const notificationRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/badges',
    operationId: 'getBadgeCounts',
    summary: 'Count unread messages, unanswered likes and unread notifications',
    guard: memberGuard,
    response: badgeCountsSchema,
    handler: ({ context, viewer }) => getBadgeCounts(context, viewer.id),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications',
    operationId: 'listNotifications',
    summary: "List the caller's notifications, newest first",
    guard: memberGuard,
    query: timeCursorQuerySchema,
    response: notificationPageSchema,
    handler: ({ context, viewer, query }) => listNotifications(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    operationId: 'markNotificationsRead',
    summary: 'Mark some or all notifications as read',
    guard: memberGuard,
    body: notificationReadSchema,
    handler: ({ context, viewer, body }) => markNotificationsRead(context, viewer.id, body.ids),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    operationId: 'getNotificationSettings',
    summary: 'Get which notifications are pushed',
    guard: memberGuard,
    response: notificationSettingsSchema,
    handler: ({ viewer }) => getNotificationSettings(viewer.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-settings',
    operationId: 'updateNotificationSettings',
    summary: 'Change which notifications are pushed',
    guard: memberGuard,
    body: notificationSettingsUpdateSchema,
    response: notificationSettingsSchema,
    handler: ({ context, viewer, body }) => updateNotificationSettings(context, viewer.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    operationId: 'registerPushToken',
    summary: "Register the push token of the caller's session",
    guard: memberGuard,
    body: pushRegistrationSchema,
    handler: ({ sessionId, body }) => registerPushToken(sessionId, body.token),
  }),
];
