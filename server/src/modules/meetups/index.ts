import { defineScheduledJob } from '../../jobs/job.ts';
import type { Module } from '../module.ts';
import { meetupErrors } from './meetup.errors.ts';
import { meetupUpdateEvent } from './meetup.events.ts';
import { meetupModel } from './meetup.model.ts';
import { meetupRoutes } from './meetup.routes.ts';
import { closeMissedMeetups } from './meetup.service.ts';

export const meetupsModule: Module = {
  models: [meetupModel],
  routes: meetupRoutes,
  errors: meetupErrors,
  serverEvents: [meetupUpdateEvent],
  jobs: [defineScheduledJob('close_missed_meetups', '* * * * *', closeMissedMeetups)],
};
