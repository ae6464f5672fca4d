import { z } from 'zod';
import { defineSocketHandler } from '../../realtime/socketHandler.ts';
import { authenticateMember } from '../auth/auth.guards.ts';
import { chatMessageSchema, messageCreationSchema } from './message.schemas.ts';
import { sendMessage } from './message.service.ts';
import { threadReferenceSchema } from './thread.schemas.ts';
import { broadcastTyping } from './thread.service.ts';

export const chatSocketHandlers = [
  defineSocketHandler({
    name: 'message:send',
    authenticate: authenticateMember,
    rateLimit: { name: 'message', maxCount: 120, windowSeconds: 60 },
    payload: messageCreationSchema,
    result: chatMessageSchema,
    handler: ({ context, viewer, payload }) => sendMessage(context, viewer.id, payload),
  }),
  defineSocketHandler({
    name: 'chat:typing',
    authenticate: authenticateMember,
    rateLimit: { name: 'typing', maxCount: 60, windowSeconds: 60 },
    payload: threadReferenceSchema,
    result: z.object({}),
    async handler({ context, viewer, payload }) {
      await broadcastTyping(context, viewer.id, payload.threadId);
      return {};
    },
  }),
];
