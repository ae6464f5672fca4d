import { useController } from 'react-hook-form';
import type { Bill } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/design/icons';
import type { ProfileFormValues } from '../profileSchema';
import { useOptionStyles } from './optionStyles';

const BILL_OPTIONS: { bill: Bill; label: string; icon: IconName }[] = [
  { bill: 'treat', label: "I'll treat", icon: 'gift-outline' },
  { bill: 'split', label: "Let's split", icon: 'receipt-outline' },
  { bill: 'invited', label: 'Invite me', icon: 'happy-outline' },
];

export function BillField() {
  const styles = useOptionStyles();
  const { field } = useController<ProfileFormValues, 'billPref'>({ name: 'billPref' });

  return (
    <Column gap="sm">
      <SectionHeader title="And when the bill comes?" />
      <Row role="radiogroup" aria-label="The bill" gap="xs" align="stretch">
        {BILL_OPTIONS.map(({ bill, label, icon }) => {
          const isSelected = bill === field.value;
          const color = isSelected ? 'brandText' : 'text';
          return (
            <Touchable
              key={bill}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => field.onChange(bill)}
              style={[styles.option, styles.tile, isSelected && styles.tinted]}
            >
              <Icon name={icon} size={26} color={color} />
              <Text variant="smallBold" color={color} align="center">
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="small" color="textSecondary">
        Shown up front. You can change it for any meetup.
      </Text>
    </Column>
  );
}
