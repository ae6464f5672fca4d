import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function SafetyTipsScreen() {
  return (
    <Screen>
      <ScreenHeader title="SafetyTips" />
    </Screen>
  );
}
