import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function PreferencesScreen() {
  return (
    <Screen>
      <ScreenHeader title="Preferences" />
    </Screen>
  );
}
