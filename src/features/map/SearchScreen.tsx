import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function SearchScreen() {
  return (
    <Screen>
      <ScreenHeader title="Search" />
    </Screen>
  );
}
