import { LinearGradient } from 'expo-linear-gradient';
import { useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import type { Photo } from '@/api/generated';
import { Row } from '@/components/layout';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Touchable } from '@/components/Touchable';
import { applyOpacity } from '@/design/colors';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';

interface PhotoPagerProps {
  photos: Photo[];
  firstName: string;
  minHeight: number;
}

/** One photo at a time, with `children` over its lower edge. Its two halves are the previous and next buttons. */
export function PhotoPager({ photos, firstName, minHeight, children }: PropsWithChildren<PhotoPagerProps>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [requestedIndex, setRequestedIndex] = useState(0);
  // A refetch can remove photos.
  const photoIndex = Math.min(requestedIndex, photos.length - 1);
  const describePhoto = (index: number) => `${firstName}, photo ${index + 1} of ${photos.length}`;

  function movePhotoIndex(offset: number) {
    const newIndex = (photoIndex + offset + photos.length) % photos.length;
    setRequestedIndex(newIndex);
    AccessibilityInfo.announceForAccessibility(describePhoto(newIndex));
  }

  return (
    <View style={[styles.frame, { minHeight }]}>
      {/* The next photo loads unseen, so that paging never shows an empty frame. */}
      {photos.slice(0, photoIndex + 2).map((photo, index) => (
        <RemotePhoto
          key={photo.key}
          photo={photo}
          label={index === photoIndex ? describePhoto(index) : undefined}
          style={[StyleSheet.absoluteFill, index !== photoIndex && styles.hiddenPhoto]}
        />
      ))}
      {photos.length > 1 && (
        <>
          <Row gap="xxs" style={styles.indicator}>
            {photos.map(({ key }, index) => (
              <View key={key} style={[styles.segment, index === photoIndex && styles.activeSegment]} />
            ))}
          </Row>
          <Row align="stretch" style={StyleSheet.absoluteFill}>
            <Touchable aria-label="Previous photo" onPress={() => movePhotoIndex(-1)} style={styles.half} />
            <Touchable aria-label="Next photo" onPress={() => movePhotoIndex(1)} style={styles.half} />
          </Row>
        </>
      )}
      <LinearGradient colors={[colors.transparent, colors.scrim]} locations={[0, 0.6]} style={styles.caption}>
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    justifyContent: 'flex-end',
    // Keeps a tall caption clear of the buttons that float over the photo.
    paddingTop: sizes.touchTarget,
    borderRadius: radii.xl,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  hiddenPhoto: { opacity: 0 },
  indicator: { position: 'absolute', top: spacing.sm, left: spacing.md, right: spacing.md },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: applyOpacity(colors.surfaceInverse, 0.25) },
  activeSegment: { backgroundColor: colors.textOnFill },
  half: { flex: 1 },
  caption: { gap: spacing.xs, padding: spacing.md, paddingTop: 2 * spacing.xxl, pointerEvents: 'none' },
}));
