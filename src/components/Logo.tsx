import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/design/theme';

export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={14} fill={colors.brand} />
      <Path
        d="M24 8.5c-7 0-12.5 5.4-12.5 12.2C11.5 29.5 24 40.5 24 40.5s12.5-11 12.5-19.8C36.5 13.9 31 8.5 24 8.5z"
        fill={colors.textOnFill}
      />
      <Circle cx={20.8} cy={20.8} r={4.7} fill={colors.brand} />
      <Circle cx={27.2} cy={20.8} r={4.7} fill={colors.brand} opacity={0.55} />
    </Svg>
  );
}
