import { useController, type Control } from 'react-hook-form';
import type { ReportReason } from '@/api/generated';
import { RadioGroup } from '@/components/ChoiceSheet';
import { FieldError } from '@/components/form/FieldError';
import { Column } from '@/components/layout';
import { SectionHeader } from '@/components/SectionHeader';
import type { IconName } from '@/design/icons';
import type { ReportValues } from './useReportForm';

const QUESTION = "What's wrong?";

const REASON_OPTIONS: { value: ReportReason; label: string; icon: IconName }[] = [
  { value: 'harassment', label: 'Harassment or hate', icon: 'megaphone-outline' },
  { value: 'safety_threat', label: 'Threats or danger', icon: 'warning-outline' },
  { value: 'inappropriate_content', label: 'Sexual or violent content', icon: 'eye-off-outline' },
  { value: 'underage', label: 'Underage or a child at risk', icon: 'shield-outline' },
  { value: 'fake_profile', label: 'Fake or misleading', icon: 'person-outline' },
  { value: 'spam', label: 'Spam or a scam', icon: 'cash-outline' },
  { value: 'other', label: 'Something else', icon: 'ellipsis-horizontal' },
];

export function ReportReasonField({ control }: { control: Control<ReportValues> }) {
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <Column gap="xxs">
      <SectionHeader title={QUESTION} />
      <FieldError message={fieldState.error?.message} />
      <RadioGroup label={QUESTION} options={REASON_OPTIONS} value={field.value} onChange={field.onChange} />
    </Column>
  );
}
