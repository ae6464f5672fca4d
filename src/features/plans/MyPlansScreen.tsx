import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function MyPlansScreen() {
  return (
    <Screen>
      <ScreenHeader title="MyPlans" />
    </Screen>
  );
}
