import { z } from 'zod';
import { defineRoute, publicGuard } from '../../http/route.ts';

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the process is alive',
    guard: publicGuard,
    response: z.object({ status: z.literal('ok') }),
    handler: () => ({ status: 'ok' as const }),
  }),
];
