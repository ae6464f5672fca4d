import { create } from 'zustand';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

const usePendingConfirmation = create<PendingConfirmation | null>(() => null);

/** Asks in the app's own dialog, and resolves to the member's answer. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  usePendingConfirmation.getState()?.resolve(false);
  return new Promise((resolve) => usePendingConfirmation.setState({ ...confirmation, resolve }, true));
}

export function ConfirmationHost() {
  const confirmation = usePendingConfirmation();
  if (!confirmation) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, resolve } = confirmation;

  function submitAnswer(isConfirmed: boolean) {
    usePendingConfirmation.setState(null, true);
    resolve(isConfirmed);
  }

  return (
    <Dialog title={title} message={message} onClose={() => submitAnswer(false)}>
      <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={() => submitAnswer(true)} />
      <Button label={cancelLabel} variant="plain" onPress={() => submitAnswer(false)} />
    </Dialog>
  );
}
