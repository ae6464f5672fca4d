import { defineErrors } from '../../http/errors.ts';

export const meetupErrors = defineErrors({
  meetup_overlap: 409,
  meetup_cancelled: 409,
  meetup_not_scheduled: 409,
  checkin_too_early: 409,
  checkin_too_late: 409,
  checkin_too_far: 422,
  checkin_inaccurate: 422,
});
