import type { DayPeriod } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/Chip';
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
      <ChipScroller>
        <Row role="radiogroup" aria-label="Time of day" gap="xs">
          {DAY_PERIOD_OPTIONS.map((option) => (
            <Chip
              key={option.value}
              role="radio"
              label={option.label}
              icon={option.icon}
              isSelected={option.value === dayPeriod}
              onPress={() => onChange(PRESET_WINDOWS[option.value])}
            />
          ))}
        </Row>
      </ChipScroller>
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
