import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import type { Photo, PlaceCategory } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { RemotePhoto } from '@/components/RemotePhoto';
import { CATEGORY_STYLES } from '@/design/categories';
import { applyOpacity } from '@/design/colors';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';

const RING_DIAMETERS = [260, 190, 120];

/** The cover photo over the category's artwork, which shows while the photo loads. It fills its parent. */
export function EventCover({ cover, category }: { cover: Photo | null; category: PlaceCategory }) {
  const styles = useStyles();
  const { icon, color, highlightColor } = CATEGORY_STYLES[category];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
      <LinearGradient
        colors={[color, highlightColor]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.emblem}>
        {RING_DIAMETERS.map((diameter) => (
          <View key={diameter} style={[styles.ring, { width: diameter, height: diameter }]} />
        ))}
        <View style={styles.icon}>
          <Icon name={icon} size={64} color="textOnFill" />
        </View>
      </View>
      {cover && <RemotePhoto photo={cover} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { overflow: 'hidden' },
  emblem: {
    position: 'absolute',
    top: '16%',
    right: 0,
    bottom: 0,
    width: 156,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderRadius: radii.pill, backgroundColor: applyOpacity(colors.textOnFill, 0.09) },
  icon: { transform: [{ rotate: '-10deg' }] },
}));
