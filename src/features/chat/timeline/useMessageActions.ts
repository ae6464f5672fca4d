import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ProfileSummary } from '@/api/generated';
import type { MenuItem } from '@/components/MenuSheet';
import { showToast } from '@/components/ToastHost';

export interface ReceivedMessage {
  id: string;
  sender: ProfileSummary;
}

/** Copy, and Report for a message from another member. */
export function useMessageActions(text: string, received: ReceivedMessage | undefined): MenuItem[] {
  const navigation = useNavigation();
  const copyAction: MenuItem = {
    icon: 'copy-outline',
    label: 'Copy',
    onPress: () => void setStringAsync(text).then(() => showToast('Message copied')),
  };
  if (!received) return [copyAction];

  const person = { id: received.sender.id, firstName: received.sender.firstName };
  const openReport = () => navigation.navigate('Report', { targetType: 'message', targetId: received.id, person });
  return [copyAction, { icon: 'flag-outline', label: 'Report message', isDestructive: true, onPress: openReport }];
}
