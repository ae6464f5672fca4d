import { useIsOnline } from '@/api/useIsOnline';
import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/form/FieldError';
import { Column } from '@/components/layout';
import { SheetBody, type SheetHeaderProps } from '@/components/Sheet';
import { formatPlanWindow } from '../planLabels';
import { usePlanForm, type PlanFormOptions } from '../usePlanForm';
import { ActivityField } from './ActivityField';
import { DayPicker } from './DayPicker';
import { PlanAudience } from './PlanAudience';
import { WindowFields } from './WindowFields';

export function PlanForm({ header, ...options }: PlanFormOptions & { header: SheetHeaderProps }) {
  const { place, plan } = options;
  const isOnline = useIsOnline();
  const { values, changeValues, dayPeriod, replacedPlan, ...form } = usePlanForm(options);
  // An overnight plan is still active after its date.
  const firstDate = plan && plan.date < place.today ? plan.date : place.today;
  const replacementNote = replacedPlan && `This replaces your plan for ${formatPlanWindow(replacedPlan)} that day.`;

  const footer = (
    <ActionBar note={isOnline ? replacementNote : "You can save this once you're back online."}>
      <FieldError message={form.saveError} />
      <Button
        label={plan ? 'Save changes' : 'Add my plan'}
        isLoading={form.isSaving}
        isDisabled={!isOnline}
        onPress={form.submitForm}
      />
    </ActionBar>
  );

  return (
    <SheetBody {...header} footer={footer}>
      <Column gap="sm">
        <DayPicker
          firstDate={firstDate}
          lastDate={place.lastPlanDate}
          today={place.today}
          goingDays={place.goingDays}
          value={values.date}
          onChange={(date) => changeValues({ date })}
        />
        <WindowFields value={values} dayPeriod={dayPeriod} error={form.windowError} onChange={changeValues} />
      </Column>
      <ActivityField value={values.activityType} onChange={(activityType) => changeValues({ activityType })} />
      <Column gap="sm">
        <PlanAudience place={place} date={values.date} dayPeriod={dayPeriod} />
      </Column>
    </SheetBody>
  );
}
