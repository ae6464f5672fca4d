import { useNavigation } from '@react-navigation/native';
import type { Block } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { CardListSkeleton } from './CardListSkeleton';
import { formatPastDate } from './formatPastDate';
import { ListHint } from './ListHint';
import { useBlocks, useUnblock } from './moderationQueries';

const AVATAR_SIZE = 48;

function BlockCard({ block }: { block: Block }) {
  const unblock = useUnblock(block);
  const title = block.firstName ?? (block.matchPlaceName ? `Match at ${block.matchPlaceName}` : 'Hidden member');
  return (
    <Card>
      <ListRow
        leading={<Avatar photo={block.photo} size={AVATAR_SIZE} />}
        title={title}
        subtitle={`Since ${formatPastDate(block.createdAt)}`}
        trailing={
          <Button
            isCompact
            variant="secondary"
            label="Unblock"
            accessibilityLabel={`Unblock ${title}`}
            isLoading={unblock.isPending}
            onPress={unblock.confirmAndMutate}
          />
        }
      />
    </Card>
  );
}

export function BlockedPeopleScreen() {
  const navigation = useNavigation();
  const blocks = useBlocks();
  const hint = "You and these people can't see each other's profiles, plans or messages. They haven't been told.";
  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <PagedList
        query={blocks}
        keyExtractor={({ id }) => id}
        // The key keeps a pending unblock from carrying over to the next item of a recycled cell.
        renderItem={(block) => <BlockCard key={block.id} block={block} />}
        header={blocks.data?.length ? <ListHint icon="eye-off-outline" text={hint} /> : undefined}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon="ban"
            title="Nobody is blocked"
            message="You can block anyone from their card or your chat. We never tell them."
            action={{
              label: 'Read our safety tips',
              variant: 'soft',
              onPress: () => navigation.navigate('SafetyTips'),
            }}
          />
        }
      />
    </Screen>
  );
}
