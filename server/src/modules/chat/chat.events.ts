import { z } from 'zod';
import { idSchema } from '../../lib/schemas.ts';
import { defineServerEvent } from '../../realtime/realtime.ts';
import { chatMessageSchema } from './message.schemas.ts';
import { readReceiptSchema, threadReferenceSchema } from './thread.schemas.ts';

export const newMessageEvent = defineServerEvent('message:new', chatMessageSchema);

/** Messages of the thread were replaced with a marker, so its cached history is stale. */
export const messageRemovedEvent = defineServerEvent('message:removed', threadReferenceSchema);

/** The recipient can no longer write to the thread. The payload never gives the cause. */
export const chatLockedEvent = defineServerEvent('chat:locked', threadReferenceSchema);

export const chatUnlockedEvent = defineServerEvent('chat:unlocked', threadReferenceSchema);

export const typingEvent = defineServerEvent(
  'chat:typing',
  z.object({ threadId: idSchema, profileId: idSchema, firstName: z.string() }),
);

/** Goes to the reader's own devices and, in a match, to the other member. */
export const readEvent = defineServerEvent(
  'chat:read',
  z.object({ threadId: idSchema, profileId: idSchema, ...readReceiptSchema.shape }),
);
