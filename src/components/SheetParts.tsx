import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: { borderTopLeftRadius: radii.xxl, borderTopRightRadius: radii.xxl, backgroundColor: colors.surface },
  handle: {
    width: 42,
    height: 5,
    alignSelf: 'center',
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}));
