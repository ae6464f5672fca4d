import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { Touchable } from './Touchable';

type CardProps = Pick<ViewProps, 'style' | 'children' | 'aria-label'> & { onPress?: () => void };

export function Card({ style, onPress, ...props }: CardProps) {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
