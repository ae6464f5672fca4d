import { useController, type Control } from 'react-hook-form';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/layout';
import { spacing } from '@/design/tokens';
import { formatBill } from '@/features/meetups/meetupLabels';
import type { ProposalFormValues } from './proposalSchema';

const LABEL = 'The bill';
const BILLS = ['treat', 'split', 'invited'] as const;

export function BillField({ control, partnerName }: { control: Control<ProposalFormValues>; partnerName: string }) {
  const { field } = useController({ control, name: 'bill' });
  return (
    <Field label={LABEL}>
      <Row role="radiogroup" aria-label={LABEL} isWrapping style={{ columnGap: spacing.xs }}>
        {BILLS.map((bill) => (
          <Chip
            key={bill}
            role="radio"
            label={bill === 'split' ? 'Split' : formatBill(bill, partnerName)}
            isSelected={bill === field.value}
            onPress={() => field.onChange(bill)}
          />
        ))}
      </Row>
    </Field>
  );
}
