import { useController, type Control } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Hint } from '@/components/Hint';
import { Column, Row } from '@/components/layout';
import { PlacePickerField } from '@/features/map/PlacePickerField';
import { addDaysToDate, formatTimeZone, getDeviceTimeZone, getToday } from '@/lib/dates';
import { endsNextDay, shiftEndTime, type EventFormValues } from './eventFormValues';

/** The place, the day and the times. */
export function ScheduleFields({
  control,
  canChangeDay,
}: {
  control: Control<EventFormValues>;
  canChangeDay: boolean;
}) {
  const { limits } = useRules();
  const place = useController({ control, name: 'place', rules: { deps: ['date', 'startTime'] } });
  const date = useController({ control, name: 'date', rules: { deps: ['startTime'] } });
  const start = useController({ control, name: 'startTime', rules: { deps: ['date'] } });
  const end = useController({ control, name: 'endTime' });
  const timeZone = place.field.value?.timeZone ?? getDeviceTimeZone();
  const today = getToday(timeZone);
  const timeRange = { startTime: start.field.value, endTime: end.field.value };

  function changeStartTime(startTime: string) {
    end.field.onChange(shiftEndTime(timeRange, startTime));
    start.field.onChange(startTime);
  }

  return (
    <>
      <PlacePickerField
        value={place.field.value}
        onChange={place.field.onChange}
        error={place.fieldState.error?.message}
      />
      {canChangeDay && (
        <DateTimeField
          mode="date"
          label="Day"
          value={date.field.value}
          minimumDate={today}
          maximumDate={addDaysToDate(today, limits.eventMaxDaysAhead)}
          onChange={date.field.onChange}
          error={date.fieldState.error?.message}
        />
      )}
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label="Starts"
            value={timeRange.startTime}
            onChange={changeStartTime}
            error={start.fieldState.error?.message}
          />
        </Column>
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label="Ends"
            note={endsNextDay(timeRange) ? 'Next day' : undefined}
            value={timeRange.endTime}
            onChange={end.field.onChange}
            error={end.fieldState.error?.message}
          />
        </Column>
      </Row>
      {timeZone !== getDeviceTimeZone() && (
        <Hint icon="globe-outline" text={`Times are in ${formatTimeZone(timeZone)}.`} />
      )}
    </>
  );
}
