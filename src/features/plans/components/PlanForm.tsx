import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { Hint } from '@/components/Hint';
import { Column } from '@/components/layout';
import { formatPlanWindow } from '../planLabels';
import { usePlanForm, type PlanFormOptions } from '../usePlanForm';
import { ActivityField } from './ActivityField';
import { DayPicker } from './DayPicker';
import { PlanAudience } from './PlanAudience';
import { WindowFields } from './WindowFields';

export function PlanForm(options: PlanFormOptions) {
  const { place, plan } = options;
  const isOnline = useIsOnline();
  const { values, changeValues, dayPeriod, replacedPlan, ...form } = usePlanForm(options);
  // An overnight plan is still active after its date.
  const firstDate = plan && plan.date < place.today ? plan.date : place.today;

  return (
    <>
      <Column gap="sm">
        <DayPicker
          firstDate={firstDate}
          lastDate={place.lastPlanDate}
          today={place.today}
          value={values.date}
          onChange={(date) => changeValues({ date })}
        />
        <WindowFields value={values} dayPeriod={dayPeriod} error={form.windowError} onChange={changeValues} />
      </Column>
      <ActivityField value={values.activityType} onChange={(activityType) => changeValues({ activityType })} />
      <Column gap="sm">
        <PlanAudience place={place} date={values.date} dayPeriod={dayPeriod} />
        {replacedPlan && (
          <Hint
            icon="swap-horizontal"
            text={`This replaces your plan for ${formatPlanWindow(replacedPlan)} that day.`}
          />
        )}
        {!isOnline && <Hint icon="cloud-offline-outline" text="You can save this once you're back online." />}
        <FieldError message={form.saveError} />
      </Column>
      <Button
        label={plan ? 'Save changes' : 'Add my plan'}
        isLoading={form.isSaving}
        isDisabled={!isOnline}
        onPress={form.submitForm}
      />
    </>
  );
}
