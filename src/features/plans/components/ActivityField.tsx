import { useState } from 'react';
import type { ActivityType } from '@/api/generated';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { Field } from '@/components/form/Field';
import { moveItem } from '@/lib/arrays';
import { ACTIVITY_OPTIONS, ACTIVITY_TYPES } from '../planLabels';

const LABEL = 'Going for';

export function ActivityField({ value, onChange }: { value: ActivityType; onChange: (value: ActivityType) => void }) {
  // The preselected activity comes first, where it is visible without scrolling.
  const [options] = useState(() => moveItem(ACTIVITY_OPTIONS, ACTIVITY_TYPES.indexOf(value), 0));
  return (
    <Field label={LABEL}>
      <ChipRadioGroup label={LABEL} options={options} value={value} onChange={onChange} />
    </Field>
  );
}
