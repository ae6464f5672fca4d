import { useWindowEvent } from '@mantine/hooks';
import { useState } from 'react';
import { useBlocker } from 'react-router';

/** Asks before unsaved input is lost to the back button, a reload or a call of `openPrompt`. */
export function useDiscardPrompt(hasUnsavedInput: boolean, onDiscard: () => void) {
  const [isRequested, setIsRequested] = useState(false);
  const blocker = useBlocker(hasUnsavedInput);

  useWindowEvent('beforeunload', (event) => {
    if (hasUnsavedInput) event.preventDefault();
  });

  return {
    isOpen: isRequested || blocker.state === 'blocked',
    openPrompt: () => setIsRequested(true),
    keepInput: () => {
      setIsRequested(false);
      blocker.reset?.();
    },
    discardInput: () => {
      blocker.proceed?.();
      onDiscard();
    },
  };
}
