export const lightColors = {
  brand: '#DE1D55',
  brandText: '#C9154A',
  brandSurface: '#FDEBF0',
  background: '#FBFBFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F3F6',
  surfaceRaised: '#FFFFFF',
  surfaceInverse: '#1C1C22',
  text: '#16171C',
  textSecondary: '#64656E',
  /** On a brand or category fill, on `surfaceInverse` and on photos. */
  textOnFill: '#FFFFFF',
  textSecondaryOnInverse: '#C4C5CC',
  brandTextOnInverse: '#FF9DB6',
  border: '#E8E8ED',
  borderStrong: '#D6D7DE',
  intentFriendsText: '#0B7A6E',
  intentFriendsSurface: '#E2F5F2',
  intentBothText: '#6941C6',
  intentBothSurface: '#F1ECFD',
  accentText: '#8A5A00',
  accentSurface: '#FFF3D6',
  successText: '#187A4B',
  successSurface: '#E4F5EC',
  dangerText: '#C62F35',
  dangerSurface: '#FDEEEE',
  scrim: '#0A0A0E99',
  transparent: '#00000000',
  coinRim: '#F5B324',
  coinFace: '#FFD566',
  coinMark: '#B9780A',
  position: '#2A7BF6',
  mapLand: '#F1F0EC',
  mapBuilding: '#E5E4DF',
  mapRoad: '#FFFFFF',
  mapRail: '#DAD9D6',
  mapPark: '#D2E9CF',
  mapWater: '#BEDDF2',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  brandText: '#FF7A9C',
  brandSurface: '#33171F',
  background: '#101113',
  surface: '#18191D',
  surfaceMuted: '#25262B',
  surfaceRaised: '#3A3C44',
  surfaceInverse: '#25262B',
  text: '#F6F6F8',
  textSecondary: '#A9ABB3',
  border: '#2B2D33',
  borderStrong: '#3A3C44',
  intentFriendsText: '#5FD6C6',
  intentFriendsSurface: '#12302C',
  intentBothText: '#BBA3FF',
  intentBothSurface: '#272040',
  accentText: '#FFCB57',
  accentSurface: '#352A10',
  successText: '#5FD394',
  successSurface: '#14301F',
  dangerText: '#FF7B80',
  dangerSurface: '#38191B',
  scrim: '#000000B3',
  mapLand: '#1C1E23',
  mapBuilding: '#24262D',
  mapRoad: '#363943',
  mapRail: '#2E3037',
  mapPark: '#1C3226',
  mapWater: '#15293A',
};

/** Pairs of text and surface colours with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { text: 'text', surface: 'surfaceMuted' },
  muted: { text: 'textSecondary', surface: 'surfaceMuted' },
  brand: { text: 'brandText', surface: 'brandSurface' },
  friends: { text: 'intentFriendsText', surface: 'intentFriendsSurface' },
  both: { text: 'intentBothText', surface: 'intentBothSurface' },
  accent: { text: 'accentText', surface: 'accentSurface' },
  success: { text: 'successText', surface: 'successSurface' },
  danger: { text: 'dangerText', surface: 'dangerSurface' },
} satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof TONES;

/** `color` is `#RRGGBB` and `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return color + alpha.padStart(2, '0');
}
