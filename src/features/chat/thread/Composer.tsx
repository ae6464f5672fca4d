import type { ThreadDetail } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { TextInput } from '@/components/form/TextInput';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import { useProposalFlowContext } from '@/features/proposals/useProposalFlow';
import { joinDetails } from '@/lib/text';
import { RoundButton } from './RoundButton';
import { useComposer } from './useComposer';

const MAX_INPUT_HEIGHT = 128;

function ProposalButton({ hasPendingProposal }: { hasPendingProposal: boolean }) {
  const { openStep } = useProposalFlowContext();
  return (
    <RoundButton
      icon="calendar"
      variant="soft"
      label={hasPendingProposal ? 'View the open suggestion' : 'Suggest a meetup'}
      badgeCount={hasPendingProposal ? 1 : 0}
      onPress={() => openStep(hasPendingProposal ? 'review' : 'form')}
    />
  );
}

export function Composer({ thread }: { thread: ThreadDetail }) {
  const styles = useStyles();
  const { draft, counter, isTooLong, canSend, changeDraft, sendDraft } = useComposer(thread.id);
  const lengthError = isTooLong ? 'Too long to send' : undefined;
  useAnnouncement(lengthError);

  return (
    <ActionBar>
      {counter !== undefined && (
        <Text variant="caption" color={isTooLong ? 'dangerText' : 'textSecondary'} align="right">
          {joinDetails(lengthError, counter)}
        </Text>
      )}
      <Row gap="xs" align="flex-end">
        {thread.kind === 'match' && <ProposalButton hasPendingProposal={thread.pendingProposal !== null} />}
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          value={draft}
          onChangeText={changeDraft}
          style={[styles.input, isTooLong && styles.invalid]}
        />
        <RoundButton icon="arrow-up" label="Send" variant="primary" isDisabled={!canSend} onPress={sendDraft} />
      </Row>
    </ActionBar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.xl,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { borderColor: colors.dangerText },
}));
