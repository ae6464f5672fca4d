import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

export function EventMarkerLabel({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <Row style={styles.label}>
      <Icon name="calendar" size={14} color="textOnFill" />
      <Text variant="smallBold" color="textOnFill" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    gap: 6,
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.brand,
  },
}));
