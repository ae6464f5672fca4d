import { useState } from 'react';
import type { ActivityType } from '@/api/generated';
import { Chip, ChipScroller } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Row } from '@/components/layout';
import { moveItem } from '@/lib/arrays';
import { ACTIVITY_STYLES, ACTIVITY_TYPES } from '../planLabels';

const LABEL = 'Going for';

export function ActivityField({ value, onChange }: { value: ActivityType; onChange: (value: ActivityType) => void }) {
  // The preselected activity comes first, where it is visible without scrolling.
  const [activityTypes] = useState(() => moveItem(ACTIVITY_TYPES, ACTIVITY_TYPES.indexOf(value), 0));
  return (
    <Field label={LABEL}>
      <ChipScroller>
        <Row role="radiogroup" aria-label={LABEL} gap="xs">
          {activityTypes.map((activityType) => (
            <Chip
              key={activityType}
              role="radio"
              {...ACTIVITY_STYLES[activityType]}
              isSelected={activityType === value}
              onPress={() => onChange(activityType)}
            />
          ))}
        </Row>
      </ChipScroller>
    </Field>
  );
}
