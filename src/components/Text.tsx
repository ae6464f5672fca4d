import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { getMaxFontScale, scaleWithText, typography, type TextVariant } from '@/design/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align = 'left', numberOfLines, style, ...props }: TextProps) {
  const { colors } = useTheme();
  // A limit of several lines grows with the text, so that large text loses no words. One line stays one line.
  const lineLimit = numberOfLines && numberOfLines > 1 ? scaleWithText(numberOfLines, variant) : numberOfLines;
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      numberOfLines={lineLimit}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
