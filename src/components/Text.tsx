import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { getMaxFontScale, typography, type TextVariant } from '@/design/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align = 'left', style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
