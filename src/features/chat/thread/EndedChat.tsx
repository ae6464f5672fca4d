import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';

/** The same words for every cause, so that a block cannot be told from an unmatch. */
export function EndedChat() {
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <EmptyState
        icon="lock-closed"
        title="This chat has closed"
        message="It isn't available any more."
        action={{
          label: 'See your chats',
          onPress: () => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true }),
        }}
      />
    </ScrollBody>
  );
}
