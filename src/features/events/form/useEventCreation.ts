import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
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
  const isPublished = useRef(false);

  async function publishEvent(values: EventFormValues) {
    saveEventDraft(draftKey, { id, values });
    const createdEvent = await getData(createEvent({ body: { ...convertValuesToFields(values), id } }));
    // After a lost response, the server answers with the first attempt's event, which lacks the edits made since.
    const event = await saveEventChanges(createdEvent, values);
    isPublished.current = true;
    deleteEventDraft(draftKey);
    return event;
  }

  const eventForm = useEventForm({ defaultValues, saveEvent: publishEvent });

  const { subscribe } = eventForm.form;
  useEffect(() => {
    let previousJson = JSON.stringify(defaultValues);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        // The form also notifies without a change, which must not create a draft or restore a deleted one.
        const json = JSON.stringify(values);
        if (json !== previousJson && !isPublished.current) saveEventDraft(draftKey, { id, values });
        previousJson = json;
      },
    });
  }, [subscribe, draftKey, id, defaultValues]);

  return { ...eventForm, draftKey, isRestored };
}
