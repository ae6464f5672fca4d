import { getVisibleData, QueryPlaceholder } from '@/components/QueryView';
import { SheetBody, SheetModal } from '@/components/Sheet';
import { SkeletonCards } from '@/components/Skeleton';
import { usePlace } from '@/features/places/placeQueries';
import { formatTimeZone } from '@/lib/dates';
import { joinDetails } from '@/lib/text';
import { PlanForm } from './components/PlanForm';
import type { PlanTarget, usePlanSheet } from './usePlanSheet';

type PlanSheetProps = ReturnType<typeof usePlanSheet>['sheetProps'];

function PlanSheetBody({ target, onCancel, ...formHandlers }: Omit<PlanSheetProps, 'isOpen'> & { target: PlanTarget }) {
  const placeQuery = usePlace(target.place.id);
  const place = getVisibleData(placeQuery);
  const header = {
    title: target.plan ? 'Edit your plan' : 'When are you going?',
    subtitle: joinDetails(target.place.name, formatTimeZone(target.place.timeZone)),
    onClose: onCancel,
  };

  if (place) return <PlanForm {...target} {...formHandlers} place={place} header={header} />;
  return (
    <SheetBody {...header}>
      <QueryPlaceholder query={placeQuery} skeleton={<SkeletonCards count={5} height={68} />} isCompact />
    </SheetBody>
  );
}

export function PlanSheet({ isOpen, target, ...handlers }: PlanSheetProps) {
  return (
    <SheetModal isOpen={isOpen} onClose={handlers.onCancel}>
      {target && <PlanSheetBody key={target.plan?.id} target={target} {...handlers} />}
    </SheetModal>
  );
}
