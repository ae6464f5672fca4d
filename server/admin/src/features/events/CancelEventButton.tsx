import type { ButtonProps } from '@mantine/core';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';

interface CancelEventButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  onSubmit: () => Promise<unknown>;
}

export function CancelEventButton({ onSubmit, ...buttonProps }: CancelEventButtonProps) {
  return (
    <DialogButton label="Cancel event" {...buttonProps}>
      <ActionDialog
        title="Cancel this event?"
        description="Everyone who joined is told and gets their coins back. The host isn't refunded. This can't be undone."
        submitLabel="Cancel event"
        successMessage="Event cancelled"
        onSubmit={onSubmit}
      />
    </DialogButton>
  );
}
