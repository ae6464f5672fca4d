import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Field } from '@/components/form/Field';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout';
import { CATEGORY_STYLES } from '@/design/categories';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { useServices } from '@/platform/services';
import { PLACE_CATEGORIES } from '../components/CategoryChips';
import type { SuggestionValues } from './useSuggestionForm';

const PIN_SIZE = 40;

export function CategoryField({ control }: { control: Control<SuggestionValues> }) {
  const { field, fieldState } = useController({ control, name: 'category' });
  const label = 'Kind of place';
  return (
    <Field label={label} error={fieldState.error?.message}>
      <Row role="radiogroup" aria-label={label} isWrapping style={{ columnGap: spacing.xs }}>
        {PLACE_CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={CATEGORY_STYLES[category].label}
            icon={CATEGORY_STYLES[category].icon}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </Row>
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
