import { useController, type Control } from 'react-hook-form';
import { useRules } from '@/api/rulesQuery';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldPair } from '@/components/form/FieldPair';
import { TimeZoneHint } from '@/components/form/TimeZoneHint';
import { PlacePickerField } from '@/features/map/PlacePickerField';
import { addDaysToDate, formatShortDateTime, getDeviceTimeZone, getToday } from '@/lib/dates';
import { joinDateTime, splitDateTime, type LocalDateTime } from '@/lib/timeZones';
import { getEndDate, shiftEndTime, type EventFormValues } from './eventFormValues';

interface StartFieldProps {
  start: LocalDateTime;
  timeZone: string;
  canChangeDay: boolean;
  error: string | undefined;
  onChange: (start: LocalDateTime) => void;
}

function StartField({ start, timeZone, canChangeDay, error, onChange }: StartFieldProps) {
  const { eventMaxDaysAhead } = useRules().limits;
  const today = getToday(timeZone);
  return canChangeDay ? (
    <DateTimeField
      mode="datetime"
      label="Starts"
      error={error}
      value={joinDateTime(start)}
      minimumDate={today}
      maximumDate={addDaysToDate(today, eventMaxDaysAhead)}
      onChange={(value) => onChange(splitDateTime(value))}
    />
  ) : (
    <DateTimeField
      mode="time"
      label="Starts"
      error={error}
      value={start.time}
      formatValue={() => formatShortDateTime(start)}
      onChange={(time) => onChange({ date: start.date, time })}
    />
  );
}

/** The place, the start and the end. An event lasts at most a day, so the end's day follows from its time. */
export function ScheduleFields({
  control,
  canChangeDay,
}: {
  control: Control<EventFormValues>;
  canChangeDay: boolean;
}) {
  const place = useController({ control, name: 'place', rules: { deps: ['date', 'startTime'] } });
  const date = useController({ control, name: 'date' });
  const startTime = useController({ control, name: 'startTime', rules: { deps: ['date'] } });
  const endTime = useController({ control, name: 'endTime' });
  const timeZone = place.field.value?.timeZone ?? getDeviceTimeZone();
  const schedule = { date: date.field.value, startTime: startTime.field.value, endTime: endTime.field.value };

  function changeStart(start: LocalDateTime) {
    date.field.onChange(start.date);
    endTime.field.onChange(shiftEndTime(schedule, start.time));
    startTime.field.onChange(start.time);
  }

  return (
    <>
      <PlacePickerField
        value={place.field.value}
        onChange={place.field.onChange}
        error={place.fieldState.error?.message}
      />
      <FieldPair>
        <StartField
          start={{ date: schedule.date, time: schedule.startTime }}
          timeZone={timeZone}
          canChangeDay={canChangeDay}
          error={(date.fieldState.error ?? startTime.fieldState.error)?.message}
          onChange={changeStart}
        />
        <DateTimeField
          mode="time"
          label="Ends"
          error={endTime.fieldState.error?.message}
          value={schedule.endTime}
          formatValue={(time) => formatShortDateTime({ date: getEndDate(schedule), time })}
          onChange={endTime.field.onChange}
        />
      </FieldPair>
      <TimeZoneHint timeZone={timeZone} />
    </>
  );
}
