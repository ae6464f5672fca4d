import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '@/api/client';
import { createPlan, deletePlan, listOwnPlans, updatePlan, type OwnPlan, type PlanUpdate } from '@/api/generated';
import type { OperationId } from '@/api/queryClient';
import { showToast } from '@/components/ToastHost';
import { useConfirmedMutation } from '@/components/useConfirmedMutation';

/** Everything that shows the member's plans, is ordered by them or rewards them. */
const PLAN_OPERATIONS: OperationId[] = [
  'listOwnPlans',
  'getPlace',
  'getMapContent',
  'listGoingMembers',
  'listPartners',
  'getProfileCard',
  'listActivities',
];

export function useOwnPlans() {
  return useQuery({
    queryKey: ['listOwnPlans'],
    queryFn: async () => (await getData(listOwnPlans())).items,
    meta: { isPersisted: true },
  });
}

/** Updates the plan `planId`, or creates a plan at `placeId` without it. */
export function useSavePlan(placeId: string, planId: string | undefined) {
  return useMutation({
    mutationFn: (body: PlanUpdate) =>
      getData(planId ? updatePlan({ path: { id: planId }, body }) : createPlan({ body: { ...body, placeId } })),
    onSuccess: () => showToast(planId ? 'Plan updated' : 'Plan added'),
    meta: { invalidates: PLAN_OPERATIONS, handlesError: true },
  });
}

export function useDeletePlan({ id, place }: OwnPlan) {
  const confirmation = {
    title: 'Delete this plan?',
    message: `You'll leave that day's Going list at ${place.name}. Your matches and meetups aren't affected.`,
    confirmLabel: 'Delete',
    cancelLabel: 'Keep it',
    isDestructive: true,
  };
  return useConfirmedMutation(confirmation, {
    mutationFn: () => deletePlan({ path: { id } }),
    onSuccess: () => showToast('Plan deleted'),
    meta: { invalidates: PLAN_OPERATIONS },
  });
}
