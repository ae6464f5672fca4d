import { StyleSheet } from 'react-native';
import type { IconName } from '@/design/icons';
import { spacing } from '@/design/tokens';
import { MAX_BAR_FONT_SCALE } from '@/design/typography';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** One of a row of equally wide secondary actions. */
export function ShortcutTile({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Card aria-label={label} onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} />
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
