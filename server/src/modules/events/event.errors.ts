import { defineErrors } from '../../http/errors.ts';

export const eventErrors = defineErrors({
  full: 409,
  event_started: 409,
  event_cancelled: 409,
  event_finished: 409,
  event_not_full: 409,
  event_has_checkins: 409,
  event_terms_locked: 409,
  event_id_conflict: 409,
  removed_from_event: 409,
  capacity_below_attendee_count: 409,
  event_start_out_of_range: 422,
  event_duration_out_of_range: 422,
  event_ends_after_adult_age: 422,
});
