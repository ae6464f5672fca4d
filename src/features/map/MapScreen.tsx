import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function MapScreen() {
  return (
    <Screen>
      <ScreenHeader title="Map" />
    </Screen>
  );
}
