import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { SkeletonCards } from '@/components/Skeleton';
import { usePlace } from '@/features/places/placeQueries';
import { formatTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { PlanForm } from './components/PlanForm';
import type { PlanFormOptions } from './usePlanForm';
import type { PlanTarget, usePlanSheet } from './usePlanSheet';

function PlanFormLoader({ place, ...formProps }: PlanTarget & Omit<PlanFormOptions, 'place'>) {
  const placeQuery = usePlace(place.id);
  return (
    <QueryView query={placeQuery} skeleton={<SkeletonCards count={5} height={68} />} isCompact>
      {(placeDetail) => <PlanForm place={placeDetail} {...formProps} />}
    </QueryView>
  );
}

export function PlanSheet({
  isOpen,
  onCancel,
  target,
  ...formHandlers
}: ReturnType<typeof usePlanSheet>['sheetProps']) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onCancel}
      title={target?.plan ? 'Edit your plan' : 'When are you going?'}
      subtitle={target && joinDetails(target.place.name, formatTimeZone(target.place.timeZone))}
    >
      {target && <PlanFormLoader key={target.plan?.id} {...target} {...formHandlers} />}
    </Sheet>
  );
}
