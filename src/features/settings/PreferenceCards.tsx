import { useController, type Control } from 'react-hook-form';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/form/FieldError';
import { TextField } from '@/components/form/TextField';
import { IconTile } from '@/components/IconTile';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/design/tokens';
import { GENDERS } from '@/features/profileForm/genders';
import { INTENT_STYLES } from '@/features/profiles/profileLabels';
import { toggleItem } from '@/lib/arrays';
import { GENDER_PLURAL_LABELS, type GenderListName, type PreferencesFormValues } from './preferences';

const GENDER_LIST_HEADINGS = {
  friendGenders: { ...INTENT_STYLES.friends, title: 'For friends' },
  datingGenders: { ...INTENT_STYLES.dating, title: 'For dating' },
};

const AGE_FIELDS = [
  { name: 'minAge', label: 'Youngest' },
  { name: 'maxAge', label: 'Oldest' },
] as const;

interface PreferenceCardProps {
  control: Control<PreferencesFormValues>;
}

export function GenderListCard({ control, name }: PreferenceCardProps & { name: GenderListName }) {
  const { field, fieldState } = useController({ control, name });
  const { title, icon, tone } = GENDER_LIST_HEADINGS[name];
  return (
    <Card style={{ gap: spacing.xs }}>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle="Choose one or more" />
      <Row role="group" aria-label={title} isWrapping style={{ columnGap: spacing.xs }}>
        {GENDERS.map((gender) => {
          const isSelected = field.value.includes(gender);
          return (
            <Chip
              key={gender}
              role="checkbox"
              icon={isSelected ? 'checkmark' : 'add'}
              label={GENDER_PLURAL_LABELS[gender]}
              isSelected={isSelected}
              onPress={() => field.onChange(toggleItem(field.value, gender))}
            />
          );
        })}
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

export function AgeRangeCard({ control }: PreferenceCardProps) {
  return (
    <Card>
      <ListRow leading={<IconTile icon="calendar" tone="both" />} title="Age" subtitle="Leave empty for no limit" />
      <Row gap="sm" align="flex-start">
        {AGE_FIELDS.map((field) => (
          <Column key={field.name} isFlexible>
            <TextField {...field} control={control} placeholder="Any" inputMode="numeric" maxLength={3} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}
