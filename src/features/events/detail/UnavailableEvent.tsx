import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';

/** The same words for every cause, so that a block cannot be told from the host's deletion or suspension. */
export function UnavailableEvent() {
  const navigation = useNavigation();
  return (
    <Screen>
      <ScreenHeader title="Event" />
      <ScrollBody>
        <EmptyState
          icon="calendar"
          title="This event isn't available"
          message="It may have been cancelled. If you had joined, you'll find any refund in your wallet."
        >
          <Column>
            <Button
              label="Find another event"
              onPress={() => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true })}
            />
            <Button label="Open wallet" variant="plain" onPress={() => navigation.navigate('Wallet')} />
          </Column>
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
