import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { attendanceRoutes } from './attendance.routes.ts';
import { eventErrors } from './event.errors.ts';
import { eventUpdateEvent } from './event.events.ts';
import { eventModel } from './event.model.ts';
import { eventRoutes } from './event.routes.ts';
import { finishEvents } from './event.service.ts';
import { eventAttendeeModel } from './eventAttendee.model.ts';
import { eventListRoutes } from './eventList.routes.ts';
import { invitationRoutes } from './invitation.routes.ts';

export const eventsModule: Module = {
  models: [eventModel, eventAttendeeModel],
  routes: [...eventRoutes, ...eventListRoutes, ...attendanceRoutes, ...invitationRoutes],
  errors: eventErrors,
  serverEvents: [eventUpdateEvent],
  jobs: [defineScheduledJob('finish_events', '*/5 * * * *', finishEvents)],
};
