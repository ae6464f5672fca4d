import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function InterestedScreen() {
  return (
    <Screen>
      <ScreenHeader title="Interested" />
    </Screen>
  );
}
