import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function PersonScreen(_props: StaticScreenProps<{ profileId: string; placeId?: string }>) {
  return (
    <Screen>
      <ScreenHeader title="Person" />
    </Screen>
  );
}
