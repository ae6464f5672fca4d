import { useController, type Control } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { ControlledDateTimeField } from '@/components/form/ControlledDateTimeField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { TimeZoneHint } from '@/components/form/TimeZoneHint';
import { Column, Row } from '@/components/layout';
import { PlacePickerField } from '@/features/map/PlacePickerField';
import { addDaysToDate, getDeviceTimeZone, getToday } from '@/lib/dates';
import { endsNextDay, shiftEndTime, type EventFormValues } from './eventFormValues';

interface ScheduleFieldsProps {
  control: Control<EventFormValues>;
  canChangeDay: boolean;
}

/** The place, the day and the times. */
export function ScheduleFields({ control, canChangeDay }: ScheduleFieldsProps) {
  const { limits } = useRules();
  const place = useController({ control, name: 'place', rules: { deps: ['date', 'startTime'] } });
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
        <ControlledDateTimeField
          mode="date"
          label="Day"
          control={control}
          name="date"
          dependentNames={['startTime']}
          minimumDate={today}
          maximumDate={addDaysToDate(today, limits.eventMaxDaysAhead)}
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
      <TimeZoneHint timeZone={timeZone} />
    </>
  );
}
