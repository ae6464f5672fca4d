import type { ThreadDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { AvatarPair } from '@/components/AvatarPair';
import { Button } from '@/components/Button';
import { CoinAmount } from '@/components/CoinAmount';
import { Halo } from '@/components/Halo';
import { Column, Row } from '@/components/layout';
import { ScrollBody } from '@/components/ScrollBody';
import { Text } from '@/components/Text';
import { useOwnProfile } from '@/features/account/ownAccountQueries';
import { InsufficientCoinsSheet } from '@/features/wallet/InsufficientCoinsSheet';
import { useWallet } from '@/features/wallet/walletQueries';
import { getThreadTitle } from '../chatLabels';
import { LockBadge } from '../LockBadge';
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
  const { photo } = useOwnProfile();
  const isOnline = useIsOnline();
  const unlock = useUnlockChat(thread.id);

  return (
    <>
      <ScrollBody>
        <Column gap="xs" justify="center" style={{ flexGrow: 1, alignSelf: 'center', maxWidth: 320 }}>
          <Halo>
            <AvatarPair
              ownPhoto={photo}
              otherPhoto={thread.partner?.photo ?? null}
              size={72}
              badge={<LockBadge size={38} />}
            />
          </Halo>
          <Text role="heading" variant="heading" align="center">
            {`Start planning with ${getThreadTitle(thread)}`}
          </Text>
          <Text color="textSecondary" align="center">
            {`One of you unlocks the chat, once, and it opens for both. You each earn ${rewards.checkin} coins when you meet and check in.`}
          </Text>
        </Column>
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
