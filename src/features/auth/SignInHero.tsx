import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CategoryPin } from '@/components/CategoryPin';
import { Column } from '@/components/layout';
import { MapIllustration } from '@/components/MapIllustration';
import { applyOpacity } from '@/design/colors';
import { PORTRAITS } from '@/design/portraits';
import { createThemedStyles, useTheme } from '@/design/theme';
import { FLOATING_SHADOW, getTileRadius, SCREEN_GUTTER, spacing } from '@/design/tokens';

const MIN_PICTURE_HEIGHT = 160;
const FRAME_WIDTH = 3;
const PORTRAIT_RADIUS = `${getTileRadius(100)}%`;

/** In percentages, so that the picture shrinks on a small phone and above the keyboard. */
const PORTRAIT_MARKERS = [
  { portrait: PORTRAITS[1], category: 'cafe', frame: { left: '13%', top: '14%', height: '24%' } },
  { portrait: PORTRAITS[2], category: 'running_route', frame: { left: '65%', top: '8%', height: '20%' } },
  { portrait: PORTRAITS[3], category: 'concert', frame: { left: '41%', top: '42%', height: '28%' } },
  { portrait: PORTRAITS[4], category: 'park', frame: { left: '10%', top: '62%', height: '18%' } },
  { portrait: PORTRAITS[5], category: 'gym', frame: { left: '77%', top: '58%', height: '17%' } },
] as const;

/** Takes the height that the form leaves. */
export function SignInHero() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View aria-hidden style={[styles.hero, { minHeight: insets.top + MIN_PICTURE_HEIGHT, paddingTop: insets.top }]}>
      <MapIllustration />
      <LinearGradient
        colors={[applyOpacity(colors.background, 0), colors.background]}
        locations={[0.6, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Column isFlexible>
        {PORTRAIT_MARKERS.map(({ portrait, category, frame }) => (
          <View key={category} style={[styles.marker, frame]}>
            <View style={styles.portrait}>
              <Image source={portrait} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            </View>
            <View style={styles.pin}>
              <CategoryPin category={category} size={28} />
            </View>
          </View>
        ))}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, marginHorizontal: -SCREEN_GUTTER, marginBottom: -spacing.sm },
  marker: {
    position: 'absolute',
    minHeight: 54,
    aspectRatio: 1,
    padding: FRAME_WIDTH,
    borderRadius: PORTRAIT_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  portrait: { flex: 1, overflow: 'hidden', borderRadius: PORTRAIT_RADIUS },
  pin: { position: 'absolute', right: -spacing.sm, bottom: -spacing.xs },
}));
