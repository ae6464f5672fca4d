import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { messagePageSchema, messageQuerySchema } from './message.schemas.ts';
import { listMessages } from './message.service.ts';
import { readPositionSchema, threadDetailSchema, threadPageSchema, threadQuerySchema } from './thread.schemas.ts';
import { getThread, listThreads, markThreadRead } from './thread.service.ts';

export const chatRoutes = [
  defineRoute({
    method: 'get',
    path: '/threads',
    operationId: 'listThreads',
    summary: 'List match and event chats, most recently active first',
    guard: memberGuard,
    query: threadQuerySchema,
    response: threadPageSchema,
    handler: ({ context, viewer, query }) => listThreads(context, viewer.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/:id',
    operationId: 'getThread',
    summary: "Get a chat's header, lock state and read positions",
    guard: memberGuard,
    params: idParamsSchema,
    response: threadDetailSchema,
    handler: ({ context, viewer, params }) => getThread(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/threads/:id/messages',
    operationId: 'listMessages',
    summary: 'List messages newest first, or oldest first when afterSequence is given',
    guard: memberGuard,
    params: idParamsSchema,
    query: messageQuerySchema,
    response: messagePageSchema,
    handler: ({ context, viewer, params, query }) => listMessages(context, viewer.id, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/threads/:id/read',
    operationId: 'markThreadRead',
    summary: 'Mark the messages up to a sequence as read',
    guard: memberGuard,
    // A busy chat must not use up the limit that other writes share.
    rateLimit: { name: 'read_receipt', maxCount: 240, windowSeconds: 60 },
    params: idParamsSchema,
    body: readPositionSchema,
    handler: ({ context, viewer, params, body }) => markThreadRead(context, viewer.id, params.id, body.sequence),
  }),
];
