import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function HomeCityScreen() {
  return (
    <Screen>
      <ScreenHeader title="HomeCity" />
    </Screen>
  );
}
