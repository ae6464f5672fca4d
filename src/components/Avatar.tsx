import { StyleSheet, View } from 'react-native';
import type { Photo } from '@/api/generated';
import { createThemedStyles } from '@/design/theme';
import { getTileRadius, radii, spacing } from '@/design/tokens';
import { Icon } from './Icon';
import { Row } from './layout';
import { RemotePhoto } from './RemotePhoto';

const STACKED_AVATAR_SIZE = 26;

export function Avatar({ photo, size, isRound }: { photo: Photo | null; size: number; isRound?: boolean }) {
  const styles = useStyles();
  return (
    <View
      style={[styles.frame, { width: size, height: size, borderRadius: isRound ? radii.pill : getTileRadius(size) }]}
    >
      {photo ? (
        <RemotePhoto photo={photo} isThumbnail style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="person" size={size / 2} color="textSecondary" />
      )}
    </View>
  );
}

export function AvatarStack({ photos }: { photos: Photo[] }) {
  const styles = useStyles();
  if (photos.length === 0) return null;
  return (
    <Row style={styles.stack}>
      {photos.map((photo) => (
        <View key={photo.key} style={styles.stackItem}>
          <Avatar photo={photo} size={STACKED_AVATAR_SIZE} isRound />
        </View>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  stack: { paddingRight: spacing.xs },
  stackItem: { marginRight: -spacing.xs, borderWidth: 2, borderRadius: radii.pill, borderColor: colors.surface },
}));
