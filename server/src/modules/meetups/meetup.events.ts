import { z } from 'zod';
import { idSchema, timestampSchema } from '../../lib/schemas.ts';
import { defineServerEvent } from '../../realtime/realtime.ts';
import { meetupStatusSchema } from './meetup.schemas.ts';

/** A meetup was created, moved, cancelled or closed, or someone checked in. */
export const meetupUpdateEvent = defineServerEvent(
  'meetup:update',
  z.object({ meetupId: idSchema, threadId: idSchema, status: meetupStatusSchema, startsAt: timestampSchema }),
);
