import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { getData } from '@/api/client';
import { createEvent, type EventDetail, type OwnProfile, type PlaceSummary } from '@/api/generated';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { deleteEventDraft, getEventDraft, NEW_EVENT_DRAFT_KEY, saveEventDraft } from './eventDraftStore';
import { buildDefaultValues, buildRepeatValues, convertValuesToFields, type EventFormValues } from './eventFormValues';
import { saveEventChanges, useEventForm } from './useEventForm';

export interface EventTemplate {
  /** From "Host here". */
  place?: PlaceSummary;
  /** From "Host again". */
  sourceEvent?: EventDetail;
}

function buildInitialState(draftKey: string, { place, sourceEvent }: EventTemplate, profile: OwnProfile) {
  const draft = getEventDraft(draftKey);
  const values = draft?.values ?? (sourceEvent ? buildRepeatValues(sourceEvent) : buildDefaultValues(profile));
  const intent = profile.intent === 'friends' ? 'friends' : values.intent;
  return {
    id: draft?.id ?? randomUUID(),
    defaultValues: { ...values, intent, place: place ?? values.place },
    isRestored: draft !== undefined,
  };
}

/** The form of a new event. Every change is stored as a draft until the event is published. */
export function useEventCreation(template: EventTemplate) {
  const profile = useOwnProfile();
  const draftKey = template.sourceEvent?.id ?? NEW_EVENT_DRAFT_KEY;
  const [{ id, defaultValues, isRestored }] = useState(() => buildInitialState(draftKey, template, profile));

  async function publishEvent(values: EventFormValues) {
    saveEventDraft(draftKey, { id, values });
    const createdEvent = await getData(createEvent({ body: { ...convertValuesToFields(values), id } }));
    // After a lost response, the server answers with the first attempt's event, which lacks the edits made since.
    const event = await saveEventChanges(createdEvent, values);
    deleteEventDraft(draftKey);
    return event;
  }

  const eventForm = useEventForm({ defaultValues, saveEvent: publishEvent });

  const { subscribe } = eventForm.form;
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => saveEventDraft(draftKey, { id, values }) }),
    [subscribe, draftKey, id],
  );

  return { ...eventForm, draftKey, isRestored };
}
