import { Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createContext, use, type ReactNode, type SubmitEvent } from 'react';
import { ErrorNotice } from './Notice.tsx';
import { showToast } from './showToast.ts';
import { useDiscardPrompt } from './useDiscardPrompt.ts';

export const CloseDialogContext = createContext<() => void>(() => undefined);

interface ActionDialogProps {
  title: string;
  description?: string;
  submitLabel: string;
  successMessage: string;
  onSubmit: () => Promise<unknown>;
  /** The form of the fields in `children`. Without one, the dialog is a confirmation. */
  form?: { isDirty: () => boolean; validate: () => { hasErrors: boolean } };
  width?: number;
  children?: ReactNode;
}

function DiscardPrompt({ onKeep, onDiscard }: { onKeep: () => void; onDiscard: () => void }) {
  return (
    <Group justify="end" gap="xs">
      <Text role="alert" fw={700} mr="auto">
        Discard your changes?
      </Text>
      <Button autoFocus variant="default" onClick={onKeep}>
        Keep editing
      </Button>
      <Button variant="light" onClick={onDiscard}>
        Discard
      </Button>
    </Group>
  );
}

/** Sends one request. It closes on success, and otherwise stays open with the error and the input. */
export function ActionDialog(props: ActionDialogProps) {
  const { title, description, submitLabel, successMessage, onSubmit, form, width = 520, children } = props;
  const closeDialog = use(CloseDialogContext);
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: onSubmit,
    onSuccess() {
      showToast(successMessage);
      closeDialog();
    },
  });
  const hasUnsavedInput = (form?.isDirty() ?? false) && !mutation.isPending;
  const discardPrompt = useDiscardPrompt(hasUnsavedInput, cancelAction);

  function cancelAction() {
    // A refusal usually means that the page behind the dialog is out of date.
    if (mutation.isError) void queryClient.invalidateQueries();
    closeDialog();
  }

  function requestClose() {
    if (hasUnsavedInput) discardPrompt.openPrompt();
    else if (!mutation.isPending) cancelAction();
  }

  function handleSubmit(event: SubmitEvent) {
    event.preventDefault();
    if (!mutation.isPending && !form?.validate().hasErrors) mutation.mutate();
  }

  return (
    <Modal opened title={title} size={width} onClose={requestClose}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack gap="md">
          {description && <Text c="dimmed">{description}</Text>}
          {children}
          <ErrorNotice error={mutation.error} />
          {discardPrompt.isOpen ? (
            <DiscardPrompt onKeep={discardPrompt.keepInput} onDiscard={discardPrompt.discardInput} />
          ) : (
            <Group justify="end" gap="xs">
              <Button variant="default" onClick={requestClose}>
                {form ? 'Cancel' : 'Not now'}
              </Button>
              <Button type="submit" loading={mutation.isPending}>
                {submitLabel}
              </Button>
            </Group>
          )}
        </Stack>
      </form>
    </Modal>
  );
}
