import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

export function WalletScreen() {
  return (
    <Screen>
      <ScreenHeader title="Wallet" />
    </Screen>
  );
}
