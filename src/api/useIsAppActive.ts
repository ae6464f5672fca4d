import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToAppState = (onChange: () => void) => focusManager.subscribe(onChange);

/** Whether the app is in the foreground. */
export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => focusManager.isFocused());
}
