import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ReportScreen(
  _props: StaticScreenProps<{
    targetType: 'profile' | 'event' | 'message';
    targetId: string;
    person?: { id: string; firstName: string };
  }>,
) {
  return (
    <Screen>
      <ScreenHeader title="Report" />
    </Screen>
  );
}
