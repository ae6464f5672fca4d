import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { mixed, number, object, string, type ObjectSchema } from 'yup';
import type { Bill, EventDetail, Intent, Photo, PlaceSummary, Rules } from '@/api/generated';
import { countCharacters } from '@/lib/text';
import { createTextSchema } from '@/lib/validation';
import { convertEventToValues, getEventInterval, type EventFormValues, type EventSchedule } from './eventFormValues';

const HOURS_PER_DAY = 24;

/** `event` is the one being edited. Its start stays valid however near it is. */
export function createEventFormSchema(limits: Rules['limits'], event?: EventDetail): ObjectSchema<EventFormValues> {
  const { eventTitleMinLength, eventMinLeadMinutes, eventMaxDaysAhead, eventMinCapacity, eventMaxCapacity } = limits;
  const capacityMessage = `Choose a group of ${eventMinCapacity} to ${eventMaxCapacity} people`;
  const getStartMs = (schedule: EventSchedule) => getEventInterval(schedule).startsAt.getTime();
  const currentStartMs = event && getStartMs(convertEventToValues(event));

  return object({
    cover: mixed<Photo>().nullable().defined(),
    title: createTextSchema(limits.eventTitleMaxLength)
      // Pasted text can hold line breaks and tabs, and a title is one line.
      .transform((title: string) => title.replace(/\s+/g, ' '))
      .test(
        'minLength',
        `Give it a title of at least ${eventTitleMinLength} characters`,
        (title) => countCharacters(title) >= eventTitleMinLength,
      ),
    description: createTextSchema(limits.eventDescriptionMaxLength),
    place: mixed<PlaceSummary>()
      .nullable()
      .defined()
      .test('required', 'Choose where to meet', (place) => place !== null),
    date: string()
      .required()
      .test(
        'maxDaysAhead',
        `Choose a day within the next ${eventMaxDaysAhead} days`,
        (_date, { parent }) =>
          getStartMs(parent as EventSchedule) <= addHours(Date.now(), eventMaxDaysAhead * HOURS_PER_DAY).getTime(),
      ),
    startTime: string()
      .required()
      .test('minLead', `Start at least ${eventMinLeadMinutes} minutes from now`, (_time, { parent }) => {
        const startMs = getStartMs(parent as EventSchedule);
        return startMs === currentStartMs || startMs >= addMinutes(Date.now(), eventMinLeadMinutes).getTime();
      }),
    endTime: string().required(),
    capacity: number().required().min(eventMinCapacity, capacityMessage).max(eventMaxCapacity, capacityMessage),
    intent: string<Intent>().required(),
    bill: string<Bill>().required(),
  });
}
