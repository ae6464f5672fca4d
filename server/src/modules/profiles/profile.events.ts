import { z } from 'zod';
import { defineServerEvent } from '../../realtime/realtime.ts';

/** The set of members that the recipient may see has changed. The payload gives neither the member nor the cause. */
export const visibilityUpdateEvent = defineServerEvent('visibility:update', z.object({}));
