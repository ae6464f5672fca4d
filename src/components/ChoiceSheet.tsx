import { StyleSheet } from 'react-native';
import type { IconName } from '@/design/icons';
import { sizes, spacing } from '@/design/tokens';
import { Icon } from './Icon';
import { Column } from './layout';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string; icon: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return isSelected ? (
    <Icon name="checkmark-circle" size={24} color="brandText" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="borderStrong" />
  );
}

function RadioGroup<Value>({ label, options, value, onChange }: ChoiceProps<Value> & { label: string }) {
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        >
          <Icon name={option.icon} />
          <Column isFlexible>
            <Text variant="bodyBold">{option.label}</Text>
          </Column>
          <RadioMark isSelected={option.value === value} />
        </Touchable>
      ))}
    </Column>
  );
}

/** One value out of a few. Choosing closes the sheet. */
export function ChoiceSheet<Value>({ options, value, onChange, ...sheet }: ChoiceProps<Value> & SheetProps) {
  function handleChange(chosenValue: Value) {
    sheet.onClose();
    onChange(chosenValue);
  }

  return (
    <Sheet {...sheet}>
      <RadioGroup label={sheet.title} options={options} value={value} onChange={handleChange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.settingsRow },
});
