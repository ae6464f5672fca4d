import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import type { Wallet } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useInputStyles } from '@/components/form/inputStyles';
import { Hint } from '@/components/Hint';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { showToast } from '@/components/ToastHost';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/design/tokens';
import { useShareInvite } from './useShareInvite';

export function InviteCard({ wallet: { inviteCode, remainingReferralCount } }: { wallet: Wallet }) {
  const inputStyles = useInputStyles();
  const { rewards, limits } = useRules();
  const shareInvite = useShareInvite();
  const canEarn = remainingReferralCount > 0;

  async function copyInviteCode() {
    if (await setStringAsync(inviteCode)) showToast('Invite code copied');
  }

  return (
    <Card style={styles.card}>
      <Text variant="bodyBold">{canEarn ? `Invite a friend, earn ${rewards.referral}` : 'Invite a friend'}</Text>
      <Row gap="xs" isWrapping>
        <Touchable
          aria-label={`Copy invite code ${inviteCode}`}
          onPress={() => void copyInviteCode()}
          style={[inputStyles.frame, styles.codeFrame]}
        >
          <Text variant="bodyBold" style={styles.code}>
            {inviteCode}
          </Text>
          <Icon name="copy-outline" size={18} color="textSecondary" />
        </Touchable>
        <Button
          label="Share"
          icon="share-outline"
          isCompact
          onPress={() => shareInvite(inviteCode)}
          style={styles.shareButton}
        />
      </Row>
      {!canEarn && (
        <Hint
          icon="information-circle-outline"
          text={`You've earned for ${limits.maxMonthlyReferralCount} invites this month. Rewards start again next month.`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  codeFrame: { flexGrow: 10, justifyContent: 'space-between', minHeight: sizes.touchTarget },
  code: { letterSpacing: 2 },
  shareButton: { flexGrow: 1 },
});
