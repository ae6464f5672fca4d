import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { likeCreationSchema, likeResultSchema, receivedLikePageSchema } from './like.schemas.ts';
import { createLike, listInterested } from './like.service.ts';

export const likeRoutes = [
  defineRoute({
    method: 'post',
    path: '/likes',
    operationId: 'createLike',
    summary: 'Like or pass a member; a mutual like returns the match',
    guard: memberGuard,
    rateLimit: { name: 'like', maxCount: 300, windowSeconds: 3600 },
    body: likeCreationSchema,
    response: likeResultSchema,
    handler: ({ context, viewer, body }) => createLike(context, viewer.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/interested',
    operationId: 'listInterested',
    summary: 'List the likes that the caller has not answered, newest first',
    guard: memberGuard,
    query: timeCursorQuerySchema,
    response: receivedLikePageSchema,
    handler: ({ context, viewer, query }) => listInterested(context, viewer, query.cursor),
  }),
];
