import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ApiError } from '@/api/apiError';
import { useRules } from '@/api/rulesQuery';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Celebration } from '@/components/Celebration';
import { CoinIcon } from '@/components/CoinIcon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { ActivityRow } from './ActivityRow';
import { CoinBadge } from './CoinBadge';
import { useShareInvite } from './useShareInvite';
import { useActivities, useClaimActivity, useWallet, type ClaimMutation } from './walletQueries';

const TITLE = 'Not enough coins';

interface InsufficientCoinsSheetProps {
  /** The error of a spend. The sheet is open while its code is `insufficient_coins`. */
  error: unknown;
  /** Must clear `error`, as a mutation's `reset` does. */
  onClose: () => void;
  /** The subject of "Unlocking costs 10". */
  actionLabel: string;
}

function EarningSuggestions({ claim, onNavigate }: { claim: ClaimMutation; onNavigate: () => void }) {
  const { rewards } = useRules();
  const wallet = useWallet().data;
  const shareInvite = useShareInvite();
  const activity = useActivities().data?.find(({ status }) => status !== 'claimed');
  return (
    <Card>
      {activity && <ActivityRow activity={activity} claim={claim} onNavigate={onNavigate} />}
      <ListRow
        leading={<IconTile icon="person-add-outline" />}
        title="Invite a friend"
        subtitle="When they finish signing up"
        trailing={<CoinBadge amount={rewards.referral} />}
        onPress={wallet && (() => shareInvite(wallet.inviteCode))}
      />
    </Card>
  );
}

function RefusalContent({ error, onClose, actionLabel }: InsufficientCoinsSheetProps & { error: ApiError }) {
  const navigation = useNavigation();
  const claim = useClaimActivity();
  const wallet = useWallet().data;
  const cost = Number(error.details.cost);
  // The refusal's balance is newer than the cached one, until a claim changes it.
  const balance = wallet && !claim.isIdle ? wallet.balance : Number(error.details.balance);
  const canAfford = balance >= cost;
  const coin = <CoinIcon size={60} />;

  function openWallet() {
    onClose();
    navigation.navigate('Wallet');
  }

  return (
    <>
      <Column align="center" gap="xs">
        {claim.isSuccess ? <Celebration>{coin}</Celebration> : coin}
        <Text role="heading" variant="heading" align="center">
          {canAfford ? 'You have enough now' : TITLE}
        </Text>
        <Text color="textSecondary" align="center">
          {`${actionLabel} costs ${cost} and you have ${balance}.\nNothing was charged.`}
        </Text>
      </Column>
      {canAfford ? (
        <Button label="Continue" onPress={onClose} />
      ) : (
        <>
          <EarningSuggestions claim={claim} onNavigate={onClose} />
          <Column>
            <Button label="See ways to earn" onPress={openWallet} />
            <Button label="Not now" variant="plain" isCompact onPress={onClose} />
          </Column>
        </>
      )}
    </>
  );
}

/** Explains a refused spend and offers ways to earn. */
export function InsufficientCoinsSheet({ error, ...props }: InsufficientCoinsSheetProps) {
  const isOpen = error instanceof ApiError && error.code === 'insufficient_coins';
  // The last refusal stays rendered during the closing animation.
  const [refusal, setRefusal] = useState<ApiError>();
  if (isOpen && error !== refusal) setRefusal(error);

  return (
    <Sheet isOpen={isOpen} onClose={props.onClose} title={TITLE} hasCustomHeader>
      {refusal && <RefusalContent error={refusal} {...props} />}
    </Sheet>
  );
}
