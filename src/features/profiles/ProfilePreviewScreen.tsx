import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ProfilePreviewScreen() {
  return (
    <Screen>
      <ScreenHeader title="ProfilePreview" />
    </Screen>
  );
}
