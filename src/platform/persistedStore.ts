import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { KeyValueStorage } from './services';

interface PersistedStoreOptions<State> {
  /** Part of the stored format: a released key and its shape need a migration to change. */
  storageKey: string;
  /** Sign-out resets `member` stores and keeps `device` stores. */
  scope: 'member' | 'device';
  initialState: State;
  /** The part that survives a restart, all of it by default. */
  selectStoredState?: (state: State) => Partial<State>;
}

const STORE_FORMAT_VERSION = 1;

const registeredStores: { scope: string; hydrate: () => Promise<void> | void; reset: () => void }[] = [];
let activeStorage: KeyValueStorage | undefined;

/** Stores are created at import, before an entry point has supplied the storage. */
const deferredStorage = {
  getItem: (key: string) => activeStorage?.getItem(key) ?? null,
  setItem: (key: string, value: string) => activeStorage?.setItem(key, value),
  removeItem: (key: string) => activeStorage?.removeItem(key),
};

/** A zustand store of JSON state that survives a restart. It is hydrated before the first screen renders. */
export function createPersistedStore<State extends object>({
  storageKey,
  scope,
  initialState,
  selectStoredState = (state) => state,
}: PersistedStoreOptions<State>) {
  const useStore = create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: STORE_FORMAT_VERSION,
      storage: createJSONStorage(() => deferredStorage),
      partialize: selectStoredState,
      skipHydration: true,
      merge: (storedState) => ({ ...initialState, ...(storedState as Partial<State> | undefined) }),
    }),
  );
  registeredStores.push({
    scope,
    hydrate: useStore.persist.rehydrate,
    reset: () => void useStore.setState(initialState, true),
  });
  return useStore;
}

export async function hydrateStores(storage: KeyValueStorage): Promise<void> {
  activeStorage = storage;
  await Promise.all(registeredStores.map(async (store) => store.hydrate()));
}

export function resetMemberStores(): void {
  for (const store of registeredStores) if (store.scope === 'member') store.reset();
}
