import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

export const useOptionStyles = createThemedStyles((colors) => ({
  option: {
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tile: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xxs, paddingVertical: spacing.lg },
  outlined: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.brandText },
  tinted: { borderColor: colors.brandText, backgroundColor: colors.brandSurface },
}));
