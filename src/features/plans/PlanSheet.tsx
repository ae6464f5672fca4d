import { useState } from 'react';
import type { OwnPlan, PlaceSummary } from '@/api/generated';
import { QueryView } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { SkeletonCards } from '@/components/Skeleton';
import { useDisclosure } from '@/components/useDisclosure';
import { usePlace } from '@/features/places/placeQueries';
import { formatTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { PlanForm } from './components/PlanForm';

interface PlanTarget {
  place: PlaceSummary;
  plan?: OwnPlan;
  preferredDate?: string;
}

function PlanFormLoader({ place, ...formProps }: PlanTarget & { onSaved: () => void }) {
  const placeQuery = usePlace(place.id);
  return (
    <QueryView query={placeQuery} skeleton={<SkeletonCards count={5} height={68} />} isCompact>
      {(placeDetail) => <PlanForm place={placeDetail} {...formProps} />}
    </QueryView>
  );
}

/** The state of a `PlanSheet`. Pass `sheetProps` to it. */
export function usePlanSheet() {
  const { isOpen, open, close } = useDisclosure();
  // Outlasts `isOpen`, for the closing animation.
  const [target, setTarget] = useState<PlanTarget>();

  function openSheet(newTarget: PlanTarget) {
    setTarget(newTarget);
    open();
  }

  return {
    sheetProps: { isOpen, onClose: close, target },
    addPlan: (place: PlaceSummary, preferredDate?: string) => openSheet({ place, preferredDate }),
    editPlan: (plan: OwnPlan) => openSheet({ place: plan.place, plan }),
  };
}

export function PlanSheet({ isOpen, onClose, target }: ReturnType<typeof usePlanSheet>['sheetProps']) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={target?.plan ? 'Edit your plan' : 'When are you going?'}
      subtitle={target && joinDetails(target.place.name, formatTimeZone(target.place.timeZone))}
    >
      {target && <PlanFormLoader key={target.plan?.id} {...target} onSaved={onClose} />}
    </Sheet>
  );
}
