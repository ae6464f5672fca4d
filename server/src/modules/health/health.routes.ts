import { z } from 'zod';
import { defineRoute, publicGuard } from '../../http/route.ts';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

export const healthRoutes = [
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the process is alive',
    guard: publicGuard,
    response: healthSchema,
    handler: () => ({ status: 'ok' as const }),
  }),
  defineRoute({
    method: 'get',
    path: '/ready',
    operationId: 'getReadiness',
    summary: 'Check that the instance reaches the database and receives the events of other instances',
    guard: publicGuard,
    response: healthSchema,
    async handler({ context }) {
      context.realtime.assertSubscribed();
      await context.database.selectPreparedRows('SELECT 1', {});
      return { status: 'ok' as const };
    },
  }),
];
