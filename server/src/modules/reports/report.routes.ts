import { defineRoute } from '../../http/route.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { reportCreationSchema } from './report.schemas.ts';
import { createReport } from './report.service.ts';

export const reportRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report a profile, event or message to the moderators',
    guard: memberGuard,
    rateLimit: { name: 'report', maxCount: 20, windowSeconds: 3600 },
    body: reportCreationSchema,
    async handler({ context, viewer, body }) {
      await createReport(context, viewer.id, body);
    },
  }),
];
