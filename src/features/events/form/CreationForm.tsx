import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { EventDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { confirmAction } from '@/components/ConfirmationHost';
import { Notice } from '@/components/Notice';
import { TextButton } from '@/components/TextButton';
import { InsufficientCoinsSheet } from '@/features/wallet/InsufficientCoinsSheet';
import { DraftExitDialog } from './DraftExitDialog';
import { deleteEventDraft } from './eventDraftStore';
import { EventForm } from './EventForm';
import { useEventCreation, type EventTemplate } from './useEventCreation';

/** `onRestart` must remount the form, which then starts without a draft and with a new event id. */
function DraftForm({ onRestart, ...template }: EventTemplate & { onRestart: () => void }) {
  const navigation = useNavigation();
  const { costs } = useRules();
  const { form, mutation, submitForm, draftKey, isRestored } = useEventCreation(template);

  function openPublishedEvent({ id }: EventDetail) {
    navigation.dispatch(StackActions.replace('EventDetail', { eventId: id, isJustPublished: true }));
  }

  async function confirmRestart() {
    const isConfirmed = await confirmAction({
      title: 'Discard this draft?',
      message: "You'll start again with a fresh form.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteEventDraft(draftKey);
    onRestart();
  }

  const restartButton = <TextButton label="Start over" onPress={() => void confirmRestart()} />;
  return (
    <>
      <EventForm
        form={form}
        notice={
          isRestored && <Notice icon="document-text" tone="muted" title="Your saved draft" trailing={restartButton} />
        }
        submitButton={{
          label: 'Publish for',
          coinAmount: costs.create_event,
          isLoading: mutation.isPending,
          onPress: () => submitForm(openPublishedEvent),
        }}
      />
      <InsufficientCoinsSheet error={mutation.error} onClose={mutation.reset} actionLabel="Publishing" />
      <DraftExitDialog draftKey={draftKey} isEdited={form.formState.isDirty} />
    </>
  );
}

export function CreationForm(template: EventTemplate) {
  const [restartCount, setRestartCount] = useState(0);
  return <DraftForm key={restartCount} {...template} onRestart={() => setRestartCount(restartCount + 1)} />;
}
