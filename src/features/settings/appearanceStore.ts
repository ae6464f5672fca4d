import type { AppearanceMode } from '@/design/theme';
import { createPersistedStore } from '@/platform/persistedStore';

export const useAppearanceStore = createPersistedStore<{ mode: AppearanceMode }>({
  storageKey: 'appearance',
  scope: 'device',
  initialState: { mode: 'system' },
});
