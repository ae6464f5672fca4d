import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { blockCreationSchema, blockPageSchema } from './block.schemas.ts';
import { createBlock, deleteBlock, listBlocks } from './block.service.ts';

export const blockRoutes = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlocks',
    summary: "List the caller's blocks, newest first",
    guard: memberGuard,
    query: timeCursorQuerySchema,
    response: blockPageSchema,
    handler: ({ context, viewer, query }) => listBlocks(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/blocks',
    operationId: 'createBlock',
    summary: 'Block a member, which hides the two from each other and ends their match',
    guard: memberGuard,
    rateLimit: { name: 'block', maxCount: 100, windowSeconds: 3600 },
    body: blockCreationSchema,
    handler: ({ context, viewer, body }) => createBlock(context, viewer.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/:id',
    operationId: 'deleteBlock',
    summary: 'Unblock a member',
    guard: memberGuard,
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => deleteBlock(context, viewer.id, params.id),
  }),
];
