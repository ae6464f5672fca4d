import type { StaticScreenProps } from '@react-navigation/native';
import { HeroPanel } from '@/components/HeroPanel';
import { getVisibleData, QueryPlaceholder } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FloatingHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { EventDetailView } from './detail/EventDetailView';
import { HERO_HEIGHT } from './detail/EventHero';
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
  const event = getVisibleData(query);
  return (
    <Screen>
      {event ? (
        <EventDetailView key={eventId} event={event} isJustPublished={isJustPublished} onRefresh={query.refetch} />
      ) : (
        <>
          <QueryPlaceholder query={query} skeleton={<EventDetailSkeleton />} />
          <FloatingHeader />
        </>
      )}
    </Screen>
  );
}
