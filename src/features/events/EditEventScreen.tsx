import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { EventDetail } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { useDiscardConfirmation } from '@/components/form/useDiscardConfirmation';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { showToast } from '@/components/ToastHost';
import { useEvent } from './eventQueries';
import { EventForm, EventFormSkeleton } from './form/EventForm';
import { convertEventToValues } from './form/eventFormValues';
import { saveEventChanges, useEventForm } from './form/useEventForm';

const LOCKED_TERMS_TEXT = {
  title: 'People have joined',
  subtitle: "They're told if the time or place moves. For another day, city or bill, cancel and host again.",
};
const LOCKED_SCHEDULE_TEXT = { title: 'The event is under way', subtitle: "Its time and place can't change any more." };

function EditForm({ event }: { event: EventDetail }) {
  const navigation = useNavigation();
  const [defaultValues] = useState(() => convertEventToValues(event));
  const { form, mutation, submitForm } = useEventForm({
    defaultValues,
    event,
    saveEvent: (values) => saveEventChanges(event, values),
  });
  const { allowLeaving } = useDiscardConfirmation(form.formState.isDirty);
  const { canChangeTerms, canReschedule } = event.actions;
  const lockText = canReschedule ? LOCKED_TERMS_TEXT : LOCKED_SCHEDULE_TEXT;

  function finishEditing() {
    showToast('Event updated');
    allowLeaving();
    navigation.goBack();
  }

  return (
    <EventForm
      form={form}
      event={event}
      notice={!canChangeTerms && <Notice icon="lock-closed" tone="muted" {...lockText} />}
      submitButton={{ label: 'Save changes', isLoading: mutation.isPending, onPress: () => submitForm(finishEditing) }}
    />
  );
}

export function EditEventScreen({ route }: StaticScreenProps<{ eventId: string }>) {
  const query = useEvent(route.params.eventId);
  return (
    <Screen>
      <ScreenHeader title="Edit event" backIcon="close" />
      <QueryView query={query} skeleton={<EventFormSkeleton />}>
        {(event) =>
          event.actions.canEdit ? (
            <EditForm event={event} />
          ) : (
            <EmptyState
              icon="lock-closed"
              title="This event can't be edited"
              message="Only the host can edit an event, and only until it ends."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
