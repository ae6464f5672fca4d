import type { ThreadDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { CoinAmount } from '@/components/CoinAmount';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/layout';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { InsufficientCoinsSheet } from '@/features/wallet/InsufficientCoinsSheet';
import { useWallet } from '@/features/wallet/walletQueries';
import { getThreadTitle } from '../chatLabels';
import { LockBadge } from '../LockBadge';
import { MATCH_BADGE_SIZE, MatchIllustration } from '../MatchIllustration';
import { useUnlockChat } from '../threadQueries';

function Balance() {
  const wallet = useWallet().data;
  if (!wallet) return null;
  return (
    <Row gap="xs" justify="center">
      <Text variant="small" color="textSecondary">
        You have
      </Text>
      <CoinAmount amount={wallet.balance} variant="smallBold" color="textSecondary" />
    </Row>
  );
}

export function LockedChat({ thread }: { thread: ThreadDetail }) {
  const { rewards } = useRules();
  const isOnline = useIsOnline();
  const unlock = useUnlockChat(thread.id);

  return (
    <>
      <ScrollBody>
        <EmptyState
          icon={<MatchIllustration partner={thread.partner} badge={<LockBadge size={MATCH_BADGE_SIZE} />} />}
          title={`Start planning with ${getThreadTitle(thread)}`}
          message={`One of you unlocks the chat, once, and it opens for both. You each earn ${rewards.checkin} coins when you meet and check in.`}
        />
      </ScrollBody>
      <ActionBar note={isOnline ? undefined : 'You need a connection to spend coins.'}>
        {isOnline && <Balance />}
        <Button
          label="Unlock for"
          coinAmount={thread.unlockCost}
          isDisabled={!isOnline}
          isLoading={unlock.isPending}
          onPress={unlock.mutate}
        />
      </ActionBar>
      <InsufficientCoinsSheet error={unlock.error} onClose={unlock.reset} actionLabel="Unlocking" />
    </>
  );
}
