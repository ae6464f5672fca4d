import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function SuggestPlaceScreen() {
  return (
    <Screen>
      <ScreenHeader title="SuggestPlace" />
    </Screen>
  );
}
