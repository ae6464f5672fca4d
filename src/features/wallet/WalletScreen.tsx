import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { invalidateOperations } from '@/api/queryClient';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { radii, SCREEN_GUTTER, spacing } from '@/design/tokens';
import { ActivitySection } from './ActivitySection';
import { BalanceCard } from './BalanceCard';
import { InviteCard } from './InviteCard';
import { LedgerRow } from './LedgerRow';
import { useClaimActivity, useLedgerEntries, useWallet } from './walletQueries';

function WalletSkeleton() {
  return (
    <Column gap="xl" style={styles.summary}>
      <Column gap="sm">
        <Skeleton height={134} radius={radii.xl} />
        <Skeleton height={105} />
      </Column>
      <SkeletonRows count={4} />
    </Column>
  );
}

export function WalletScreen() {
  const queryClient = useQueryClient();
  const walletQuery = useWallet();
  const entries = useLedgerEntries();
  const claim = useClaimActivity();
  return (
    <Screen>
      <ScreenHeader title="Wallet" />
      <QueryView query={walletQuery} skeleton={<WalletSkeleton />}>
        {(wallet) => (
          <PagedList
            query={entries}
            gap="md"
            keyExtractor={({ id }) => id}
            renderItem={(entry) => <LedgerRow entry={entry} />}
            header={
              <Column gap="xl" style={styles.summary}>
                <Column gap="sm">
                  <BalanceCard balance={wallet.balance} isCelebrating={claim.isSuccess} />
                  <InviteCard wallet={wallet} />
                  <ActivitySection claim={claim} />
                </Column>
                <SectionHeader title="History" />
              </Column>
            }
            skeleton={<SkeletonRows count={3} />}
            emptyState={
              <EmptyState
                isCompact
                icon="receipt"
                title="Nothing yet"
                message="Coins you earn and spend show up here."
              />
            }
            onRefresh={() => invalidateOperations(queryClient, ['getWallet', 'listActivities'])}
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.md } });
