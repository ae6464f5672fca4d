import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/design/theme';

const BLOCK_WIDTH = 78;
const BLOCK_HEIGHT = 58;
const GRID_INDEXES = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

/** Two buildings a block, with a split that varies from block to block. */
const BUILDINGS_PATH = GRID_INDEXES.flatMap((column) =>
  GRID_INDEXES.map((row) => {
    const [x, y] = [column * BLOCK_WIDTH + 8, row * BLOCK_HEIGHT + 8];
    const split = 18 + (((column + 2) * 7 + (row + 2) * 13) % 24);
    return `M${x} ${y}h${split}v42h${-split}zM${x + split + 4} ${y}H${x + 62}v${60 - split}H${x + split + 4}z`;
  }),
).join('');

const STREETS_PATH = GRID_INDEXES.map(
  (index) => `M${index * BLOCK_WIDTH} -80V480M-80 ${index * BLOCK_HEIGHT}H480`,
).join('');

/** A decorative map of no real place. It fills its parent. */
export function MapIllustration() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 400 400" preserveAspectRatio="xMidYMid slice">
        <Rect width={400} height={400} fill={colors.mapLand} />
        <G transform="rotate(-7 200 200)">
          <Path d={BUILDINGS_PATH} fill={colors.mapBuilding} />
          <Path d={STREETS_PATH} stroke={colors.mapRoad} strokeWidth={6} />
        </G>
        <Path d="M118 0H400V222L196 250C140 200 128 110 118 0z" fill={colors.mapPark} />
        <Path d="M160 0H400V112C340 124 300 96 262 78S176 52 160 0z" fill={colors.mapWater} />
        <G fill="none" stroke={colors.mapRoad}>
          <Path
            d="M130 70C200 70 250 130 400 140M150 170C210 120 280 150 320 232M230 102C220 160 250 200 240 244M290 128C300 170 350 190 400 180"
            strokeWidth={2}
            opacity={0.7}
          />
          <Path d="M118 -10C128 110 140 200 196 250S250 350 256 410M-10 278L410 221" strokeWidth={10} />
        </G>
      </Svg>
    </View>
  );
}
