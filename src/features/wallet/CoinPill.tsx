import { useNavigation } from '@react-navigation/native';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/design/tokens';
import { formatCount } from '@/lib/text';
import { CoinBadge } from './CoinBadge';
import { useWallet } from './walletQueries';

/** The member's balance, which opens the Wallet. */
export function CoinPill({ isFloating }: { isFloating?: boolean }) {
  const navigation = useNavigation();
  const balance = useWallet().data?.balance;
  return (
    <Touchable
      aria-label={balance === undefined ? 'Wallet' : `Wallet, ${formatCount(balance, 'coin')}`}
      onPress={() => navigation.navigate('Wallet')}
      style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
    >
      <CoinBadge amount={balance} isFloating={isFloating} />
    </Touchable>
  );
}
