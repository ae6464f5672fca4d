import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { defineServerEvent } from '../../realtime/realtime.ts';

/** Carries only the id, because each member sees a different view of an event. */
export const eventUpdateEvent = defineServerEvent('event:update', z.object({ eventId: idSchema }));
