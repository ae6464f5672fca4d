import { View } from 'react-native';
import { useRules } from '@/api/rulesQuery';
import { Celebration } from '@/components/Celebration';
import { CoinIcon } from '@/components/CoinIcon';
import { Column } from '@/components/layout';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { formatCount, joinDetails } from '@/lib/text';

export function BalanceCard({ balance, isCelebrating }: { balance: number; isCelebrating: boolean }) {
  const styles = useStyles();
  const { costs } = useRules();
  const coin = <CoinIcon size={116} />;
  return (
    <Column gap="xs" style={styles.card}>
      <View style={styles.coin}>{isCelebrating ? <Celebration>{coin}</Celebration> : coin}</View>
      <Column accessible role="status" aria-label={`You have ${formatCount(balance, 'coin')}`}>
        <Text variant="overline" color="textSecondaryOnInverse">
          Your coins
        </Text>
        <Text variant="hero" color="textOnFill">
          {balance}
        </Text>
      </Column>
      <Text variant="small" color="textSecondaryOnInverse">
        {joinDetails(
          `Unlock a chat ${costs.unlock_chat}`,
          `Join an event ${costs.join_event}`,
          `Host\u00A0${costs.create_event}`,
        )}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.xl, overflow: 'hidden', backgroundColor: colors.surfaceInverse },
  coin: { position: 'absolute', top: -spacing.lg, right: -spacing.md, transform: [{ rotate: '12deg' }] },
}));
