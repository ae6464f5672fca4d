import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

const SKIN_COLORS = { light: 'ffdbb4', medium: 'edb98a', tan: 'd08b5b', dark: 'ae5d29' };
const HAIR_COLORS = { black: '2c1b18', brown: '724133', red: 'a55728', blond: 'd6b370', platinum: 'ecdcbf' };
const BACKGROUND_COLORS = ['ffe3bd', 'ffd9c7', 'cde8dc', 'ddd3f7', 'fae7a8', 'f9d3e0', 'd5e8c8', 'cfe2f7'];
const CLOTHING_COLORS = ['8fa7df', '9ddadb', 'ffcf77', 'fdea6b', 'e78276', '78e185', 'e279c7'];
const FACES = ['smile', 'smile', 'calm', 'cute'] as const;

export interface Appearance {
  head: NonNullable<openPeeps.Options['head']>[number];
  skin: keyof typeof SKIN_COLORS;
  /** Only some heads have a hair colour. */
  hair?: keyof typeof HAIR_COLORS;
  hasBeard?: boolean;
  hasGlasses?: boolean;
}

/** Draws a square PNG. `variantIndex` selects the expression, the clothes and the background. */
export function renderPortrait(appearance: Appearance, variantIndex: number, size: number): Promise<Buffer> {
  const selectVariant = <Value>(values: readonly Value[]) =>
    values.filter((_, index) => index === variantIndex % values.length);
  const avatar = createAvatar(openPeeps, {
    size,
    scale: 92,
    translateX: -3,
    translateY: 5,
    head: [appearance.head],
    skinColor: [SKIN_COLORS[appearance.skin]],
    headContrastColor: [HAIR_COLORS[appearance.hair ?? 'black']],
    facialHair: ['chin'],
    facialHairProbability: appearance.hasBeard ? 100 : 0,
    accessories: ['glasses2'],
    accessoriesProbability: appearance.hasGlasses ? 100 : 0,
    maskProbability: 0,
    face: selectVariant(FACES),
    clothingColor: selectVariant(CLOTHING_COLORS),
    backgroundColor: selectVariant(BACKGROUND_COLORS),
  });
  return sharp(Buffer.from(avatar.toString())).png({ compressionLevel: 0 }).toBuffer();
}
