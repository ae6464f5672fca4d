import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorName } from '@/design/colors';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
