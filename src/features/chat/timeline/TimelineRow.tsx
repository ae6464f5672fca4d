import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Message } from '@/api/generated';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { spacing } from '@/design/tokens';
import { ProposalCard } from '@/features/proposals/ProposalCard';
import { formatTime } from '@/lib/dates';
import { formatMessage, getSenderName } from '../chatLabels';
import { CenteredNote } from './CenteredNote';
import { MessageBubble, RemovalMarker } from './MessageBubble';
import { OutboxBubble } from './OutboxBubble';
import { SenderFrame } from './SenderFrame';
import { isDelivered, type TimelineItem } from './timelineItems';

interface TimelineRowProps extends TimelineItem {
  viewerId: string;
  isGroupChat: boolean;
}

type DeliveredMessageProps = Omit<TimelineRowProps, 'message'> & { message: Message };

function MessageContent({ message, viewerId }: { message: Message; viewerId: string }) {
  const { id, sender, proposal, removalReason, createdAt } = message;
  const isOwn = sender?.id === viewerId;
  if (proposal) return <ProposalCard proposal={proposal} style={[styles.proposal, isOwn && styles.ownProposal]} />;

  const text = formatMessage(message, viewerId);
  if (removalReason) return <RemovalMarker text={text} isOwn={isOwn} />;
  return (
    <MessageBubble
      text={text}
      caption={`${getSenderName(message, viewerId)}, ${formatTime(createdAt)}`}
      received={sender && !isOwn ? { id, sender } : undefined}
    />
  );
}

function DeliveredMessage({ message, viewerId, isGroupChat, isGroupStart }: DeliveredMessageProps) {
  if (message.kind === 'system') return <CenteredNote text={formatMessage(message, viewerId)} />;
  const content = <MessageContent message={message} viewerId={viewerId} />;
  if (!isGroupChat || message.sender?.id === viewerId) return content;
  return <SenderFrame sender={isGroupStart ? message.sender : null}>{content}</SenderFrame>;
}

export const TimelineRow = memo(function TimelineRow(props: TimelineRowProps) {
  const { message, separator, isGroupStart, receipt } = props;
  return (
    <Column gap="xxs" style={{ paddingTop: isGroupStart ? spacing.xs : spacing.xxs }}>
      {separator !== undefined && <CenteredNote text={separator} />}
      {isDelivered(message) ? <DeliveredMessage {...props} message={message} /> : <OutboxBubble message={message} />}
      {receipt !== undefined && (
        <Text variant="caption" color="textSecondary" align="right">
          {receipt}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  proposal: { width: '82%', minWidth: 260 },
  ownProposal: { alignSelf: 'flex-end' },
});
