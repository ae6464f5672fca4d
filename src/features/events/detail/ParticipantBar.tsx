import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { EventDetail } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/layout';

interface ParticipantBarProps {
  event: EventDetail;
  threadId: string;
  onInvite: () => void;
}

/** The action bar of the host and of attendees. */
export function ParticipantBar({ event, threadId, onInvite }: ParticipantBarProps) {
  const navigation = useNavigation();

  function getHostAction(): ButtonProps | undefined {
    if (event.actions.canInvite) return { label: 'Invite', icon: 'person-add', onPress: onInvite };
    if (!event.actions.canHostAgain) return undefined;
    return { label: 'Host again', onPress: () => navigation.navigate('CreateEvent', { sourceEventId: event.id }) };
  }

  const hostAction = getHostAction();
  return (
    <ActionBar>
      <Row gap="xs" isWrapping>
        <Button
          label="Group chat"
          icon="chatbubbles"
          variant={hostAction ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('Chat', { threadId })}
          style={styles.button}
        />
        {hostAction && <Button {...hostAction} style={styles.button} />}
      </Row>
    </ActionBar>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
