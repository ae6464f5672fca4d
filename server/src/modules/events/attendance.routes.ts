import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { joinEvent, leaveEvent, removeAttendee, withdrawPendingAttendance } from './attendance.service.ts';
import { eventDetailContract } from './event.routes.ts';
import { attendeeParamsSchema } from './event.schemas.ts';
import { getEventDetail } from './event.service.ts';
import { joinWaitlist } from './waitlist.service.ts';

export const attendanceRoutes = [
  defineRoute({
    ...eventDetailContract,
    method: 'post',
    path: '/events/:id/join',
    operationId: 'joinEvent',
    summary: 'Join an event, for coins',
    params: idParamsSchema,
    async handler({ context, viewer, params, query }) {
      await joinEvent(context, viewer, params.id);
      return getEventDetail(context, viewer, params.id, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/:id/leave',
    operationId: 'leaveEvent',
    summary: 'Leave an event without a refund; the caller may no longer find it afterwards',
    guard: memberGuard,
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => leaveEvent(context, viewer.id, params.id),
  }),
  defineRoute({
    ...eventDetailContract,
    method: 'post',
    path: '/events/:id/waitlist',
    operationId: 'joinEventWaitlist',
    summary: 'Join the waitlist of a full event',
    params: idParamsSchema,
    async handler({ context, viewer, params, query }) {
      await joinWaitlist(context, viewer, params.id);
      return getEventDetail(context, viewer, params.id, query);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/events/:id/waitlist',
    operationId: 'leaveEventWaitlist',
    summary: "Leave an event's waitlist",
    guard: memberGuard,
    params: idParamsSchema,
    handler: ({ context, viewer, params }) => withdrawPendingAttendance(context, viewer.id, params.id, 'waitlisted'),
  }),
  defineRoute({
    ...eventDetailContract,
    method: 'delete',
    path: '/events/:id/attendees/:profileId',
    operationId: 'removeEventAttendee',
    summary: 'Remove and refund an attendee as the host',
    params: attendeeParamsSchema,
    async handler({ context, viewer, params, query }) {
      await removeAttendee(context, viewer.id, params.id, params.profileId);
      return getEventDetail(context, viewer, params.id, query);
    },
  }),
];
