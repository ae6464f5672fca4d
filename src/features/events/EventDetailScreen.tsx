import type { StaticScreenProps } from '@react-navigation/native';
import { hasErrorCode } from '@/api/apiError';
import { HeroPanel } from '@/components/HeroPanel';
import { QueryPlaceholder } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FloatingHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { EventDetailView } from './detail/EventDetailView';
import { HERO_HEIGHT } from './detail/EventHero';
import { UnavailableEvent } from './detail/UnavailableEvent';
import { useEvent } from './eventQueries';

function EventDetailSkeleton() {
  return (
    <HeroPanel hero={null} heroHeight={HERO_HEIGHT}>
      <Skeleton width="50%" height={22} />
      <Skeleton width="80%" height={32} />
      <SkeletonRows count={3} />
    </HeroPanel>
  );
}

export function EventDetailScreen({ route }: StaticScreenProps<{ eventId: string; isJustPublished?: boolean }>) {
  const { eventId, isJustPublished = false } = route.params;
  const query = useEvent(eventId);
  if (hasErrorCode(query.error, 'not_found')) return <UnavailableEvent />;
  return (
    <Screen>
      {query.data ? (
        <EventDetailView event={query.data} isJustPublished={isJustPublished} onRefresh={query.refetch} />
      ) : (
        <>
          <QueryPlaceholder query={query} skeleton={<EventDetailSkeleton />} />
          <FloatingHeader />
        </>
      )}
    </Screen>
  );
}
