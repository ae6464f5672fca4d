import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { getErrorMessage } from '@/api/errorMessages';
import type { OwnPlan, PlaceDetail } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { PLAN_ERROR_MESSAGES } from './planErrorMessages';
import { buildDefaultValues, createPlanSchema, type PlanValues } from './planForm';
import { useSavePlan } from './planQueries';
import { getDayPeriod } from './planWindow';
import type { PlanTarget } from './usePlanSheet';

export interface PlanFormOptions extends PlanTarget {
  place: PlaceDetail;
  onChange: (draft: PlanValues) => void;
  onSaved: () => void;
}

function pickPlanValues({ date, windowStart, windowEnd, activityType }: OwnPlan): PlanValues {
  return { date, windowStart, windowEnd, activityType };
}

export function usePlanForm({ place, plan, preferredDate, draft, onChange, onSaved }: PlanFormOptions) {
  const { limits } = useRules();
  const savePlan = useSavePlan(place.id, plan?.id);
  const [defaultValues] = useState(
    () => draft ?? (plan ? pickPlanValues(plan) : buildDefaultValues(place, preferredDate)),
  );
  const form = useForm<PlanValues>({ defaultValues, resolver: yupResolver(createPlanSchema(place.timeZone, limits)) });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };
  // Read once, since the plan that is being saved joins `place.ownPlans` before the sheet closes.
  const [otherPlans] = useState(() => place.ownPlans.filter(({ id }) => id !== plan?.id));

  function changeValues(changes: Partial<PlanValues>) {
    if (savePlan.isPending) return;
    savePlan.reset();
    const newValues = { ...values, ...changes };
    form.reset(newValues, { keepErrors: true });
    void form.trigger();
    onChange(newValues);
  }

  const submitForm = form.handleSubmit((validValues) => savePlan.mutate(validValues, { onSuccess: onSaved }));

  return {
    values,
    changeValues,
    dayPeriod: getDayPeriod(values.windowStart, limits),
    replacedPlan: otherPlans.find(({ date }) => date === values.date),
    windowError: form.formState.errors.windowEnd?.message,
    saveError: savePlan.error ? getErrorMessage(savePlan.error, PLAN_ERROR_MESSAGES) : undefined,
    isSaving: savePlan.isPending,
    submitForm: () => void submitForm(),
  };
}
