import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmAction } from '../ConfirmationHost';

/**
 * Asks before a screen with unsaved changes is left, by a button, a swipe or Android's back button.
 * Call the returned `allowLeaving` after a successful save, before navigating.
 */
export function useDiscardConfirmation(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  async function confirmLeaving() {
    if (isLeavingAllowed.current) return true;
    return confirmAction({
      title: 'Discard your changes?',
      message: "What you've entered here won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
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
