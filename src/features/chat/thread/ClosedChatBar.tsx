import { useNavigation } from '@react-navigation/native';
import type { ThreadDetail } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { useRemoveChat } from '../threadQueries';

/** Replaces the composer in a chat that can only be read. */
export function ClosedChatBar({ thread }: { thread: ThreadDetail }) {
  const navigation = useNavigation();
  const removal = useRemoveChat(thread.id, () => navigation.goBack());
  const account = thread.kind === 'event' ? "The host's account" : 'This account';
  const cause = thread.sendRefusal === 'event_cancelled' ? 'The event was cancelled' : `${account} was deleted`;

  return (
    <ActionBar note={`${cause}, so this chat is closed.`}>
      {thread.allowedActions.includes('unmatch') && (
        <Button
          label="Remove chat"
          variant="secondary"
          isLoading={removal.isPending}
          onPress={removal.confirmAndMutate}
        />
      )}
    </ActionBar>
  );
}
