import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function EndedMatchesScreen() {
  return (
    <Screen>
      <ScreenHeader title="EndedMatches" />
    </Screen>
  );
}
