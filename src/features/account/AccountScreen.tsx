import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function AccountScreen() {
  return (
    <Screen>
      <ScreenHeader title="Account" />
    </Screen>
  );
}
