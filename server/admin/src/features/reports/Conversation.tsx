import { Box, Group, Stack, Text } from '@mantine/core';
import { removeReportedMessage, type ReportDetail, type SnapshotMessage } from '../../api/generated';
import { ActionDialog } from '../../components/ActionDialog.tsx';
import { DialogButton } from '../../components/DialogButton.tsx';
import { SectionCard } from '../../components/Section.tsx';
import { Tag } from '../../components/Tag.tsx';
import { UserText } from '../../components/UserText.tsx';
import { getColor } from '../../design/colors.ts';
import { formatDateTime } from '../../lib/dates.ts';
import { joinDetails } from '../../lib/text.ts';

interface MessageProps {
  report: ReportDetail;
  message: SnapshotMessage;
}

function MessageBubble({ report, message }: MessageProps) {
  return (
    <Box px="sm" py={10} bdrs="lg" bg={getColor(message.id === report.targetId ? 'danger-surface' : 'neutral-surface')}>
      <UserText>{message.body}</UserText>
    </Box>
  );
}

function RemoveMessageButton({ report, message }: MessageProps) {
  if (!report.removableMessageIds.includes(message.id)) return <Tag label="Removed" />;
  return (
    <DialogButton label="Remove" aria-label="Remove message" variant="subtle" size="xs" flex="none">
      <ActionDialog
        title="Remove this message?"
        description="Everyone in the chat sees that a message was removed. The report keeps its copy."
        submitLabel="Remove message"
        successMessage="Message removed"
        onSubmit={() => removeReportedMessage({ path: { id: report.id, messageId: message.id } })}
      >
        <MessageBubble report={report} message={message} />
      </ActionDialog>
    </DialogButton>
  );
}

function Message({ report, message }: MessageProps) {
  const isByReported = message.author === 'reported';
  const isTarget = message.id === report.targetId;
  return (
    <Stack gap={4} align={isByReported ? 'start' : 'end'} pl={isByReported ? 0 : 'xl'}>
      <Text size="xs" c={isTarget ? getColor('danger-text') : 'dimmed'} fw={isTarget ? 700 : undefined}>
        {joinDetails(
          report[message.author].firstName,
          formatDateTime(message.createdAt),
          isTarget && 'Reported message',
        )}
      </Text>
      <Group gap="xs" wrap="nowrap">
        <MessageBubble report={report} message={message} />
        {isByReported && <RemoveMessageButton report={report} message={message} />}
      </Group>
    </Stack>
  );
}

export function Conversation({ report, messages }: { report: ReportDetail; messages: SnapshotMessage[] }) {
  return (
    <SectionCard title="Conversation when reported">
      {messages.map((message) => (
        <Message key={message.id} report={report} message={message} />
      ))}
    </SectionCard>
  );
}
