import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Photo } from '@/api/generated';
import { createThemedStyles } from '@/design/theme';
import { getTileRadius, spacing } from '@/design/tokens';
import { Avatar } from './Avatar';
import { Column, Row } from './layout';

const FRAME_WIDTH = 4;

interface AvatarPairProps {
  ownPhoto: Photo | null;
  otherPhoto: Photo | null;
  size: number;
  /** Overlaps the point where the two avatars meet. */
  badge: ReactNode;
}

export function AvatarPair({ ownPhoto, otherPhoto, size, badge }: AvatarPairProps) {
  const styles = useStyles();
  const frameStyle = [styles.frame, { borderRadius: getTileRadius(size) + FRAME_WIDTH }];
  return (
    <Column align="center">
      <Row>
        <View style={[frameStyle, styles.left]}>
          <Avatar photo={ownPhoto} size={size} />
        </View>
        <View style={[frameStyle, styles.right]}>
          <Avatar photo={otherPhoto} size={size} />
        </View>
      </Row>
      <View style={styles.badge}>{badge}</View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: FRAME_WIDTH, marginHorizontal: -spacing.xxs, backgroundColor: colors.surface },
  left: { transform: [{ rotate: '-7deg' }] },
  right: { transform: [{ rotate: '7deg' }] },
  badge: { marginTop: -spacing.xl },
}));
