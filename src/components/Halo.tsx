import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';

/** Two soft rings behind an illustration. */
export function Halo({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={[styles.ring, styles.outerRing]} />
      <View style={[styles.ring, styles.innerRing]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { width: 200, height: 200, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.brandSurface },
  outerRing: { width: 200, height: 200, opacity: 0.5 },
  innerRing: { width: 144, height: 144 },
}));
