import { useIsOnline } from '@/api/useIsOnline';
import { confirmAction } from '@/components/ConfirmationHost';
import { FieldError } from '@/components/form/FieldError';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { TextButton } from '@/components/TextButton';
import { enqueueMessage, removeOutboxMessage, type OutboxMessage } from '../outbox/outboxStore';
import { MessageBubble } from './MessageBubble';

async function confirmDeletion(clientId: string): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete this message?',
    message: "It hasn't been sent, and you can't get it back.",
    confirmLabel: 'Delete message',
    isDestructive: true,
  });
  if (isConfirmed) removeOutboxMessage(clientId);
}

function PendingStatus() {
  return (
    <Row gap="xxs" justify="flex-end">
      <Icon name="time-outline" size={13} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {useIsOnline() ? 'Sending…' : "Sends when you're back online"}
      </Text>
    </Row>
  );
}

/** A pending or failed message. */
export function OutboxBubble({ message: { threadId, clientId, body, failureReason } }: { message: OutboxMessage }) {
  return (
    <>
      <MessageBubble text={body} caption="You, not sent yet" />
      {failureReason === null ? (
        <PendingStatus />
      ) : (
        <Column align="flex-end">
          <FieldError message={`Not sent. ${failureReason}`} />
          <Row gap="md">
            <TextButton label="Delete" onPress={() => void confirmDeletion(clientId)} />
            <TextButton label="Retry" onPress={() => enqueueMessage(threadId, body, clientId)} />
          </Row>
        </Column>
      )}
    </>
  );
}
