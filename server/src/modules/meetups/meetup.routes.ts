import { timeCursorQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { createCheckin } from './checkin.service.ts';
import { cancelMeetup } from './matchMeetup.service.ts';
import { checkinPositionSchema, meetupDetailSchema, meetupPageSchema } from './meetup.schemas.ts';
import { getMeetup, listUpcomingMeetups } from './meetup.service.ts';

export const meetupRoutes = [
  defineRoute({
    method: 'get',
    path: '/meetups',
    operationId: 'listUpcomingMeetups',
    summary: "List the upcoming meetups of the caller's matches and events, soonest first",
    guard: memberGuard,
    query: timeCursorQuerySchema,
    response: meetupPageSchema,
    handler: ({ context, viewer, query }) => listUpcomingMeetups(context, viewer.id, query.cursor),
  }),
  defineRoute({
    method: 'get',
    path: '/meetups/:id',
    operationId: 'getMeetup',
    summary: 'Get a meetup with its check-ins',
    guard: memberGuard,
    params: idParamsSchema,
    response: meetupDetailSchema,
    handler: ({ context, viewer, params }) => getMeetup(context, viewer.id, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/meetups/:id/checkin',
    operationId: 'createCheckin',
    summary: 'Check in at the place of a meetup',
    guard: memberGuard,
    params: idParamsSchema,
    body: checkinPositionSchema,
    response: meetupDetailSchema,
    handler: ({ context, viewer, params, body }) => createCheckin(context, viewer.id, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/meetups/:id/cancel',
    operationId: 'cancelMeetup',
    summary: "Cancel a match's meetup",
    guard: memberGuard,
    params: idParamsSchema,
    response: meetupDetailSchema,
    handler: ({ context, viewer, params }) => cancelMeetup(context, viewer.id, params.id),
  }),
];
