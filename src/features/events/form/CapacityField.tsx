import { useController, type Control } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useRules } from '@/api/rulesQuery';
import { FieldError } from '@/components/form/FieldError';
import { TextInput } from '@/components/form/TextInput';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { sizes } from '@/design/tokens';
import { typography } from '@/design/typography';
import type { EventFormValues } from './eventFormValues';

const LABEL = 'Group size';

interface CapacityFieldProps {
  control: Control<EventFormValues>;
  attendeeCount: number;
}

/** A stepper whose number can also be typed. An empty input is a capacity of 0. */
export function CapacityField({ control, attendeeCount }: CapacityFieldProps) {
  const { eventMinCapacity, eventMaxCapacity } = useRules().limits;
  const {
    field: { value: capacity, onChange },
    fieldState: { error },
  } = useController({ control, name: 'capacity' });

  function stepCapacity(step: number) {
    onChange(capacity + step);
    AccessibilityInfo.announceForAccessibility(`${capacity + step} people`);
  }

  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column isFlexible>
          <Text variant="bodyBold">{LABEL}</Text>
          <Text variant="small" color="textSecondary">
            {attendeeCount > 1 ? `${attendeeCount} are going, including you` : 'Including you'}
          </Text>
        </Column>
        <IconButton
          icon="remove"
          label="Decrease group size"
          isDisabled={capacity <= Math.max(eventMinCapacity, attendeeCount)}
          onPress={() => stepCapacity(-1)}
        />
        <TextInput
          aria-label={LABEL}
          value={capacity > 0 ? String(capacity) : ''}
          onChangeText={(text) => onChange(Number(text.replace(/\D/g, '')))}
          inputMode="numeric"
          returnKeyType="done"
          maxLength={String(eventMaxCapacity).length}
          selectTextOnFocus
          style={styles.input}
        />
        <IconButton
          icon="add"
          label="Increase group size"
          isDisabled={capacity >= eventMaxCapacity}
          onPress={() => stepCapacity(1)}
        />
      </Row>
      <FieldError message={error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    width: sizes.input,
    minHeight: sizes.touchTarget,
    padding: 0,
    fontFamily: typography.section.fontFamily,
    fontSize: typography.section.fontSize,
    textAlign: 'center',
  },
});
