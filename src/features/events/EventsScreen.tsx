import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function EventsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Events" />
    </Screen>
  );
}
