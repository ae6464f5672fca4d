import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function OffersScreen() {
  return (
    <Screen>
      <ScreenHeader title="Offers" />
    </Screen>
  );
}
