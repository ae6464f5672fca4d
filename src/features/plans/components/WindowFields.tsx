import type { DayPeriod } from '@/api/generated';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FieldError } from '@/components/form/FieldError';
import { Column, Row } from '@/components/layout';
import { DAY_PERIOD_OPTIONS } from '../planLabels';
import { isOvernight, moveWindow, PRESET_WINDOWS, type PlanWindow } from '../planWindow';

interface WindowFieldsProps {
  value: PlanWindow;
  dayPeriod: DayPeriod;
  error: string | undefined;
  onChange: (value: PlanWindow) => void;
}

export function WindowFields({ value, dayPeriod, error, onChange }: WindowFieldsProps) {
  const { windowStart, windowEnd } = value;
  return (
    <Column gap="xs">
      <ChipRadioGroup
        label="Time of day"
        options={DAY_PERIOD_OPTIONS}
        value={dayPeriod}
        onChange={(period) => onChange(PRESET_WINDOWS[period])}
        isWrapping
      />
      <Row gap="sm" align="flex-end">
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label="From"
            value={windowStart}
            onChange={(time) => onChange(moveWindow(value, time))}
          />
        </Column>
        <Column isFlexible>
          <DateTimeField
            mode="time"
            label="Until"
            note={isOvernight(value) ? 'Next day' : undefined}
            value={windowEnd}
            onChange={(time) => onChange({ windowStart, windowEnd: time })}
          />
        </Column>
      </Row>
      <FieldError message={error} />
    </Column>
  );
}
