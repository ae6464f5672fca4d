import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function BlockedPeopleScreen() {
  return (
    <Screen>
      <ScreenHeader title="BlockedPeople" />
    </Screen>
  );
}
