import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { ApiError, hasErrorCode, type ApiErrorCode } from '@/api/apiError';
import { getData } from '@/api/client';
import { getErrorMessage } from '@/api/errorMessages';
import { updateEvent, type EventDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { showErrorToast } from '@/components/ToastHost';
import { EVENT_ERROR_MESSAGES } from '../eventErrorMessages';
import { PARTICIPATION_OPERATIONS } from '../eventMutations';
import { createEventFormSchema } from './eventFormSchema';
import { getEventChanges, type EventFormValues } from './eventFormValues';

const FIELD_BY_ERROR_CODE: Partial<Record<ApiErrorCode, keyof EventFormValues>> = {
  invalid_media_key: 'cover',
  not_found: 'place',
  event_ends_after_adult_age: 'endTime',
  event_start_out_of_range: 'startTime',
  event_duration_out_of_range: 'endTime',
  capacity_below_attendee_count: 'capacity',
};

interface EventFormOptions {
  defaultValues: EventFormValues;
  /** The event being edited. */
  event?: EventDetail;
  saveEvent: (values: EventFormValues) => Promise<EventDetail>;
}

export async function saveEventChanges(event: EventDetail, values: EventFormValues): Promise<EventDetail> {
  const body = getEventChanges(event, values);
  return Object.keys(body).length === 0 ? event : getData(updateEvent({ path: { id: event.id }, body }));
}

/** Validates and saves an event. The caller shows an `insufficient_coins` error. */
export function useEventForm({ defaultValues, event, saveEvent }: EventFormOptions) {
  const { limits } = useRules();
  const form = useForm<EventFormValues>({ defaultValues, resolver: yupResolver(createEventFormSchema(limits, event)) });

  const mutation = useMutation({
    mutationFn: saveEvent,
    onError(error) {
      const message = getErrorMessage(error, EVENT_ERROR_MESSAGES);
      const field = error instanceof ApiError ? FIELD_BY_ERROR_CODE[error.code] : undefined;
      if (field) form.setError(field, { message });
      else if (!hasErrorCode(error, 'insufficient_coins')) showErrorToast(message);
    },
    meta: { invalidates: PARTICIPATION_OPERATIONS, handlesError: true },
  });

  function submitForm(onSuccess: (event: EventDetail) => void) {
    void form.handleSubmit((values) => mutation.mutate(values, { onSuccess }))();
  }

  return { form, mutation, submitForm };
}
