import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { PixelRatio, type TextStyle } from 'react-native';

export const FONT_ASSETS = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

const MEDIUM = 'Manrope_500Medium';
const BOLD = 'Manrope_700Bold';
const EXTRA_BOLD = 'Manrope_800ExtraBold';

export const typography = {
  hero: { fontFamily: EXTRA_BOLD, fontSize: 48, lineHeight: 56, letterSpacing: -1 },
  display: { fontFamily: EXTRA_BOLD, fontSize: 34, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: EXTRA_BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: EXTRA_BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  section: { fontFamily: EXTRA_BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 21 },
  bodyBold: { fontFamily: BOLD, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  smallBold: { fontFamily: BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: BOLD, fontSize: 11, lineHeight: 16 },
  overline: { fontFamily: EXTRA_BOLD, fontSize: 11, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
  /** Has no line height, which would push the text of a single-line input off centre on iOS. */
  input: { fontFamily: MEDIUM, fontSize: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Body text scales to 200%. Titles are large already and scale less, as the platforms' own do. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= typography.heading.fontSize ? 1.4 : 2;
}

/** For text in a bar or a row of controls, which at 200% would leave a small phone no room for its content. */
export const MAX_BAR_FONT_SCALE = 1.4;

/** Enlarges a length or a line count by as much as the phone's text size enlarges `variant`. */
export function scaleWithText(value: number, variant: TextVariant = 'body'): number {
  const fontScale = Math.min(PixelRatio.getFontScale(), getMaxFontScale(variant));
  return Math.round(value * Math.max(fontScale, 1));
}
