import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { auditLogPageSchema } from './audit.schemas.ts';
import { listAuditEntries } from './audit.service.ts';
import { moderatorGuard } from './staff.guards.ts';

export const auditRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/audit-log',
    operationId: 'listAuditEntries',
    summary: 'List the actions of all staff, newest first',
    guard: moderatorGuard,
    query: timeCursorQuerySchema,
    response: auditLogPageSchema,
    handler: ({ context, query }) => listAuditEntries(context, query.cursor),
  }),
];
