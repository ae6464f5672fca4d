import { Button, type ButtonProps } from '@mantine/core';
import { useRef, useState, type ReactNode } from 'react';
import { CloseDialogContext } from './ActionDialog.tsx';

interface DialogButtonProps extends Omit<ButtonProps, 'children'> {
  label: string;
  'aria-label'?: string;
  /** Renders an `ActionDialog`. It is mounted only while open, so its form always starts from current values. */
  children: ReactNode;
}

export function DialogButton({ label, children, ...buttonProps }: DialogButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const buttonRef = useRef<HTMLButtonElement>(null);

  function closeDialog() {
    setIsOpen(false);
    buttonRef.current?.focus();
  }

  return (
    <>
      <Button ref={buttonRef} aria-haspopup="dialog" onClick={() => setIsOpen(true)} {...buttonProps}>
        {label}
      </Button>
      {isOpen && <CloseDialogContext value={closeDialog}>{children}</CloseDialogContext>}
    </>
  );
}
