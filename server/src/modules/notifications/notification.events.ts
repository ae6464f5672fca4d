import { z } from 'zod';
import { defineServerEvent } from '../../realtime/realtime.ts';
import { memberNotificationSchema } from './notification.schemas.ts';

/** The push delivery, which the app shows as a banner. */
export const newNotificationEvent = defineServerEvent('notification:new', memberNotificationSchema);

/** The stored list changed without a push: a muted notification arrived, or some were read or deleted. */
export const notificationUpdateEvent = defineServerEvent('notification:update', z.object({}));
