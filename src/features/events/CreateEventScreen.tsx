import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function CreateEventScreen(_props: StaticScreenProps<{ placeId?: string; sourceEventId?: string } | undefined>) {
  return (
    <Screen>
      <ScreenHeader title="CreateEvent" />
    </Screen>
  );
}
