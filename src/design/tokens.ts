export const spacing = { xxs: 4, xs: 8, sm: 10, md: 14, lg: 18, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof spacing;

export const SCREEN_GUTTER = spacing.lg;

export const radii = { tail: 6, sm: 12, md: 14, lg: 16, xl: 22, xxl: 28, pill: 999 };

export const sizes = { button: 52, input: 50, touchTarget: 44, chip: 36, settingsRow: 54, tabBar: 62 };

export const MOTION_DURATION_MS = 200;

/** Only for what floats above a map. */
export const FLOATING_SHADOW = '0 3px 10px #10111326';

/** The corner radius of an avatar or icon tile. */
export function getTileRadius(size: number): number {
  return size / 3;
}
