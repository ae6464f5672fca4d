import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function CodeScreen(_props: StaticScreenProps<{ email: string }>) {
  return (
    <Screen>
      <ScreenHeader title="Code" />
    </Screen>
  );
}
