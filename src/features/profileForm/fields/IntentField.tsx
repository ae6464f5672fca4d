import { useController } from 'react-hook-form';
import type { Intent } from '@/api/generated';
import { useRules } from '@/api/rulesQuery';
import { RadioMark } from '@/components/ChoiceSheet';
import { FieldError } from '@/components/form/FieldError';
import { Hint } from '@/components/Hint';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout';
import { ListRow } from '@/components/ListRow';
import { Touchable } from '@/components/Touchable';
import { INTENT_STYLES } from '@/features/profiles/profileLabels';
import type { ProfileFormValues } from '../profileSchema';
import { useOptionStyles } from './optionStyles';

const INTENT_DESCRIPTIONS: Record<Intent, string> = {
  friends: 'No one can approach you for dating',
  dating: 'Meet in person, skip the swiping',
  both: 'Decide person by person',
};
const MINOR_DESCRIPTION = 'Meet people your own age';

export function IntentField({ allowedIntents }: { allowedIntents: Intent[] }) {
  const styles = useOptionStyles();
  const { adultAge } = useRules().limits;
  const { field, fieldState } = useController<ProfileFormValues, 'intent'>({ name: 'intent' });
  const isMinor = !allowedIntents.includes('dating');

  return (
    <Column gap="sm">
      <Column role="radiogroup" aria-label="What you're here for" gap="xs">
        {allowedIntents.map((intent) => {
          const { label, icon, tone } = INTENT_STYLES[intent];
          const description = isMinor ? MINOR_DESCRIPTION : INTENT_DESCRIPTIONS[intent];
          const isSelected = intent === field.value;
          return (
            <Touchable
              key={intent}
              role="radio"
              aria-label={label}
              accessibilityHint={description}
              aria-checked={isSelected}
              onPress={() => field.onChange(intent)}
              style={[styles.option, isSelected && styles.outlined]}
            >
              <ListRow
                leading={<IconTile icon={icon} tone={tone} />}
                title={label}
                subtitle={description}
                trailing={<RadioMark isSelected={isSelected} />}
              />
            </Touchable>
          );
        })}
      </Column>
      <FieldError message={fieldState.error?.message} />
      {isMinor && (
        <Hint
          icon="shield-checkmark-outline"
          text={`Until you're ${adultAge}, Samespot is for making friends, and adults can't find you or see your plans.`}
        />
      )}
    </Column>
  );
}
