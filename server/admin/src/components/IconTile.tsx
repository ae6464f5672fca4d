import { Center, type CenterProps } from '@mantine/core';
import type { IconType } from 'react-icons';
import type { PlaceCategory } from '../api/generated';
import { CATEGORY_STYLES } from '../design/categories.ts';
import { getToneProps, type Tone } from '../design/colors.ts';

interface IconTileProps extends CenterProps {
  icon: IconType;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'neutral', size = 48, ...styleProps }: IconTileProps) {
  return (
    <Center aria-hidden w={size} h={size} flex="none" bdrs={size / 3} {...getToneProps(tone)} {...styleProps}>
      <Icon size={size * 0.46} />
    </Center>
  );
}

export function CategoryTile({ category, size }: { category: PlaceCategory; size?: number }) {
  const { icon, color } = CATEGORY_STYLES[category];
  const iconColor = `light-dark(${color}, color-mix(in srgb, ${color} 65%, white))`;
  return <IconTile icon={icon} size={size} c={iconColor} bg={`color-mix(in srgb, ${color} 16%, transparent)`} />;
}
