import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function EventDetailScreen(_props: StaticScreenProps<{ eventId: string }>) {
  return (
    <Screen>
      <ScreenHeader title="EventDetail" />
    </Screen>
  );
}
