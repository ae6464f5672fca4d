import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { ChipRadioGroup } from '@/components/ChipRadioGroup';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { CATEGORY_STYLES, PLACE_CATEGORIES } from '@/design/categories';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';
import { useServices } from '@/platform/services';
import type { SuggestionValues } from './useSuggestionForm';

const PIN_SIZE = 40;
const CATEGORY_OPTIONS = PLACE_CATEGORIES.map((value) => ({ value, ...CATEGORY_STYLES[value] }));

export function CategoryField({ control }: { control: Control<SuggestionValues> }) {
  const { field, fieldState } = useController({ control, name: 'category' });
  const label = 'Kind of place';
  return (
    <Field label={label} error={fieldState.error?.message}>
      <ChipRadioGroup
        label={label}
        options={CATEGORY_OPTIONS}
        value={field.value}
        onChange={field.onChange}
        isWrapping
      />
    </Field>
  );
}

/** A map that moves under a fixed pin. */
export function PositionField({ control }: { control: Control<SuggestionValues> }) {
  const styles = useStyles();
  const { MapView } = useServices();
  const { field, fieldState } = useController({ control, name: 'camera' });
  return (
    <Field label="Where is it?" note="Move the map under the pin" error={fieldState.error?.message}>
      <Column align="center" justify="center" style={styles.mapFrame}>
        <MapView
          initialCamera={field.value}
          markers={[]}
          onViewportChange={({ center, zoom }) => field.onChange({ center, zoom })}
        />
        <View style={styles.pin}>
          <Icon name="location" size={PIN_SIZE} color="brand" />
        </View>
      </Column>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mapFrame: { height: 230, borderRadius: radii.lg, borderWidth: 1, borderColor: colors.border, overflow: 'hidden' },
  // The margin puts the pin's tip at the centre of the map.
  pin: { marginBottom: PIN_SIZE, pointerEvents: 'none' },
}));
