import { useController, type Control } from 'react-hook-form';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { Field } from '@/components/form/Field';
import { formatBill } from '@/features/meetups/meetupLabels';
import type { ProposalFormValues } from './proposalSchema';

const LABEL = 'The bill';
const BILLS = ['treat', 'split', 'invited'] as const;

export function BillField({ control, partnerName }: { control: Control<ProposalFormValues>; partnerName: string }) {
  const { field } = useController({ control, name: 'bill' });
  const options = BILLS.map((value) => ({
    value,
    label: value === 'split' ? 'Split' : formatBill(value, partnerName),
  }));
  return (
    <Field label={LABEL}>
      <ChipRadioGroup label={LABEL} options={options} value={field.value} onChange={field.onChange} isWrapping />
    </Field>
  );
}
