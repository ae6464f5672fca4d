import { View } from 'react-native';
import type { Photo } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { applyOpacity } from '@/design/colors';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import { usePhotoUpload } from './usePhotoUpload';

/** A tile has a fixed size. */
const MAX_FONT_SCALE = 1.2;
const OVERLAY_OPACITY = 0.94;

interface PhotoUploadProps {
  localUri: string;
  /** For screen readers, such as "photo 2". */
  photoName: string;
  onUploaded: (photo: Photo) => void;
}

/** Uploads a photo, and covers its tile with the progress or the failure. */
export function PhotoUpload({ localUri, photoName, onUploaded }: PhotoUploadProps) {
  const styles = useStyles();
  const { progressFraction, hasFailed, retryUpload } = usePhotoUpload(localUri, onUploaded);

  if (hasFailed) {
    return (
      <Touchable
        aria-label={`Upload failed. Retry ${photoName}`}
        onPress={retryUpload}
        style={[styles.overlay, styles.failed]}
      >
        <Icon name="refresh" size={22} color="dangerText" />
        <Text variant="caption" color="dangerText" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {'Upload failed\nTap to retry'}
        </Text>
      </Touchable>
    );
  }
  return (
    <View style={[styles.overlay, styles.uploading]}>
      <ProgressBar fraction={progressFraction} label={`Uploading ${photoName}`} />
      <Text aria-hidden variant="smallBold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {`${Math.round(progressFraction * 100)}%`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingTop: spacing.xl,
  },
  uploading: { paddingHorizontal: spacing.lg, backgroundColor: applyOpacity(colors.surfaceMuted, OVERLAY_OPACITY) },
  failed: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.dangerText,
    backgroundColor: applyOpacity(colors.surface, OVERLAY_OPACITY),
  },
}));
