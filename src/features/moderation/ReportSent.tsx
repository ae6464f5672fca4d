import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useDisclosure } from '@/components/useDisclosure';
import { BlockDialog } from './BlockDialog';
import type { BlockTarget } from './moderationQueries';

const TITLE = 'Thanks for telling us';

export function ReportSent({ blockTarget }: { blockTarget: BlockTarget | undefined }) {
  const navigation = useNavigation();
  const blockDialog = useDisclosure();
  useAnnouncement(TITLE);

  function leaveAfterBlock() {
    // Except for the list of ended matches, the previous screen shows the blocked member.
    if (blockTarget?.targetType === 'match') navigation.goBack();
    else navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <>
      <ScrollBody>
        <EmptyState
          isCompact
          icon="shield-checkmark"
          title={TITLE}
          message="A moderator will review your report. We never tell anyone who reported them."
        />
      </ScrollBody>
      <ActionBar note={blockTarget && 'Want to block them too?'}>
        {blockTarget && (
          <Button
            label={`Block ${blockTarget.firstName ?? 'this person'}`}
            icon="ban-outline"
            variant="danger"
            onPress={blockDialog.open}
          />
        )}
        <Button label="Done" variant={blockTarget ? 'secondary' : 'primary'} onPress={() => navigation.goBack()} />
      </ActionBar>
      {blockTarget && blockDialog.isOpen && (
        <BlockDialog target={blockTarget} onClose={blockDialog.close} onBlocked={leaveAfterBlock} />
      )}
    </>
  );
}
