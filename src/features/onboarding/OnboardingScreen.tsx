import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function OnboardingScreen() {
  return (
    <Screen>
      <ScreenHeader title="Onboarding" />
    </Screen>
  );
}
