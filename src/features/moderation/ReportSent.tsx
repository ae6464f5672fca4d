import { useNavigation } from '@react-navigation/native';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useDisclosure } from '@/components/useDisclosure';
import { BlockDialog } from './BlockDialog';
import type { BlockTarget } from './moderationQueries';

const MESSAGE = "Thanks for telling us. Here's what happens next.";

export function ReportSent({ blockTarget }: { blockTarget: BlockTarget | undefined }) {
  const navigation = useNavigation();
  const blockDialog = useDisclosure();
  useAnnouncement(MESSAGE);

  function leaveAfterBlock() {
    // Except for the list of ended matches, the previous screen shows the blocked member.
    if (blockTarget?.targetType === 'match') navigation.goBack();
    else navigation.navigate('Tabs', undefined, { pop: true });
  }

  return (
    <>
      <ScrollBody>
        <Text color="textSecondary">{MESSAGE}</Text>
        <Card>
          <ListRow
            leading={<IconTile icon="shield-checkmark" tone="success" />}
            title="A moderator will review it"
            subtitle="They can remove content or suspend people."
          />
          <ListRow
            leading={<IconTile icon="lock-closed" tone="success" />}
            title="It stays confidential"
            subtitle="We never tell anyone who reported them."
          />
        </Card>
        <Card>
          <ListRow
            leading={<IconTile icon="bulb" tone="accent" />}
            title="Safety tips"
            subtitle="For before, during and after a meetup"
            onPress={() => navigation.navigate('SafetyTips')}
          />
        </Card>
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
