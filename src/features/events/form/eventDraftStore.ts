import { createPersistedStore } from '@/platform/persistedStore';
import type { EventFormValues } from './eventFormValues';

interface EventDraft {
  /** The id of the future event. A retried publish sends it again, so that it is charged once. */
  id: string;
  values: EventFormValues;
}

/** A repeat of a past event uses that event's id as its key, so that it replaces no other draft. */
export const NEW_EVENT_DRAFT_KEY = 'new';

const useEventDrafts = createPersistedStore<Partial<Record<string, EventDraft>>>({
  storageKey: 'eventDrafts',
  scope: 'member',
  initialState: {},
});

export function getEventDraft(draftKey: string): EventDraft | undefined {
  return useEventDrafts.getState()[draftKey];
}

export function saveEventDraft(draftKey: string, draft: EventDraft): void {
  useEventDrafts.setState({ [draftKey]: draft });
}

export function deleteEventDraft(draftKey: string): void {
  useEventDrafts.setState({ [draftKey]: undefined });
}
