import { createPersistedStore } from '@/platform/persistedStore';

const useDraftStore = createPersistedStore<Partial<Record<string, string>>>({
  storageKey: 'chatDrafts',
  scope: 'member',
  initialState: {},
});

export function useDraft(threadId: string): string {
  return useDraftStore((draftByThreadId) => draftByThreadId[threadId] ?? '');
}

export function saveDraft(threadId: string, text: string): void {
  // JSON omits `undefined`, so an empty draft takes no storage.
  useDraftStore.setState({ [threadId]: text || undefined });
}
