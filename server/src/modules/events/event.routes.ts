import { defineRoute } from '../../http/route.ts';
import { idParamsSchema, originQuerySchema } from '../../lib/schemas.ts';
import { memberGuard } from '../auth/auth.guards.ts';
import { cancelOwnEvent } from './cancellation.service.ts';
import { updateEvent } from './editing.service.ts';
import { eventChangesSchema, eventCreationSchema, eventDetailSchema } from './event.schemas.ts';
import { getEventDetail } from './event.service.ts';
import { publishEvent } from './publishing.service.ts';

/** A route that answers with the event. Writes take the origin too, so that a response can replace a cached read. */
export const eventDetailContract = { guard: memberGuard, query: originQuerySchema, response: eventDetailSchema };

export const eventRoutes = [
  defineRoute({
    ...eventDetailContract,
    method: 'post',
    path: '/events',
    operationId: 'createEvent',
    summary: 'Publish an event, for coins',
    body: eventCreationSchema,
    status: 201,
    async handler({ context, accountId, viewer, query, body }) {
      await publishEvent(context, { accountId, viewer }, body);
      return getEventDetail(context, viewer, body.id, query);
    },
  }),
  defineRoute({
    ...eventDetailContract,
    method: 'get',
    path: '/events/:id',
    operationId: 'getEvent',
    summary: "Get an event with its attendees and the caller's allowed actions",
    params: idParamsSchema,
    handler: ({ context, viewer, params, query }) => getEventDetail(context, viewer, params.id, query),
  }),
  defineRoute({
    ...eventDetailContract,
    method: 'patch',
    path: '/events/:id',
    operationId: 'updateEvent',
    summary: 'Edit an event as its host',
    params: idParamsSchema,
    body: eventChangesSchema,
    async handler({ context, accountId, viewer, params, query, body }) {
      await updateEvent(context, { accountId, viewer }, params.id, body);
      return getEventDetail(context, viewer, params.id, query);
    },
  }),
  defineRoute({
    ...eventDetailContract,
    method: 'post',
    path: '/events/:id/cancel',
    operationId: 'cancelEvent',
    summary: 'Cancel an event as its host, with refunds',
    params: idParamsSchema,
    async handler({ context, viewer, params, query }) {
      await cancelOwnEvent(context, viewer.id, params.id);
      return getEventDetail(context, viewer, params.id, query);
    },
  }),
];
