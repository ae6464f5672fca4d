import { useState } from 'react';
import type { OwnPlan, PlaceSummary } from '@/api/generated';
import { confirmDiscard } from '@/components/form/useDiscardConfirmation';
import { useDisclosure } from '@/components/useDisclosure';
import type { PlanValues } from './planForm';

export interface PlanTarget {
  place: PlaceSummary;
  /** The plan to edit. Without it, the form creates one. */
  plan?: OwnPlan;
  preferredDate?: string;
  /** Unsaved changes. They are kept here, since a swipe unmounts the form before the member can be asked. */
  draft?: PlanValues;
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

  async function cancelEditing() {
    close();
    if (target?.draft && !(await confirmDiscard())) open();
  }

  return {
    addPlan: (place: PlaceSummary, preferredDate?: string) => openSheet({ place, preferredDate }),
    editPlan: (plan: OwnPlan) => openSheet({ place: plan.place, plan }),
    sheetProps: {
      isOpen,
      target,
      onChange: (draft: PlanValues) => setTarget(target && { ...target, draft }),
      onCancel: () => void cancelEditing(),
      onSaved: close,
    },
  };
}
