import type { IconName } from '@/design/icons';
import { spacing } from '@/design/tokens';
import { Chip, ChipScroller } from './Chip';
import { Row } from './layout';

interface ChipRadioGroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Without it, the chips scroll in one line. */
  isWrapping?: boolean;
}

export function ChipRadioGroup<Value>({ label, options, value, onChange, isWrapping }: ChipRadioGroupProps<Value>) {
  const group = (
    <Row role="radiogroup" aria-label={label} isWrapping={isWrapping} style={{ columnGap: spacing.xs }}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  return isWrapping ? group : <ChipScroller>{group}</ChipScroller>;
}
