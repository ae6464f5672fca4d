import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function NotificationSettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="NotificationSettings" />
    </Screen>
  );
}
