import type { StaticScreenProps } from '@react-navigation/native';
import { HeroHeader, useHeroScroll } from '@/components/HeroHeader';
import { HeroPanel } from '@/components/HeroPanel';
import { PagedList } from '@/components/PagedList';
import { getVisibleData, QueryPlaceholder } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { FloatingHeader } from '@/components/ScreenHeader';
import { Skeleton, SkeletonCards } from '@/components/Skeleton';
import { PlanSheet } from '@/features/plans/PlanSheet';
import { usePlanSheet } from '@/features/plans/usePlanSheet';
import { GoingEmptyState, GoingHeader } from './components/GoingSection';
import { PlaceActions, SharePlaceButton } from './components/PlaceActions';
import { PlaceOverview } from './components/PlaceOverview';
import { GoingMemberCard } from './GoingMemberCard';
import { PlaceMap } from './PlaceMap';
import { usePlaceDetail, type PlaceDetailParams } from './usePlaceDetail';

const HERO_HEIGHT = 136;
const GOING_SKELETON = <SkeletonCards height={90} />;

function PlaceSkeleton() {
  return (
    <HeroPanel hero={null} heroHeight={HERO_HEIGHT}>
      <Skeleton width="55%" height={30} />
      <Skeleton width="75%" height={14} />
      {GOING_SKELETON}
    </HeroPanel>
  );
}

function PlaceDetailView({ params }: { params: PlaceDetailParams }) {
  const { placeQuery, goingQuery, filters, setFilters, refetchHeader } = usePlaceDetail(params);
  const { sheetProps, addPlan, editPlan } = usePlanSheet();
  const { isHeroHidden, onScroll } = useHeroScroll(HERO_HEIGHT);
  const place = getVisibleData(placeQuery);

  if (!place) {
    return (
      <>
        <QueryPlaceholder query={placeQuery} skeleton={<PlaceSkeleton />} />
        <FloatingHeader />
      </>
    );
  }

  return (
    <>
      <PagedList
        query={goingQuery}
        keyExtractor={({ profile }) => profile.id}
        renderItem={(member) => <GoingMemberCard member={member} place={place} />}
        header={
          <HeroPanel hero={<PlaceMap place={place} />} heroHeight={HERO_HEIGHT}>
            <PlaceOverview place={place} onEditPlan={editPlan} />
            <GoingHeader place={place} filters={filters} onChange={setFilters} />
          </HeroPanel>
        }
        skeleton={GOING_SKELETON}
        emptyState={<GoingEmptyState place={place} filters={filters} onChange={setFilters} />}
        onRefresh={refetchHeader}
        onScroll={onScroll}
      />
      <PlaceActions place={place} onAddPlan={() => addPlan(place, filters.date)} />
      <HeroHeader title={place.name} isHeroHidden={isHeroHidden}>
        <SharePlaceButton place={place} isFloating={!isHeroHidden} />
      </HeroHeader>
      <PlanSheet {...sheetProps} />
    </>
  );
}

export function PlaceDetailScreen({ route: { params } }: StaticScreenProps<PlaceDetailParams>) {
  return (
    <Screen>
      <PlaceDetailView key={params.placeId} params={params} />
    </Screen>
  );
}
