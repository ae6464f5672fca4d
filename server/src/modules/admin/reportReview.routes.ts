import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { moderatorGuard } from '../staff/staff.guards.ts';
import { cancelReportedEvent, closeReport, removeReportedMessage } from './moderation.service.ts';
import { selectQueueCounts } from './reportReview.queries.ts';
import {
  queueCountsSchema,
  reportClosingSchema,
  reportDetailSchema,
  reportMessageParamsSchema,
  reportPageSchema,
  reportQuerySchema,
} from './reportReview.schemas.ts';
import { getReportDetail, listReports } from './reportReview.service.ts';

export const reportReviewRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/api/queue-counts',
    operationId: 'getQueueCounts',
    summary: 'Count open reports and pending suggestions',
    guard: moderatorGuard,
    response: queueCountsSchema,
    handler: ({ context }) => selectQueueCounts(context),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/reports',
    operationId: 'listReports',
    summary: 'List open reports oldest first, or resolved ones newest first',
    guard: moderatorGuard,
    query: reportQuerySchema,
    response: reportPageSchema,
    handler: ({ context, query }) => listReports(context, { status: query.status }, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/members/:id/reports',
    operationId: 'listMemberReports',
    summary: 'List the reports about a member, their events and their messages, newest first',
    guard: moderatorGuard,
    params: idParamsSchema,
    query: timeCursorQuerySchema,
    response: reportPageSchema,
    handler: ({ context, params, query }) => listReports(context, { reportedId: params.id }, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/api/reports/:id',
    operationId: 'getReport',
    summary: 'Get a report with its snapshot and allowed actions',
    guard: moderatorGuard,
    params: idParamsSchema,
    response: reportDetailSchema,
    handler: ({ context, params }) => getReportDetail(context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/reports/:id/close',
    operationId: 'closeReport',
    summary: 'Dismiss an open report, or mark it as already handled',
    guard: moderatorGuard,
    params: idParamsSchema,
    body: reportClosingSchema,
    handler: ({ context, staffId, params, body }) => closeReport(context, staffId, params.id, body.status),
  }),
  defineRoute({
    method: 'delete',
    path: '/admin/api/reports/:id/messages/:messageId',
    operationId: 'removeReportedMessage',
    summary: "Remove one of the reported member's messages in the snapshot",
    guard: moderatorGuard,
    params: reportMessageParamsSchema,
    handler: ({ context, staffId, params }) => removeReportedMessage(context, staffId, params.id, params.messageId),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/api/reports/:id/cancel-event',
    operationId: 'cancelReportedEvent',
    summary: 'Cancel the reported event and refund its attendees',
    guard: moderatorGuard,
    params: idParamsSchema,
    handler: ({ context, staffId, params }) => cancelReportedEvent(context, staffId, params.id),
  }),
];
