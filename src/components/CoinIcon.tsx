import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '@/design/theme';

export function CoinIcon({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Circle cx={24} cy={24} r={24} fill={colors.coinRim} />
      <Circle cx={24} cy={24} r={18} fill={colors.coinFace} />
      <Path
        d="M24 12.5c-4.6 0-8 3.5-8 7.8C16 26.5 24 36 24 36s8-9.5 8-15.7c0-4.3-3.4-7.8-8-7.8z"
        fill={colors.coinMark}
      />
      <Circle cx={24} cy={20.5} r={3} fill={colors.coinFace} />
    </Svg>
  );
}
