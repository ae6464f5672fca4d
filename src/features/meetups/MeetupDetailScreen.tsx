import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function MeetupDetailScreen(_props: StaticScreenProps<{ meetupId: string }>) {
  return (
    <Screen>
      <ScreenHeader title="MeetupDetail" />
    </Screen>
  );
}
