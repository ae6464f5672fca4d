import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const stores: Zustand.StoreApi<unknown>[] = [];

function createTrackedStore(initializer: Zustand.StateCreator<unknown>) {
  const store = zustand.create(initializer);
  stores.push(store);
  return store;
}

export const { createStore, useStore } = zustand;

/** zustand's `create`, in its direct and curried forms, with each store recorded for `resetStores`. */
export function create(initializer?: Zustand.StateCreator<unknown>) {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

export function resetStores(): void {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
