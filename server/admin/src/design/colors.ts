/** Each becomes the CSS variable `--color-<name>`. The values are the phone app's. */
export const COLORS = {
  brand: { light: '#DE1D55', dark: '#DE1D55' },
  background: { light: '#FBFBFC', dark: '#101113' },
  surface: { light: '#FFFFFF', dark: '#18191D' },
  text: { light: '#16171C', dark: '#F6F6F8' },
  border: { light: '#E8E8ED', dark: '#2B2D33' },
  'border-strong': { light: '#D6D7DE', dark: '#3A3C44' },
  'neutral-text': { light: '#64656E', dark: '#A9ABB3' },
  'neutral-surface': { light: '#F3F3F6', dark: '#25262B' },
  'brand-text': { light: '#C9154A', dark: '#FF7A9C' },
  'brand-surface': { light: '#FDEBF0', dark: '#33171F' },
  'accent-text': { light: '#8A5A00', dark: '#FFCB57' },
  'accent-surface': { light: '#FFF3D6', dark: '#352A10' },
  'success-text': { light: '#187A4B', dark: '#5FD394' },
  'success-surface': { light: '#E4F5EC', dark: '#14301F' },
  'danger-text': { light: '#C62F35', dark: '#FF7B80' },
  'danger-surface': { light: '#FDEEEE', dark: '#38191B' },
};

export type ColorName = keyof typeof COLORS;

/** A text colour and the surface that it is legible on. */
export type Tone = 'neutral' | 'brand' | 'accent' | 'success' | 'danger';

export function getColor(name: ColorName): string {
  return `var(--color-${name})`;
}

/** Mantine style props. */
export function getToneProps(tone: Tone) {
  return { c: getColor(`${tone}-text`), bg: getColor(`${tone}-surface`) };
}
