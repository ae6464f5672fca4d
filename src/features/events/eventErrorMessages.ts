import type { ErrorMessages } from '@/api/errorMessages';

export const EVENT_ERROR_MESSAGES: ErrorMessages = {
  full: 'This event is full. Nothing was charged.',
  event_not_full: 'A spot has just opened, so you can join now.',
  event_started: 'This event has already started.',
  event_finished: 'This event has ended.',
  event_cancelled: 'This event was cancelled.',
  event_has_checkins: "Someone has already checked in, so the event can't be moved or cancelled.",
  event_terms_locked: "People have joined, so the day, the city, who it's for and the bill can't change.",
  removed_from_event: "You can't join this event again.",
  capacity_below_attendee_count: ({ attendeeCount }) => `${Number(attendeeCount)} people have already joined.`,
  event_start_out_of_range: ({ eventMinLeadMinutes, eventMaxDaysAhead }) =>
    `Start between ${Number(eventMinLeadMinutes)} minutes and ${Number(eventMaxDaysAhead)} days from now.`,
  event_duration_out_of_range: ({ eventMaxHours }) => `An event can last up to ${Number(eventMaxHours)} hours.`,
  event_ends_after_adult_age: "An event for 17-year-olds has to end before anyone who's going turns 18.",
};
