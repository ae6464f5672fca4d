import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function ChatsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Chats" />
    </Screen>
  );
}
