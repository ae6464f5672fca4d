import { Text as NativeText, PixelRatio, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/design/colors';
import { useTheme } from '@/design/theme';
import { getMaxFontScale, typography, type TextVariant } from '@/design/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** A limit of several lines grows with the text size, so that large text loses no words. One line stays one line. */
function scaleLineLimit(lineLimit: number | undefined, maxFontScale: number): number | undefined {
  if (lineLimit === undefined || lineLimit === 1) return lineLimit;
  return Math.max(lineLimit, Math.round(lineLimit * Math.min(PixelRatio.getFontScale(), maxFontScale)));
}

export function Text({ variant = 'body', color = 'text', align = 'left', numberOfLines, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const maxFontScale = getMaxFontScale(variant);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      numberOfLines={scaleLineLimit(numberOfLines, maxFontScale)}
      style={[typography[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
