import { StyleSheet } from 'react-native';
import { TONES, type Tone } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { scaleWithText } from '@/design/typography';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** Otherwise it wraps at large text sizes. */
  isSingleLine?: boolean;
}

export function Tag({ label, icon, tone = 'muted', isSingleLine }: TagProps) {
  const { colors } = useTheme();
  const { text, surface } = TONES[tone];
  return (
    <Row gap="xxs" style={[styles.tag, { backgroundColor: colors[surface] }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="caption" color={text} numberOfLines={isSingleLine ? 1 : scaleWithText(1)}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: spacing.xs, paddingVertical: spacing.xxs, borderRadius: radii.xl },
});
