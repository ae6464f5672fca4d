import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useRules } from '@/api/rulesQuery';
import { FieldError } from '@/components/form/FieldError';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { spacing } from '@/design/tokens';
import type { EventFormValues } from './eventFormValues';

export function CapacityField({
  control,
  attendeeCount,
}: {
  control: Control<EventFormValues>;
  attendeeCount: number;
}) {
  const { eventMinCapacity, eventMaxCapacity } = useRules().limits;
  const {
    field: { value: capacity, onChange },
    fieldState,
  } = useController({ control, name: 'capacity' });
  return (
    <Column gap="xs">
      <Row gap="xs">
        <Column isFlexible>
          <Text variant="bodyBold">Group size</Text>
          <Text variant="small" color="textSecondary">
            {attendeeCount > 1 ? `${attendeeCount} are going, including you` : 'Including you'}
          </Text>
        </Column>
        <IconButton
          icon="remove"
          label="Decrease group size"
          isDisabled={capacity <= Math.max(eventMinCapacity, attendeeCount)}
          onPress={() => onChange(capacity - 1)}
        />
        <Text
          role="status"
          aria-live="polite"
          aria-label={`${capacity} people`}
          variant="section"
          align="center"
          style={styles.value}
        >
          {capacity}
        </Text>
        <IconButton
          icon="add"
          label="Increase group size"
          isDisabled={capacity >= eventMaxCapacity}
          onPress={() => onChange(capacity + 1)}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({ value: { minWidth: spacing.xxl, flexShrink: 0 } });
