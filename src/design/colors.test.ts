import { CATEGORY_STYLES } from './categories';
import { applyOpacity, darkColors, lightColors, TONES, type ColorName } from './colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function getLuminance(color: string): number {
  function getLinearChannel(offset: number) {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(...colors: [string, string]): number {
  const luminances = colors.map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function combineColors(texts: ColorName[], surfaces: ColorName[]) {
  return texts.flatMap((text) => surfaces.map((surface) => ({ text, surface })));
}

const TEXT_PAIRS = [
  ...Object.values(TONES),
  ...combineColors(
    ['text', 'textSecondary', 'brandText', 'accentText', 'successText', 'dangerText'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...combineColors(['text', 'textSecondary'], ['brandSurface', 'accentSurface']),
  ...combineColors(['text'], ['surfaceRaised']),
  ...combineColors(['textOnFill'], ['brand']),
  ...combineColors(['textOnFill', 'textSecondaryOnInverse', 'brandTextOnInverse'], ['surfaceInverse']),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5 for $text on $surface', ({ text, surface }) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });
});

it.each(Object.values(CATEGORY_STYLES))('has a contrast of 3 for the icon of $label', ({ color }) => {
  expect(getContrastRatio(lightColors.textOnFill, color)).toBeGreaterThanOrEqual(3);
});

it.each([
  [0, '#DE1D5500'],
  [0.5, '#DE1D5580'],
])('applies the opacity %d as %s', (opacity, expected) => {
  expect(applyOpacity('#DE1D55', opacity)).toBe(expected);
});
