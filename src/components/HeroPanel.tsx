import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/design/theme';
import { radii, SCREEN_GUTTER, spacing } from '@/design/tokens';
import { Column } from './layout';
import { OfflineBanner } from './OfflineBanner';

/** How far the panel's rounded top covers the hero. */
export const HERO_OVERLAP = radii.xxl;

interface HeroPanelProps {
  /** A map or picture that fills its parent. It extends under the status bar. */
  hero: ReactNode;
  /** The hero's visible height below the status bar. */
  heroHeight: number;
}

/** The top of a detail screen: a hero with a rounded panel of `children` over its lower edge. */
export function HeroPanel({ hero, heroHeight, children }: PropsWithChildren<HeroPanelProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View>
      <View style={[styles.hero, { height: insets.top + heroHeight + HERO_OVERLAP }]}>{hero}</View>
      <Column gap="md" style={styles.panel}>
        <OfflineBanner />
        {children}
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { overflow: 'hidden', backgroundColor: colors.mapLand },
  panel: {
    marginTop: -HERO_OVERLAP,
    paddingTop: spacing.lg,
    paddingHorizontal: SCREEN_GUTTER,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.background,
  },
}));
