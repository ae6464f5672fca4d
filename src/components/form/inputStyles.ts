import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

export const useInputStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.dangerText },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', padding: 0 },
  multiline: { minHeight: 100, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
