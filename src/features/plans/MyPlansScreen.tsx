import type { OwnPlan } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/layout';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { ShowMoreButton } from '@/components/ShowMoreButton';
import { SkeletonCards } from '@/components/Skeleton';
import { useExploreMapAction } from '@/features/map/useExploreMapAction';
import { AgendaCard } from './components/AgendaCard';
import { PlanSheet } from './PlanSheet';
import { useAgenda, type AgendaDay } from './useAgenda';
import { usePlanSheet } from './usePlanSheet';

function Agenda({ days, onEditPlan }: { days: AgendaDay[]; onEditPlan: (plan: OwnPlan) => void }) {
  const exploreMapAction = useExploreMapAction();

  if (days.length === 0) {
    return (
      <EmptyState
        icon="calendar"
        title="No plans yet"
        message="Pick a place and say when you're going. Your plans and meetups gather here."
        action={exploreMapAction}
      />
    );
  }
  return days.map(({ title, entries }) => (
    <Column key={title} gap="sm">
      <SectionHeader title={title} />
      {entries.map((entry) => (
        <AgendaCard key={entry.id} entry={entry} onEditPlan={onEditPlan} />
      ))}
    </Column>
  ));
}

export function MyPlansScreen() {
  const { agendaQuery, meetupsQuery } = useAgenda();
  const { sheetProps, editPlan } = usePlanSheet();
  return (
    <Screen>
      <ScreenHeader title="My plans" />
      <ScrollBody onRefresh={agendaQuery.refetch}>
        <QueryView query={agendaQuery} skeleton={<SkeletonCards count={5} height={74} />}>
          {(days) => (
            <>
              <Agenda days={days} onEditPlan={editPlan} />
              <ShowMoreButton query={meetupsQuery} label="More meetups" />
            </>
          )}
        </QueryView>
      </ScrollBody>
      <PlanSheet {...sheetProps} />
    </Screen>
  );
}
