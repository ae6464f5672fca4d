import { useWindowDimensions } from 'react-native';
import { useBadgeCounts } from '@/api/badgeCountsQuery';
import { EmptyState } from '@/components/EmptyState';
import { Column, Row } from '@/components/layout';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { SkeletonCards } from '@/components/Skeleton';
import { useTabScrollRef } from '@/components/useTabScrollRef';
import { useOwnProfile, useUpdateProfile } from '@/features/account/ownAccountQueries';
import { useExploreMapAction } from '@/features/map/useExploreMapAction';
import { CoinPill } from '@/features/wallet/CoinPill';
import { formatCount } from '@/lib/text';
import { useInterested } from './likeQueries';
import { ReceivedLikeCard } from './ReceivedLikeCard';

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

function InterestedSkeleton() {
  const column = (
    <Column isFlexible>
      <SkeletonCards count={2} height={296} />
    </Column>
  );
  return (
    <Row gap="sm">
      {column}
      {column}
    </Row>
  );
}

function InterestedEmptyState() {
  const exploreMapAction = useExploreMapAction();
  const { visible: isVisible } = useOwnProfile();
  const { mutate: updateProfile, isPending } = useUpdateProfile();

  if (!isVisible) {
    return (
      <EmptyState
        icon="eye-off"
        title="You're hidden"
        message="People find you through Going lists, and you're not shown on any right now."
        action={{
          label: 'Show me on Going lists',
          isLoading: isPending,
          onPress: () => updateProfile({ visible: true }),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="sparkles"
      title="No likes yet"
      message="People find you through your plans. Pick a place and say when you're going."
      action={exploreMapAction}
    />
  );
}

export function InterestedScreen() {
  const likes = useInterested();
  const listRef = useTabScrollRef();
  const { interestedCount } = useBadgeCounts();
  const { fontScale } = useWindowDimensions();
  const countText = interestedCount > 0 ? `${formatCount(interestedCount, 'person', 'people')} liked you. ` : '';

  return (
    <Screen>
      <TabHeader title="Interested" subtitle={`${countText}Always free to see.`}>
        <CoinPill />
      </TabHeader>
      <PagedList
        ref={listRef}
        query={likes}
        numColumns={fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2}
        keyExtractor={({ profile }) => profile.id}
        // The key keeps a recycled cell from applying an open intent sheet to another member.
        renderItem={(like) => <ReceivedLikeCard key={like.profile.id} like={like} />}
        skeleton={<InterestedSkeleton />}
        emptyState={<InterestedEmptyState />}
      />
    </Screen>
  );
}
