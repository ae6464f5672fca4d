import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { moderatorGuard } from './staff.guards.ts';
import {
  staffAccessSchema,
  staffAccountSchema,
  staffCreationSchema,
  staffPageSchema,
  staffQuerySchema,
} from './staff.schemas.ts';
import { addStaff, listStaff, removeStaff, updateStaff } from './staff.service.ts';

export const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/staff',
    operationId: 'listStaff',
    summary: 'List moderators and venue partners',
    guard: moderatorGuard,
    query: staffQuerySchema,
    response: staffPageSchema,
    handler: ({ context, query }) => listStaff(context, query.cursor),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/staff',
    operationId: 'addStaff',
    summary: 'Give an email address access to the console',
    guard: moderatorGuard,
    body: staffCreationSchema,
    response: staffAccountSchema,
    status: 201,
    handler: ({ context, staffId, body }) => addStaff(context, staffId, body),
  }),
  defineRoute({
    method: 'put',
    path: '/admin/api/staff/:id',
    operationId: 'updateStaff',
    summary: "Change a staff member's role and places",
    guard: moderatorGuard,
    params: idParamsSchema,
    body: staffAccessSchema,
    handler: ({ context, staffId, params, body }) => updateStaff(context, staffId, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/api/staff/:id',
    operationId: 'removeStaff',
    summary: "End a staff member's access at once",
    guard: moderatorGuard,
    params: idParamsSchema,
    handler: ({ context, staffId, params }) => removeStaff(context, staffId, params.id),
  }),
];
