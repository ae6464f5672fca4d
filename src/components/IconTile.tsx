import Ionicons from '@expo/vector-icons/Ionicons';
import { CATEGORY_STYLES, type CategoryName } from '@/design/categories';
import { applyOpacity, TONES, type Tone } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';
import { getTileRadius, sizes } from '@/design/tokens';
import { Column } from './layout';

const ICON_SIZE_RATIO = 0.45;
const CATEGORY_SURFACE_OPACITY = 0.14;

interface TileProps {
  icon: IconName;
  color: string;
  backgroundColor: string;
  size?: number;
}

function Tile({ icon, color, backgroundColor, size = sizes.touchTarget }: TileProps) {
  const style = { width: size, height: size, borderRadius: getTileRadius(size), backgroundColor };
  return (
    <Column aria-hidden align="center" justify="center" style={style}>
      <Ionicons name={icon} size={size * ICON_SIZE_RATIO} color={color} />
    </Column>
  );
}

export function IconTile({ icon, tone = 'neutral', size }: { icon: IconName; tone?: Tone; size?: number }) {
  const { colors } = useTheme();
  const { text, surface } = TONES[tone];
  return <Tile icon={icon} color={colors[text]} backgroundColor={colors[surface]} size={size} />;
}

export function CategoryTile({ category, size }: { category: CategoryName; size?: number }) {
  const { icon, color, highlightColor } = CATEGORY_STYLES[category];
  const tint = useTheme().isDark ? highlightColor : color;
  return <Tile icon={icon} color={tint} backgroundColor={applyOpacity(tint, CATEGORY_SURFACE_OPACITY)} size={size} />;
}
