import { useNavigation } from '@react-navigation/native';
import type { EventDetail } from '@/api/generated';
import { ActionBar } from '@/components/ActionBar';
import { Button, type ButtonProps } from '@/components/Button';
import { ButtonPair } from '@/components/ButtonPair';

interface ParticipantBarProps {
  event: EventDetail;
  threadId: string;
  onInvite: () => void;
}

/** The action bar of the host and of attendees. */
export function ParticipantBar({ event, threadId, onInvite }: ParticipantBarProps) {
  const navigation = useNavigation();

  function getHostButton(): ButtonProps | undefined {
    if (event.actions.canInvite) return { label: 'Invite', icon: 'person-add', onPress: onInvite };
    if (!event.actions.canHostAgain) return undefined;
    return { label: 'Host again', onPress: () => navigation.navigate('CreateEvent', { sourceEventId: event.id }) };
  }

  const hostButton = getHostButton();
  const chatButton: ButtonProps = {
    label: 'Group chat',
    icon: 'chatbubbles',
    onPress: () => navigation.navigate('Chat', { threadId }, { pop: true }),
  };
  return (
    <ActionBar>
      {hostButton ? <ButtonPair secondary={chatButton} primary={hostButton} /> : <Button {...chatButton} />}
    </ActionBar>
  );
}
