import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function EditProfileScreen() {
  return (
    <Screen>
      <ScreenHeader title="EditProfile" />
    </Screen>
  );
}
