import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import type { PhotoDraft } from '../profileSchema';
import { PhotoUpload } from './PhotoUpload';

/** Shorter than the hold that starts a drag in `DraggableSlot`. */
const LONG_PRESS_DELAY_MS = 250;

interface PhotoTileProps {
  draft: PhotoDraft;
  index: number;
  onPress: () => void;
  onRemove: () => void;
  onUploaded: (photo: Photo) => void;
}

/** Prefers the local file, because the signed URL in a restored draft can have expired. */
function DraftImage({ localUri, uploadedPhoto }: PhotoDraft) {
  const [isFileMissing, setIsFileMissing] = useState(false);
  if (!localUri || isFileMissing) {
    return uploadedPhoto && <RemotePhoto photo={uploadedPhoto} style={StyleSheet.absoluteFill} />;
  }
  return (
    <Image
      source={{ uri: localUri }}
      accessibilityLabel=""
      onError={() => setIsFileMissing(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function PhotoTile({ draft, index, onPress, onRemove, onUploaded }: PhotoTileProps) {
  const styles = useStyles();
  const photoName = `photo ${index + 1}`;
  return (
    <View style={styles.tile}>
      <DraftImage {...draft} />
      {index === 0 && (
        <View style={styles.mainTag}>
          <Tag label="Main photo" tone="neutral" />
        </View>
      )}
      {draft.localUri && !draft.uploadedPhoto ? (
        <PhotoUpload localUri={draft.localUri} photoName={photoName} onUploaded={onUploaded} />
      ) : (
        <Touchable
          aria-label={`Edit ${photoName}`}
          onPress={onPress}
          // A long press starts a drag. With a handler for it, its release is not a press.
          onLongPress={() => {}}
          delayLongPress={LONG_PRESS_DELAY_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Touchable aria-label={`Remove ${photoName}`} onPress={onRemove} style={styles.removeButton}>
        <View style={styles.removeMark}>
          <Icon name="close" size={18} color="textOnFill" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
  mainTag: { position: 'absolute', left: spacing.sm, bottom: spacing.sm },
  removeButton: {
    position: 'absolute',
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeMark: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
