import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { deleteEventDraft, getEventDraft } from './eventDraftStore';

/** Asks what to do with an edited draft when the member leaves the screen. */
export function DraftExitDialog({ draftKey, isEdited }: { draftKey: string; isEdited: boolean }) {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction>();
  const closeDialog = () => setExitAction(undefined);

  usePreventRemove(isEdited, ({ data: { action } }) => {
    // Publishing deletes the draft before it leaves the screen.
    if (getEventDraft(draftKey)) setExitAction(action);
    else navigation.dispatch(action);
  });
  if (!exitAction) return null;

  const leaveScreen = () => {
    closeDialog();
    navigation.dispatch(exitAction);
  };
  const discardDraft = () => {
    deleteEventDraft(draftKey);
    leaveScreen();
  };

  return (
    <Dialog title="Save your draft?" message="It will be here the next time you create an event." onClose={closeDialog}>
      <Button label="Save draft" onPress={leaveScreen} />
      <Button label="Discard" variant="danger" onPress={discardDraft} />
      <Button label="Keep editing" variant="plain" onPress={closeDialog} />
    </Dialog>
  );
}
