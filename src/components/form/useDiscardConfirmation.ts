import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from '../ConfirmationHost';

export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: 'Discard your changes?',
    message: "What you've entered here won't be saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/**
 * Asks before a screen with unsaved changes is left, by a button, a swipe or Android's back button.
 * Call the returned `allowLeaving` after a successful save, before navigating.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving() {
    return isLeavingAllowed.current || confirmDiscard();
  }

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
