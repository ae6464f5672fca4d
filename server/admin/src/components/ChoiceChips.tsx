import { Group, Radio, VisuallyHidden } from '@mantine/core';
import classes from './ChoiceChips.module.css';

interface ChoiceChipsProps<Value extends string> {
  label: string;
  isLabelVisible?: boolean;
  labels: Record<Value, string>;
  description?: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceChips<Value extends string>({ labels, isLabelVisible, ...groupProps }: ChoiceChipsProps<Value>) {
  return (
    <Radio.Group size="md" labelProps={isLabelVisible ? {} : { component: VisuallyHidden }} {...groupProps}>
      <Group gap="xs" mb={groupProps.description ? 6 : 0}>
        {Object.entries<string>(labels).map(([value, label]) => (
          <Radio.Card key={value} value={value} className={classes.chip}>
            {label}
          </Radio.Card>
        ))}
      </Group>
    </Radio.Group>
  );
}
