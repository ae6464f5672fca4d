import { Icon } from '@/components/Icon';
import { Column } from '@/components/layout';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';

export function LockBadge({ size }: { size: number }) {
  return (
    <Column align="center" justify="center" style={[useStyles().badge, { width: size, height: size }]}>
      <Icon name="lock-closed" size={size * 0.45} color="textOnFill" />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.background,
    backgroundColor: colors.surfaceInverse,
  },
}));
