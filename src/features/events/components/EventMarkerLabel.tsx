import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/design/theme';
import { FLOATING_SHADOW, radii, spacing } from '@/design/tokens';

export function EventMarkerLabel({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Row style={styles.label}>
        <Icon name="calendar" size={14} color="textOnFill" />
        <Text variant="smallBold" color="textOnFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {text}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The native map's bitmap of a marker would clip a shadow without this padding.
  frame: { padding: spacing.xs },
  label: {
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.brand,
    boxShadow: FLOATING_SHADOW,
  },
}));
