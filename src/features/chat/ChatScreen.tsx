import type { StaticScreenProps } from '@react-navigation/native';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ChatScreen(_props: StaticScreenProps<{ threadId: string; shouldPropose?: boolean }>) {
  return (
    <Screen>
      <ScreenHeader title="Chat" />
    </Screen>
  );
}
